import * as z from "zod";

import { idSchema } from "../../common/index.ts";
import { gameSchema, roundHeadSchema, type Game, type Round } from "../model/round.ts";
import { sessionHeadSchema, sessionPlayerSchema, type Session } from "../model/session.ts";

/** What differs between two states of a session: rows to write on the server, a patch on a phone. */
export const sessionChangeSchema = z.object({
  head: sessionHeadSchema.partial(),
  players: z.array(sessionPlayerSchema),
  removedPlayerIds: z.array(idSchema),
  rounds: z.array(roundHeadSchema),
  /** Their games go with them. */
  removedRoundIds: z.array(idSchema),
  games: z.array(gameSchema)
});
export type SessionChange = z.infer<typeof sessionChangeSchema>;

const indexById = <Item extends { id: string }>(items: Item[]) => new Map(items.map((it) => [it.id, it]));
const everyRound = (session: Session) => [...session.rounds, ...session.asideRounds];

function changedFields<Fields extends object>(before: Fields | undefined, after: Fields) {
  const changed = Object.entries(after).filter(([key, value]) => before?.[key as keyof Fields] !== value);
  return Object.fromEntries(changed) as Partial<Fields>;
}

function compareItems<Item extends { id: string }>(before: Item[], after: Item[]) {
  if (before === after) return { changed: [], removedIds: [] };
  const [old, kept] = [indexById(before), indexById(after)];
  return {
    changed: after.filter((item) => old.get(item.id) !== item),
    removedIds: [...old.keys()].filter((id) => !kept.has(id))
  };
}

/** Compares references, so `after` must have come from `before` through the engine. Null gives it all. */
export function diffSessions(before: Session | null, after: Session): SessionChange {
  const { players, rounds: _rounds, asideRounds: _aside, ...head } = after;
  const oldRounds = before ? everyRound(before) : [];
  const oldById = indexById(oldRounds);
  const playerChanges = compareItems(before?.players ?? [], players);
  const roundChanges = compareItems(oldRounds, everyRound(after));
  const change: SessionChange = {
    head: changedFields(before ?? undefined, head),
    players: playerChanges.changed,
    removedPlayerIds: playerChanges.removedIds,
    rounds: [],
    removedRoundIds: roundChanges.removedIds,
    games: []
  };
  for (const { games, ...roundHead } of roundChanges.changed) {
    const old = oldById.get(roundHead.id);
    if (Object.keys(changedFields(old, roundHead)).length > 0) change.rounds.push(roundHead);
    change.games.push(...compareItems(old?.games ?? [], games).changed);
  }
  return change;
}

function mergeItems<Item extends { id: string }>(items: Item[], changed: Item[], removedIds: string[] = []) {
  if (changed.length + removedIds.length === 0) return items;
  const merged = indexById([...items, ...changed]);
  for (const id of removedIds) merged.delete(id);
  return [...merged.values()];
}

/** Splits rounds, in any order, into a session's two lists. */
export function sortRounds(all: Round[]): Pick<Session, "rounds" | "asideRounds"> {
  return {
    rounds: all.filter((round) => !round.aside).sort((a, b) => a.number - b.number),
    asideRounds: all.filter((round) => round.aside).sort((a, b) => (a.id < b.id ? -1 : 1))
  };
}

/** The reverse of diffSessions. Whatever the change leaves alone keeps its reference. */
export function patchSession(session: Session, change: SessionChange): Session {
  const rounds = indexById(everyRound(session));
  const gamesOf = (roundId: string): Game[] => rounds.get(roundId)?.games ?? [];
  for (const head of change.rounds) rounds.set(head.id, { ...head, games: gamesOf(head.id) });
  for (const game of change.games) {
    const round = rounds.get(game.roundId);
    if (round) rounds.set(round.id, { ...round, games: mergeItems(round.games, [game]) });
  }
  for (const id of change.removedRoundIds) rounds.delete(id);
  return {
    ...session,
    ...change.head,
    players: mergeItems(session.players, change.players, change.removedPlayerIds),
    ...sortRounds([...rounds.values()])
  };
}
