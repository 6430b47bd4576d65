import {
  currentRound,
  findReachedLimit,
  isGameOver,
  type Game,
  type Round,
  type SessionIntent
} from "@pickleball/shared";
import type { ComponentProps } from "react";

import { ConfirmSheet } from "@/components/ui";
import { useTask } from "@/hooks/useTask";

import { useLive } from "../LiveContext";
import { useSessionClock } from "../useSessionClock";
import { countOf } from "../wording";

type Props = Pick<
  ComponentProps<typeof ConfirmSheet>,
  "title" | "message" | "confirmLabel" | "cancelLabel" | "destructive"
>;

function ConfirmIntent({ intent, ...words }: Props & { intent: SessionIntent }) {
  const { send, close } = useLive();
  const { run, busy, error } = useTask(() => send(intent).then(close));
  return <ConfirmSheet {...words} busy={busy} error={error} onConfirm={run} onClose={close} />;
}

const countUnfinished = (round?: Round) => round?.games.filter((game) => !isGameOver(game)).length ?? 0;
const warnOfVoid = (count: number) =>
  `${countOf(count, "game")} with no final score will be voided, and won't count unless you score ${count === 1 ? "it" : "them"} later.`;

/** It names the round that it was opened on, so it does nothing if another phone has advanced meanwhile. */
export function NextRoundSheet({ round }: { round: Round }) {
  const { session } = useLive();
  const limit = findReachedLimit(session, useSessionClock(session).now);
  const unfinished = countUnfinished(session.rounds[round.number - 1]);
  if (limit && round.number === session.rounds.length) return <FinishSheet because={limit} />;
  return (
    <ConfirmIntent
      title={`Start round ${round.number + 1}?`}
      message={unfinished > 0 ? warnOfVoid(unfinished) : "Every game of this round is over."}
      confirmLabel={unfinished > 0 ? "Void and advance" : "Advance"}
      intent={{ type: "advance", afterRound: round.number, voidUnfinished: unfinished > 0 }}
    />
  );
}

export function RedrawSheet({ round }: { round: Round }) {
  return (
    <ConfirmIntent
      title={`Redraw round ${round.number}?`}
      message="Courts and partners are drawn again from those who are playing now."
      confirmLabel="Redraw"
      intent={{ type: "redraw", roundId: round.id }}
    />
  );
}

export function VoidSheet({ game }: { game: Game }) {
  return (
    <ConfirmIntent
      destructive
      title={`Void the game on court ${game.court}?`}
      message="It won't count for anyone. You can bring it back by entering a score."
      confirmLabel="Void game"
      intent={{ type: "voidGame", gameId: game.id }}
    />
  );
}

export function FinishSheet({ because = "No more rounds will be drawn" }: { because?: string }) {
  const unfinished = countUnfinished(currentRound(useLive().session));
  return (
    <ConfirmIntent
      title="Finish the session?"
      message={`${because}. ${unfinished > 0 ? warnOfVoid(unfinished) : "You can still correct scores."}`}
      confirmLabel="Finish"
      intent={{ type: "finish" }}
    />
  );
}

export function CancelSheet() {
  return (
    <ConfirmIntent
      destructive
      title="Cancel the session?"
      message="None of its games will count, and this can't be undone."
      confirmLabel="Cancel session"
      cancelLabel="Keep the session"
      intent={{ type: "cancel" }}
    />
  );
}
