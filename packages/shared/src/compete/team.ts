import { v4 as randomId } from "uuid";
import * as z from "zod";

import { idSchema } from "../common/index.ts";
import {
  idOrNewSchema,
  MAX_SESSION_PLAYERS,
  playerNameSchema,
  teamNameSchema,
  type NewPlayer
} from "../session/index.ts";

export const MAX_TEAM_MEMBERS = 12;

const teamMemberSchema = z.object({
  id: idOrNewSchema,
  /** Null for a guest. */
  profileId: idSchema.nullable().default(null),
  /** The server replaces it with the account's name, if there is one. */
  name: playerNameSchema
});

const TEAM_SIZE_RULE = `A team holds at most ${MAX_TEAM_MEMBERS} players`;
const membersSchema = z.array(teamMemberSchema).max(MAX_TEAM_MEMBERS, TEAM_SIZE_RULE);
const memberIdsSchema = z.array(idSchema).max(MAX_TEAM_MEMBERS, TEAM_SIZE_RULE);

export const rosterSchema = z.object({ id: idOrNewSchema, name: teamNameSchema, members: membersSchema });
export type Roster = z.infer<typeof rosterSchema>;

/** A team as it is sent. One of accounts alone can give `memberIds`, which count only without `members`. */
export const sentRosterSchema = rosterSchema
  .extend({ members: membersSchema.optional(), memberIds: memberIdsSchema.default([]) })
  .transform(({ id, name, members, memberIds }): Roster => ({
    id,
    name,
    members: members ?? memberIds.map((profileId) => ({ id: randomId(), profileId, name: "A player" }))
  }));

export const teamSchema = rosterSchema.extend({
  members: z.array(teamMemberSchema),
  leagueId: idSchema.nullable(),
  tournamentId: idSchema.nullable(),
  /** The members who have an account. */
  memberIds: z.array(idSchema)
});
type Team = z.infer<typeof teamSchema>;

export const toTeam = (roster: Roster, owner: { leagueId: string } | { tournamentId: string }): Team => ({
  ...roster,
  leagueId: null,
  tournamentId: null,
  ...owner,
  memberIds: roster.members.flatMap((member) => member.profileId ?? [])
});

function findRepeat<Item>(items: Item[], keyOf: (item: Item) => string | null) {
  const keys = items.map(keyOf);
  return items.find((_, index) => keys[index] !== null && keys.indexOf(keys[index] ?? null) < index);
}

/** Why these teams can't play each other, if so. */
export function findRosterClash(teams: Roster[]): string | null {
  const members = teams.flatMap((team) => team.members);
  if (teams.reduce((sum, team) => sum + (team.members.length || 1), 0) > MAX_SESSION_PLAYERS) {
    return `The teams can hold at most ${MAX_SESSION_PLAYERS} players between them`;
  }
  const namesake = findRepeat(teams, (team) => team.name.toLowerCase());
  if (namesake) return `There is already a team called ${namesake.name}`;
  const twice = findRepeat(members, (member) => member.profileId);
  if (twice) return `${twice.name} can be in only one team`;
  return findRepeat([...teams, ...members], (it) => it.id) ? "Each team and player needs its own id" : null;
}

/**
 * The part of a new session that has these teams play each other. A team with no roster plays under its name.
 * Players get fresh ids, so that a deleted account cannot be followed from one week to the next.
 */
export function toTeamSession(teams: Roster[]) {
  const players = teams.flatMap(({ id: teamId, name, members }): NewPlayer[] =>
    members.length === 0
      ? [{ id: randomId(), guestName: name, teamId }]
      : members.map(({ profileId, name }) => ({ id: randomId(), profileId, guestName: name, teamId }))
  );
  const settings = { format: "team_rally", teamSchedule: "round_robin", autoAdvance: true } as const;
  return { ...settings, players, teams: teams.map(({ id, name }) => ({ id, name })) };
}
