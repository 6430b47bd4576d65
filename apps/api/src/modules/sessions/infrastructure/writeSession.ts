import { randomUUID } from "node:crypto";
import { diffSessions, type Session } from "@pickleball/shared";
import { and, inArray, sql } from "drizzle-orm";

import { selectRows } from "../../../database/rows.ts";
import type { Db } from "../../../database/types.ts";
import type { SessionSave } from "../domain/sessionSave.ts";
import { rememberState } from "./recentStates.ts";
import { alongWith, listLogWrites, listMemberWrites, listRoundWrites, sendEach } from "./rowWrites.ts";
import { sessions } from "./tables.ts";

function toRow({ version, players, rounds, asideRounds: _aside, ...head }: Session) {
  return { version, stamp: randomUUID(), status: head.status, roundCount: rounds.length, head, players };
}

/** False if the id is taken. */
export async function insertDraft(db: Db, draft: Session) {
  const row = { id: draft.id, ...toRow(draft) };
  const added = await db.insert(sessions).values(row).onConflictDoNothing().returning({ id: sessions.id });
  if (added.length > 0) await sendEach(db, listMemberWrites(db, [{ before: null, after: draft }]));
  return added.length > 0;
}

const TAKE_CHANGES = {
  version: sql`changed.version`,
  stamp: sql`changed.stamp`,
  status: sql`changed.status`,
  roundCount: sql`changed.round_count`,
  dueAt: sql`changed.due_at`,
  head: sql`coalesce(changed.head, sessions.head)`,
  players: sql`coalesce(changed.players, sessions.players)`
};

function describeSave({ before, after, dueAt, log }: SessionSave) {
  const change = diffSessions(before, after);
  const { head, players, ...counts } = toRow(after);
  const row = {
    ...counts,
    id: after.id,
    dueAt,
    head: Object.keys(change.head).some((field) => field !== "version") ? head : undefined,
    players: players === before.players ? undefined : players
  };
  return { sessionId: after.id, after, change, log, row };
}

/** Writes only what differs, in one statement, to sessions that are locked. Gives their spectator tokens by id. */
export async function writeChanges(db: Db, saves: SessionSave[]) {
  const described = saves.map(describeSave);
  const [rows, ids] = [described.map(({ row }) => row), saves.map(({ after }) => after.id)];
  const writes = [
    ...listRoundWrites(db, described),
    ...listMemberWrites(db, saves),
    ...listLogWrites(described)
  ];
  const saved = await alongWith(db, writes)
    .update(sessions)
    .set(TAKE_CHANGES)
    .from(sql`(${selectRows(sessions, rows)}) as changed`)
    .where(and(inArray(sessions.id, ids), sql`changed.id = sessions.id`))
    .returning({ id: sessions.id, token: sessions.spectatorToken });
  for (const { after, row } of described) rememberState(after, row.stamp);
  return new Map(saved.map(({ id, token }) => [id, token]));
}
