import { currentRound, findDrawObstacle, findReachedLimit, isGameOver, lineupIds } from "@pickleball/shared";
import { router } from "expo-router";

import { Button, Note } from "@/components/ui";

import { useLive, type Live } from "./LiveContext";
import { ScoreSheet } from "./ScoreSheet";
import { AddPlayersSheet } from "./sheets/AddPlayersSheet";

interface Action {
  label: string;
  note?: string | null;
  run(): unknown;
}

/** The one thing that this person most likely wants to do next. */
export function findMainAction(live: Live, now: string): Action | null {
  const { session, isHost, me, open, attempt } = live;
  const round = currentRound(session);
  if (session.status === "cancelled") return null;
  if (session.status === "finished") {
    return { label: "See results", run: () => router.push(`/session/${session.id}/results`) };
  }

  const unfinished = (round?.games ?? []).filter((it) => !isGameOver(it)).sort((a, b) => a.court - b.court);
  const game = unfinished.find((it) => me && lineupIds(it).includes(me.id)) ?? (isHost && unfinished[0]);
  if (game) {
    const label = session.courts > 1 ? `Score court ${game.court}` : "Enter score";
    return { label, run: () => open(<ScoreSheet game={game} />) };
  }
  if (!isHost) return null;

  const limit = round && findReachedLimit(session, now);
  if (limit)
    return { label: "Finish session", note: limit, run: () => attempt({ type: "finish", byLimit: true }) };
  const obstacle = findDrawObstacle(session, now);
  if (obstacle) return { label: "Add players", note: obstacle, run: () => open(<AddPlayersSheet />) };
  return round
    ? { label: "Advance", run: () => attempt({ type: "advance", afterRound: round.number }) }
    : { label: "Start", run: () => attempt({ type: "start" }) };
}

export function MainAction({ label, note, run }: Action) {
  const { isDrawing } = useLive();
  return (
    <>
      <Note tone="next" text={note} />
      <Button kind="primary" label={isDrawing ? "Drawing…" : label} busy={isDrawing} onPress={() => run()} />
    </>
  );
}
