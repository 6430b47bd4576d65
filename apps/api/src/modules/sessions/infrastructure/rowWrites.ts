import type { Session, SessionChange } from "@pickleball/shared";
import { and, eq, inArray, or, sql, type SQLWrapper, type WithSubquery } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import { insertRows, selectRows } from "../../../database/rows.ts";
import type { Db } from "../../../database/types.ts";
import type { CommandLog } from "../domain/entries.ts";
import { compareMembers } from "../domain/members.ts";
import { scoreEntries, sessionCommands, sessionGames, sessionMembers, sessionRounds } from "./tables.ts";

/** A statement that has not been sent, or false where there is nothing to write. */
type Write = SQLWrapper | false;

type Removal = { sessionId: string; removedIds: string[] };

function remove(db: Db, table: PgTable & { sessionId: PgColumn }, key: PgColumn, removals: Removal[]): Write {
  const matches = removals
    .filter(({ removedIds }) => removedIds.length > 0)
    .map(({ sessionId, removedIds }) => and(eq(table.sessionId, sessionId), inArray(key, removedIds)));
  return matches.length > 0 && db.delete(table).where(or(...matches));
}

export function listMemberWrites(db: Db, changes: { before: Session | null; after: Session }[]): Write[] {
  const compared = changes.map(({ before, after }) => ({
    ...compareMembers(before, after),
    sessionId: after.id,
    sessionCreatedAt: after.createdAt
  }));
  const members = compared.flatMap(({ changed, sessionId, sessionCreatedAt }) =>
    changed.map((it) => ({ ...it, sessionId, sessionCreatedAt }))
  );
  const { sessionId, profileId } = sessionMembers;
  return [
    remove(db, sessionMembers, profileId, compared),
    members.length > 0 &&
      db
        .insert(sessionMembers)
        .select(selectRows(sessionMembers, members))
        .onConflictDoUpdate({ target: [sessionId, profileId], set: { isHost: sql`excluded.is_host` } })
  ];
}

export function listRoundWrites(db: Db, changes: { sessionId: string; change: SessionChange }[]): Write[] {
  const removals = changes.map(({ sessionId, change }) => ({
    sessionId,
    removedIds: change.removedRoundIds
  }));
  const rounds = changes.flatMap(({ sessionId, change }) =>
    change.rounds.map((head) => ({ sessionId, id: head.id, head }))
  );
  const games = changes.flatMap(({ sessionId, change }) =>
    change.games.map((game) => ({ sessionId, id: game.id, roundId: game.roundId, game }))
  );
  return [
    remove(db, sessionGames, sessionGames.roundId, removals),
    remove(db, sessionRounds, sessionRounds.id, removals),
    rounds.length > 0 &&
      db
        .insert(sessionRounds)
        .select(selectRows(sessionRounds, rounds))
        .onConflictDoUpdate({
          target: [sessionRounds.sessionId, sessionRounds.id],
          set: { head: sql`excluded.head` }
        }),
    games.length > 0 &&
      db
        .insert(sessionGames)
        .select(selectRows(sessionGames, games))
        .onConflictDoUpdate({
          target: [sessionGames.sessionId, sessionGames.id],
          set: { game: sql`excluded.game` }
        })
  ];
}

export function listLogWrites(logs: { sessionId: string; log: CommandLog }[]): Write[] {
  const commands = logs.flatMap(({ sessionId, log }) => log.commandIds.map((id) => ({ sessionId, id })));
  const entries = logs.flatMap(({ sessionId, log }) => log.entries.map((it) => ({ ...it, sessionId })));
  return [
    commands.length > 0 && insertRows(sessionCommands, commands),
    entries.length > 0 && insertRows(scoreEntries, entries)
  ];
}

export async function sendEach(db: Db, writes: Write[]) {
  for (const write of writes) if (write) await db.execute(write);
}

/** Sends the writes as part of the statement that follows: round trips are most of what a score costs. */
export const alongWith = (db: Db, writes: Write[], ...earlier: WithSubquery[]) =>
  db.with(
    ...earlier,
    ...writes.flatMap((write, at) => (write ? db.$with(`write_${at}`, {}).as(write.getSQL()) : []))
  );
