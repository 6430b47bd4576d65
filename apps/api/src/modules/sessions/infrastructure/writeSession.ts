import { randomUUID } from "node:crypto";
import { diffSessions, type Session, type SessionChange } from "@pickleball/shared";
import { and, eq, inArray, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { compareMembers } from "../domain/members.ts";
import { rememberState } from "./recentStates.ts";
import { sessionGames, sessionMembers, sessionRounds, sessions } from "./tables.ts";

function toRow({ version, players, rounds, asideRounds: _aside, ...head }: Session) {
  return { version, stamp: randomUUID(), status: head.status, roundCount: rounds.length, head, players };
}

async function writeMembers(db: Db, before: Session | null, after: Session) {
  const { changed, removedIds } = compareMembers(before, after);
  const { sessionId, profileId } = sessionMembers;
  if (removedIds.length > 0) {
    await db.delete(sessionMembers).where(and(eq(sessionId, after.id), inArray(profileId, removedIds)));
  }
  if (changed.length > 0) {
    await db
      .insert(sessionMembers)
      .values(
        changed.map((member) => ({ ...member, sessionId: after.id, sessionCreatedAt: after.createdAt }))
      )
      .onConflictDoUpdate({ target: [sessionId, profileId], set: { isHost: sql`excluded.is_host` } });
  }
}

async function writeRounds(db: Db, sessionId: string, { rounds, games, removedRoundIds }: SessionChange) {
  if (removedRoundIds.length > 0) {
    await db
      .delete(sessionGames)
      .where(and(eq(sessionGames.sessionId, sessionId), inArray(sessionGames.roundId, removedRoundIds)));
    await db
      .delete(sessionRounds)
      .where(and(eq(sessionRounds.sessionId, sessionId), inArray(sessionRounds.id, removedRoundIds)));
  }
  if (rounds.length > 0) {
    await db
      .insert(sessionRounds)
      .values(rounds.map((head) => ({ sessionId, id: head.id, head })))
      .onConflictDoUpdate({
        target: [sessionRounds.sessionId, sessionRounds.id],
        set: { head: sql`excluded.head` }
      });
  }
  if (games.length > 0) {
    await db
      .insert(sessionGames)
      .values(games.map((game) => ({ sessionId, id: game.id, roundId: game.roundId, game })))
      .onConflictDoUpdate({
        target: [sessionGames.sessionId, sessionGames.id],
        set: { game: sql`excluded.game` }
      });
  }
}

/** False if the id is taken. */
export async function insertDraft(db: Db, draft: Session) {
  const row = { id: draft.id, ...toRow(draft) };
  const added = await db.insert(sessions).values(row).onConflictDoNothing().returning({ id: sessions.id });
  if (added.length > 0) await writeMembers(db, null, draft);
  return added.length > 0;
}

/** Writes only what differs, to a session that is locked. Gives its spectator token, if it is shared. */
export async function writeChange(db: Db, before: Session, after: Session, dueAt: string | null) {
  const change = diffSessions(before, after);
  const { head, players, ...counts } = toRow(after);
  const [saved] = await db
    .update(sessions)
    .set({
      ...counts,
      dueAt,
      head: Object.keys(change.head).some((field) => field !== "version") ? head : undefined,
      players: players === before.players ? undefined : players
    })
    .where(eq(sessions.id, after.id))
    .returning({ token: sessions.spectatorToken });
  await writeRounds(db, after.id, change);
  await writeMembers(db, before, after);
  rememberState(after, counts.stamp);
  return saved?.token ?? null;
}
