import { Refusal } from "../../common/index.ts";
import type { Session, SessionHead } from "../model/session.ts";

/** The actor of what the server does by itself: auto-advance, limits, check-in. It may do what a host may. */
export const SERVER_ACTOR = "server";

export interface CommandContext {
  /** A profile id, or SERVER_ACTOR. */
  actorId: string;
  now: string;
  /** The command comes from an outbox, so it has already happened on a court. */
  queued?: boolean;
  /** An account as it is now, or nothing if it is gone. A phone has none, and trusts the name it was given. */
  findPerson?: (profileId: string) => { displayName: string; skill: number | null } | null | undefined;
}

export function isSessionHost(session: Pick<SessionHead, "hostId" | "coHostIds">, actorId: string) {
  return actorId === SERVER_ACTOR || actorId === session.hostId || session.coHostIds.includes(actorId);
}

export function isSessionMember(session: Session, actorId: string) {
  return isSessionHost(session, actorId) || session.players.some((player) => player.profileId === actorId);
}

export function requireSessionHost(session: Session, { actorId }: CommandContext) {
  if (!isSessionHost(session, actorId)) throw new Refusal("forbidden", "Only the host can do that");
}

/** What a host did with no signal still happened, even if the session was finished meanwhile. */
export function requireOpen(session: Session, { queued }: Pick<CommandContext, "queued">) {
  if (session.status === "finished" && !queued) {
    throw new Refusal("conflict", "This session has finished", "session_finished");
  }
}
