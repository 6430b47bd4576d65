import type { League, Roster } from "@pickleball/shared";

export type StoredLeague = Omit<League, "admins" | "weeks" | "teams"> & { teams: Roster[] };

/** The accounts in a league, admins first. */
export const listPeopleIds = ({ adminIds, teams }: StoredLeague) => [
  ...new Set([...adminIds, ...teams.flatMap((team) => team.members.flatMap((it) => it.profileId ?? []))])
];
