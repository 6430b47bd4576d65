import { randomUUID } from "node:crypto";
import type { Game, Session } from "@pickleball/shared";
import { sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import type { NewEntry } from "../domain/entries.ts";
import { recallState, rememberState } from "./recentStates.ts";
import { alongWith } from "./rowWrites.ts";

const given = sql.placeholder;

// Every write hangs on the first. It holds the profile before the session, in the order that deletion does.
function prepareSave(db: Db) {
  const saved = db.$with("saved", { token: sql<string | null>`token`.as("token") }).as(sql`
    update sessions set version = ${given("version")}, stamp = ${given("stamp")}
    where id = ${given("sessionId")} and stamp = ${given("seenStamp")}
      and exists (select from profiles where id = ${given("enteredBy")} for key share)
      and not exists (select from session_commands where session_id = sessions.id and id = ${given("id")})
    returning id, spectator_token as token`);
  const writes = [
    sql`update session_games set game = ${given("game")}::text::jsonb
      where session_id = (select id from saved) and id = ${given("gameId")}`,
    sql`insert into session_commands (session_id, id) select id, ${given("id")} from saved`,
    sql`insert into score_entries
        (session_id, id, game_id, score_a, score_b, status, entered_by, entered_at, received_at)
      select id, ${given("id")}, ${given("gameId")}, ${given("scoreA")}, ${given("scoreB")}, ${given("status")},
        ${given("enteredBy")}, ${given("enteredAt")}, ${given("receivedAt")} from saved`
  ];
  return alongWith(db, writes, saved).select().from(saved).prepare("save_rally");
}

export function createRallyStore(db: Db) {
  let statement: ReturnType<typeof prepareSave> | undefined;
  return {
    /** The session as this server last saw it, which may be out of date. */
    recall: recallState,
    /** Gives nothing if the session has changed since `seenStamp`, the entry is a replay or its maker is gone. */
    async save(seenStamp: string, after: Session, game: Game, entry: NewEntry) {
      const row = { sessionId: after.id, version: after.version, stamp: randomUUID() };
      statement ??= prepareSave(db);
      const [saved] = await statement.execute({ ...entry, ...row, seenStamp, game: JSON.stringify(game) });
      if (saved) rememberState(after, row.stamp);
      return saved;
    }
  };
}
