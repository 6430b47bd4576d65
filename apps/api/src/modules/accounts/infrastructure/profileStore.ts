import type { Person, Profile, ProfileChange } from "@pickleball/shared";
import { eq, ilike, inArray, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { profiles } from "./tables.ts";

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
    async change(profileId: string, change: ProfileChange) {
      await db
        .update(profiles)
        .set({ id: profileId, ...change })
        .where(eq(id, profileId));
    }
  };
}
