import type { Person, Profile, ProfileChange } from "@pickleball/shared";
import { eq, ilike, inArray, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { photos, profiles, signInCodes } from "./tables.ts";

const { id, displayName, skill, photoUrl, homeLat, homeLng, createdAt } = profiles;
/** The columns that other people may see. */
export const personColumns = { id, displayName, skill, photoUrl };
const profileColumns = { ...personColumns, homeLat, homeLng, createdAt };

export function createProfileStore(db: Db) {
  return {
    async find(profileId: string): Promise<Profile | undefined> {
      const [profile] = await db.select(profileColumns).from(profiles).where(eq(id, profileId));
      return profile;
    },
    findPeople: (ids: string[]): Promise<Person[]> =>
      db.select(personColumns).from(profiles).where(inArray(id, ids)),
    search: (name: string, limit: number): Promise<Person[]> =>
      db
        .select(personColumns)
        .from(profiles)
        .where(ilike(displayName, `%${name.replace(/[\\%_]/g, "\\$&")}%`))
        .orderBy(sql`length(${displayName})`, displayName)
        .limit(limit),
    /** The id of the address's profile, which is `fresh` if it had none. */
    async ensure(fresh: { id: string; email: string; createdAt: string }): Promise<string> {
      const [row] = await db
        .insert(profiles)
        .values(fresh)
        .onConflictDoUpdate({ target: profiles.email, set: { email: fresh.email } })
        .returning({ id });
      return row?.id ?? fresh.id;
    },
    async change(profileId: string, change: ProfileChange & { photoUrl?: string | null }) {
      await db
        .update(profiles)
        .set({ id: profileId, ...change })
        .where(eq(id, profileId));
    },
    async findEmail(profileId: string) {
      const [row] = await db.select({ email: profiles.email }).from(profiles).where(eq(id, profileId));
      return row?.email;
    },
    /** Holds back every write that refers to the profile until the transaction ends. */
    async lock(profileId: string) {
      await db.select({ id }).from(profiles).where(eq(id, profileId)).for("update");
    },
    /** Tokens, passkeys and the photo go with it. */
    async remove(profileId: string) {
      const [row] = await db.delete(profiles).where(eq(id, profileId)).returning();
      if (row) await db.delete(signInCodes).where(eq(signInCodes.email, row.email));
    },
    async putPhoto(photo: typeof photos.$inferInsert) {
      await db.insert(photos).values(photo).onConflictDoUpdate({ target: photos.profileId, set: photo });
    },
    async removePhoto(profileId: string) {
      await db.delete(photos).where(eq(photos.profileId, profileId));
    },
    async findPhoto(by: "id" | "profileId", value: string) {
      const [photo] = await db.select().from(photos).where(eq(photos[by], value));
      return photo?.jpeg;
    }
  };
}
