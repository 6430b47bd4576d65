import type { CommandOf } from "../contract/commands.ts";
import type { Round } from "../model/round.ts";
import type { Session } from "../model/session.ts";
import { everyRound, isGameOver, requireRound, roundHasScores, withRounds } from "./lookup.ts";

const MAX_UNPLAYED_ASIDE = 20;

function closeRound(round: Round, closedAt: string): Round {
  const games = round.games.map((game) =>
    isGameOver(game) ? game : { ...game, status: "void" as const, ending: "unfinished" as const }
  );
  return { ...round, closedAt, games };
}

/** Ends every draw of the current round. Their unfinished games count nowhere unless a final turns up. */
export function closeOpenRounds(session: Session, now: string): Session {
  const open = everyRound(session).filter((round) => round.closedAt === null);
  return withRounds(session, ...open.map((round) => closeRound(round, now)));
}

/** Makes a round that was aside the one that counts. */
function bringIn(session: Session, round: Round, counted: Round, aside: Round["aside"]): Session {
  return withRounds(session, { ...counted, aside }, { ...round, aside: null, closedAt: counted.closedAt });
}

/** Takes in another draw of a round. It counts unless the one that is there has been played. */
export function addVersion(session: Session, round: Round, counted: Round, replacedId?: string): Session {
  const rival = {
    ...(counted.closedAt ? closeRound(round, counted.closedAt) : round),
    aside: "rival" as const
  };
  const unplayed = session.asideRounds.filter((it) => !roundHasScores(it));
  const forgotten = unplayed.sort((a, b) => b.number - a.number).slice(MAX_UNPLAYED_ASIDE);
  const trimmed = { ...session, asideRounds: session.asideRounds.filter((it) => !forgotten.includes(it)) };
  if (roundHasScores(counted)) return withRounds(trimmed, rival);
  return bringIn(trimmed, rival, counted, counted.id === replacedId ? "replaced" : "rival");
}

/** Saves a round that has just been scored. If it was aside, what was really played wins, or the host is asked. */
export function withScoredRound(session: Session, round: Round): Session {
  if (round.aside === "dismissed") return withRounds(session, { ...round, aside: "replaced" });
  const counted = round.aside === "rival" ? session.rounds[round.number - 1] : undefined;
  if (counted && roundHasScores(round) && !roundHasScores(counted)) {
    return bringIn(session, round, counted, "rival");
  }
  return withRounds(session, round);
}

export interface RoundConflict {
  counted: Round;
  other: Round;
}

/** Rounds with scores on two different draws, between which the host has yet to choose. */
export function listRoundConflicts(session: Session): RoundConflict[] {
  return session.asideRounds
    .filter((other) => other.aside !== "dismissed" && roundHasScores(other))
    .sort((a, b) => a.number - b.number)
    .flatMap((other) => {
      const counted = session.rounds[other.number - 1];
      return counted ? [{ counted, other }] : [];
    });
}

export function chooseRound(session: Session, { roundId }: CommandOf<"chooseRound">): Session {
  const chosen = requireRound(session, roundId);
  const counted = session.rounds[chosen.number - 1] ?? chosen;
  const next = counted === chosen ? session : bringIn(session, chosen, counted, "dismissed");
  const losers = next.asideRounds.filter((it) => it.number === chosen.number && it.aside !== "dismissed");
  if (losers.length === 0) return next;
  return withRounds(next, ...losers.map((round) => ({ ...round, aside: "dismissed" as const })));
}
