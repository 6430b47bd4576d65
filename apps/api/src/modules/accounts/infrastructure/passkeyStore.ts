import { and, eq, gt, isNull } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { passkeyChallenges as challenges, passkeys } from "./tables.ts";

export function createPasskeyStore(db: Db) {
  return {
    async addChallenge(challenge: typeof challenges.$inferInsert) {
      await db.insert(challenges).values(challenge);
    },
    /** True once for each challenge, however many requests bring it. */
    async useChallenge(hash: string, profileId: string | null, now: string) {
      const isTheirs = profileId ? eq(challenges.profileId, profileId) : isNull(challenges.profileId);
      const used = await db
        .delete(challenges)
        .where(and(eq(challenges.hash, hash), isTheirs, gt(challenges.expiresAt, now)))
        .returning();
      return used.length > 0;
    },
    async add(passkey: typeof passkeys.$inferInsert) {
      await db.insert(passkeys).values(passkey);
    },
    list: (profileId: string) =>
      db.select().from(passkeys).where(eq(passkeys.profileId, profileId)).orderBy(passkeys.createdAt),
    async find(credentialId: string) {
      const [passkey] = await db.select().from(passkeys).where(eq(passkeys.credentialId, credentialId));
      return passkey;
    },
    async recordUse(id: string, counter: number, lastUsedAt: string) {
      await db.update(passkeys).set({ counter, lastUsedAt }).where(eq(passkeys.id, id));
    },
    async remove(profileId: string, id: string) {
      const removed = await db
        .delete(passkeys)
        .where(and(eq(passkeys.id, id), eq(passkeys.profileId, profileId)))
        .returning();
      return removed.length > 0;
    }
  };
}
