import { Refusal } from "../../common/index.ts";
import type { CommandOf } from "../contract/commands.ts";
import type { NewSession } from "../contract/newSession.ts";
import type { Session } from "../model/session.ts";
import { DEFAULT_SESSION_SETTINGS, type SessionSettings } from "../model/settings.ts";
import { requireOpen, type CommandContext } from "./context.ts";
import { dueIntent, findReachedLimit } from "./limits.ts";
import { currentRound, withFields, withRounds } from "./lookup.ts";
import { addPlayers, requireRoom, setTeams } from "./roster.ts";
import { closeOpenRounds } from "./versions.ts";

function withSettings(session: Session, settings: Partial<SessionSettings>): Session {
  const next = withFields<Session>(session, settings);
  if (next.format === "single_court" && next.courts > 1) {
    throw new Refusal("invalid", "A single-court session has one court", "court_limit");
  }
  const isTeamRally = next.format === "team_rally" && next.teamSchedule === "four_teams";
  return requireRoom(withFields(next, { rally: next.rally || isTeamRally, theme: next.theme || null }));
}

/** A draft. It may have no players yet: the minimums apply at the start. */
export function createSession(input: NewSession, context: CommandContext): Session {
  const { id, players = [], teams, seed = parseInt(id.slice(-7), 16), ...settings } = input;
  const empty: Session = {
    ...DEFAULT_SESSION_SETTINGS,
    id,
    version: 0,
    hostId: context.actorId,
    coHostIds: [],
    status: "draft",
    createdAt: context.now,
    startedAt: null,
    endedAt: null,
    endedByLimit: false,
    teams: [],
    seed,
    plan: null,
    players: [],
    rounds: [],
    asideRounds: []
  };
  const teamIds = [...new Set(players.flatMap((player) => player.teamId ?? []))];
  const named = teams ?? teamIds.map((teamId, index) => ({ id: teamId, name: `Team ${index + 1}` }));
  const draft = { ...withSettings(empty, settings), teams: named };
  return setTeams(addPlayers(draft, players, context.now, context), named);
}

export function configure(session: Session, { settings }: CommandOf<"configure">, context: CommandContext) {
  const next = withSettings(session, settings);
  if (
    session.status !== "draft" &&
    (next.format !== session.format || next.teamSchedule !== session.teamSchedule)
  ) {
    throw new Refusal("conflict", "The format can't change once play has started", "already_started");
  }
  const round = currentRound(next);
  if (round && session.endedByLimit && !findReachedLimit(next, context.now)) {
    const reopened = { ...next, status: "live" as const, endedAt: null, endedByLimit: false };
    return withRounds(reopened, { ...round, closedAt: null });
  }
  requireOpen(session, context);
  if (!round || round.closedAt) return next;
  const ruled = withFields(round, { target: next.target, winBy: next.winBy, rally: next.rally });
  return ruled === round ? next : withRounds(next, ruled);
}

export function finish(
  session: Session,
  { byLimit = false, at }: CommandOf<"finish">,
  { now }: CommandContext
) {
  if (byLimit && dueIntent(session, now)?.type !== "finish") return session;
  if (session.status === "finished") return withFields(session, { endedByLimit: false });
  if (session.status === "draft") throw new Refusal("conflict", "Start the session first", "not_started");
  return {
    ...closeOpenRounds(session, now),
    status: "finished" as const,
    endedAt: at,
    endedByLimit: byLimit
  };
}

export function cancel(session: Session, { at }: CommandOf<"cancel">, context: CommandContext): Session {
  // A limit that ran out on the server doesn't overrule a host who had called the session off.
  requireOpen(session, { queued: context.queued && session.endedByLimit });
  return { ...closeOpenRounds(session, context.now), status: "cancelled", endedAt: at, endedByLimit: false };
}
