import { and, eq, gt, lte, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { createPasskeyStore } from "./passkeyStore.ts";
import { passkeyChallenges, signInCodes, tokens } from "./tables.ts";

// Nearly every request begins with it, so it is built and planned once.
const prepareTokenQuery = (db: Db) =>
  db
    .select({ profileId: tokens.profileId, expiresAt: tokens.expiresAt })
    .from(tokens)
    .where(and(eq(tokens.hash, sql.placeholder("hash")), gt(tokens.expiresAt, sql.placeholder("now"))))
    .prepare("find_token");

export function createSignInStore(db: Db) {
  let tokenQuery: ReturnType<typeof prepareTokenQuery> | undefined;
  return {
    passkeys: createPasskeyStore(db),
    async replaceCode(code: typeof signInCodes.$inferInsert) {
      await db.insert(signInCodes).values(code).onConflictDoUpdate({ target: signInCodes.email, set: code });
    },
    /** Counts a try and returns the code in one step, so that guesses sent together are all counted. */
    async tryCode(email: string) {
      const [code] = await db
        .update(signInCodes)
        .set({ tries: sql`${signInCodes.tries} + 1` })
        .where(eq(signInCodes.email, email))
        .returning();
      return code;
    },
    /** False when another request used it first. */
    async useCode(email: string, codeHash: string) {
      const used = await db
        .delete(signInCodes)
        .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)))
        .returning();
      return used.length > 0;
    },
    async addToken(token: typeof tokens.$inferInsert) {
      await db.insert(tokens).values(token);
    },
    async findToken(hash: string, now: string) {
      tokenQuery ??= prepareTokenQuery(db);
      const [token] = await tokenQuery.execute({ hash, now });
      return token;
    },
    listTokens: (profileId: string) =>
      db.select({ expiresAt: tokens.expiresAt }).from(tokens).where(eq(tokens.profileId, profileId)),
    /** One of the person's tokens, or with no hash all of them. */
    async revokeTokens(profileId: string, hash?: string) {
      await db
        .delete(tokens)
        .where(and(eq(tokens.profileId, profileId), hash ? eq(tokens.hash, hash) : undefined));
    },
    async purgeExpired(now: string) {
      for (const table of [signInCodes, tokens, passkeyChallenges])
        await db.delete(table).where(lte(table.expiresAt, now));
    }
  };
}
