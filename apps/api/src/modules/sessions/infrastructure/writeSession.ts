import { randomUUID } from "node:crypto";
import { diffSessions, type Session } from "@pickleball/shared";
import { eq } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import type { CommandLog } from "../domain/entries.ts";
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
  if (added.length > 0) await sendEach(db, listMemberWrites(db, null, draft));
  return added.length > 0;
}

/** Writes only what differs, to a session that is locked. Gives its spectator token, if it is shared. */
export async function writeChange(
  db: Db,
  before: Session,
  after: Session,
  dueAt: string | null,
  log: CommandLog
) {
  const change = diffSessions(before, after);
  const { head, players, ...counts } = toRow(after);
  const writes = [
    ...listRoundWrites(db, after.id, change),
    ...listMemberWrites(db, before, after),
    ...listLogWrites(db, after.id, log)
  ];
  const [saved] = await alongWith(db, writes)
    .update(sessions)
    .set({
      ...counts,
      dueAt,
      head: Object.keys(change.head).some((field) => field !== "version") ? head : undefined,
      players: players === before.players ? undefined : players
    })
    .where(eq(sessions.id, after.id))
    .returning({ token: sessions.spectatorToken });
  rememberState(after, counts.stamp);
  return saved?.token ?? null;
}
