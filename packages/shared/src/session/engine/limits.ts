import type { SessionIntent } from "../contract/commands.ts";
import { FORMATS } from "../formats/index.ts";
import type { Session, SessionHead } from "../model/session.ts";
import { MAX_ROUNDS } from "../model/settings.ts";
import { currentRound, isRoundComplete } from "./lookup.ts";

/** When the time limit stops new rounds, or null if it has none or has not started. */
export function timeLimitEnd({ startedAt, timeLimitMin }: Pick<SessionHead, "startedAt" | "timeLimitMin">) {
  if (startedAt === null || timeLimitMin === null) return null;
  return new Date(Date.parse(startedAt) + timeLimitMin * 60_000).toISOString();
}

/** Why the current round is the last, if it is. */
export function findReachedLimit(session: Session, now: string): string | null {
  const end = timeLimitEnd(session);
  if (FORMATS[session.format].isPlayedOut?.(session)) return "Every game on the schedule has been drawn";
  if (session.rounds.length >= (session.roundLimit ?? MAX_ROUNDS)) return "This is the last round";
  return end !== null && now >= end ? "Time is up" : null;
}

/** Why the session can't start, or can't have another round, if so. */
export function findDrawObstacle(session: Session, now: string): string | null {
  const format = FORMATS[session.format];
  return findReachedLimit(session, now) ?? format.findObstacle(session) ?? format.findWait?.(session) ?? null;
}

/** What auto-advance or a limit calls for now. It reads only the state, so it survives any restart. */
export function dueIntent(session: Session, now: string): SessionIntent | null {
  const round = currentRound(session);
  if (session.status !== "live" || !round || !isRoundComplete(round)) return null;
  if (findReachedLimit(session, now)) return { type: "finish", byLimit: true };
  if (!session.autoAdvance || findDrawObstacle(session, now)) return null;
  return { type: "advance", afterRound: round.number };
}
