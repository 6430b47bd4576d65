import { sortRounds, type Game, type RoundHead, type Session } from "@pickleball/shared";
import { inArray, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { rememberState } from "./recentStates.ts";
import { sessions } from "./tables.ts";

// One statement, so that a reader without a lock never sees half of a change.
const wholeSession = {
  version: sessions.version,
  stamp: sessions.stamp,
  head: sessions.head,
  players: sessions.players,
  rounds: sql<
    RoundHead[] | null
  >`(select json_agg(r.head) from session_rounds r where r.session_id = sessions.id)`,
  games: sql<Game[] | null>`(select json_agg(g.game) from session_games g where g.session_id = sessions.id)`
};

export async function readSessions(db: Db, ids: string[]): Promise<Session[]> {
  if (ids.length === 0) return [];
  const rows = await db.select(wholeSession).from(sessions).where(inArray(sessions.id, ids));
  return rows.map(({ version, stamp, head, players, ...row }) => {
    const rounds = new Map((row.rounds ?? []).map((round) => [round.id, { ...round, games: [] as Game[] }]));
    for (const game of (row.games ?? []).sort((a, b) => a.position - b.position)) {
      rounds.get(game.roundId)?.games.push(game);
    }
    const session = { ...head, version, players, ...sortRounds([...rounds.values()]) };
    rememberState(session, stamp);
    return session;
  });
}
