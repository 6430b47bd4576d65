import type { Session, SessionChange } from "@pickleball/shared";
import { and, eq, inArray, sql, type SQLWrapper, type WithSubquery } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import type { CommandLog } from "../domain/entries.ts";
import { compareMembers } from "../domain/members.ts";
import { scoreEntries, sessionCommands, sessionGames, sessionMembers, sessionRounds } from "./tables.ts";

/** A statement that has not been sent, or false where there is nothing to write. */
export type Write = SQLWrapper | false;

export function listMemberWrites(db: Db, before: Session | null, after: Session): Write[] {
  const { changed, removedIds } = compareMembers(before, after);
  const { sessionId, profileId } = sessionMembers;
  return [
    removedIds.length > 0 &&
      db.delete(sessionMembers).where(and(eq(sessionId, after.id), inArray(profileId, removedIds))),
    changed.length > 0 &&
      db
        .insert(sessionMembers)
        .values(changed.map((it) => ({ ...it, sessionId: after.id, sessionCreatedAt: after.createdAt })))
        .onConflictDoUpdate({ target: [sessionId, profileId], set: { isHost: sql`excluded.is_host` } })
  ];
}

export function listRoundWrites(db: Db, sessionId: string, change: SessionChange): Write[] {
  const { rounds, games, removedRoundIds } = change;
  return [
    removedRoundIds.length > 0 &&
      db
        .delete(sessionGames)
        .where(and(eq(sessionGames.sessionId, sessionId), inArray(sessionGames.roundId, removedRoundIds))),
    removedRoundIds.length > 0 &&
      db
        .delete(sessionRounds)
        .where(and(eq(sessionRounds.sessionId, sessionId), inArray(sessionRounds.id, removedRoundIds))),
    rounds.length > 0 &&
      db
        .insert(sessionRounds)
        .values(rounds.map((head) => ({ sessionId, id: head.id, head })))
        .onConflictDoUpdate({
          target: [sessionRounds.sessionId, sessionRounds.id],
          set: { head: sql`excluded.head` }
        }),
    games.length > 0 &&
      db
        .insert(sessionGames)
        .values(games.map((game) => ({ sessionId, id: game.id, roundId: game.roundId, game })))
        .onConflictDoUpdate({
          target: [sessionGames.sessionId, sessionGames.id],
          set: { game: sql`excluded.game` }
        })
  ];
}

export function listLogWrites(db: Db, sessionId: string, { commandIds, entries }: CommandLog): Write[] {
  return [
    commandIds.length > 0 && db.insert(sessionCommands).values(commandIds.map((id) => ({ sessionId, id }))),
    entries.length > 0 && db.insert(scoreEntries).values(entries.map((entry) => ({ ...entry, sessionId })))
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
