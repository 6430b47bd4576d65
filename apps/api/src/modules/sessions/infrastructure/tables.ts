import type {
  Game,
  RoundHead,
  ScoreEntry,
  SessionHead,
  SessionPlayer,
  SessionStatus
} from "@pickleball/shared";
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    version: integer().notNull(),
    /** New with each save. Unlike the version, one that was rolled back never comes again. */
    stamp: uuid().notNull(),
    status: text().$type<SessionStatus>().notNull(),
    roundCount: integer().notNull(),
    /** When auto-advance or a limit next has something to do. */
    dueAt: instant(),
    spectatorToken: text().unique(),
    head: jsonb().$type<Omit<SessionHead, "version">>().notNull(),
    players: jsonb().$type<SessionPlayer[]>().notNull()
  },
  (table) => [index().on(table.dueAt)]
);

const ownerSession = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: "cascade" });

/** The accounts among a session's hosts and players. */
export const sessionMembers = pgTable(
  "session_members",
  {
    sessionId: ownerSession(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    isHost: boolean().notNull(),
    sessionCreatedAt: instant().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.profileId] }),
    index("session_members_newest").on(table.profileId, table.sessionCreatedAt, table.sessionId)
  ]
);

export const sessionRounds = pgTable(
  "session_rounds",
  { sessionId: ownerSession(), id: uuid().notNull(), head: jsonb().$type<RoundHead>().notNull() },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })]
);

export const sessionGames = pgTable(
  "session_games",
  {
    sessionId: ownerSession(),
    id: uuid().notNull(),
    roundId: uuid().notNull(),
    game: jsonb().$type<Game>().notNull()
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] }), index().on(table.id)]
);

/** The ids of accepted commands, so that a replay changes nothing. Their bodies are not kept. */
export const sessionCommands = pgTable(
  "session_commands",
  { sessionId: ownerSession(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })]
);

export const scoreEntries = pgTable(
  "score_entries",
  {
    arrival: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    sessionId: ownerSession(),
    id: uuid().notNull(),
    gameId: uuid().notNull(),
    scoreA: integer().notNull(),
    scoreB: integer().notNull(),
    status: text().$type<ScoreEntry["status"]>().notNull(),
    enteredBy: uuid().references(() => profiles.id, { onDelete: "set null" }),
    enteredAt: instant().notNull(),
    receivedAt: instant().notNull()
  },
  (table) => [index().on(table.sessionId, table.gameId), index().on(table.enteredBy)]
);
