import {
  currentRound,
  findDrawObstacle,
  findReachedLimit,
  isGameOver,
  isKnockout,
  lineupIds,
  type Session
} from "@pickleball/shared";
import { router } from "expo-router";

import { Button, Note } from "@/components/ui";
import { newId } from "@/platform/newId";

import { useLive, type Live } from "./LiveContext";
import { ScoreSheet } from "./ScoreSheet";
import { AddPlayersSheet } from "./sheets/AddPlayersSheet";

interface Action {
  label: string;
  note?: string | null;
  run(): unknown;
}

/** For a draft that was saved before it had teams. The host can then move players between them. */
const dealTeams = ({ players }: Session) =>
  [0, 1, 2, 3].map((index) => ({
    id: newId(),
    name: `Team ${index + 1}`,
    memberIds: players.filter((_, place) => place % 4 === index).map((player) => player.id)
  }));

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

  const voided =
    isKnockout(session) && session.rounds.flatMap((it) => it.games).find((it) => it.status === "void");
  if (voided) {
    const note = "A void game has no winner to move on. Give it a score, or a forfeit under Games.";
    return { label: "Score the void game", note, run: () => open(<ScoreSheet game={voided} />) };
  }

  const limit = round && findReachedLimit(session, now);
  if (limit)
    return { label: "Finish session", note: limit, run: () => attempt({ type: "finish", byLimit: true }) };
  if (session.format === "team_rally" && session.teams.length === 0) {
    return { label: "Make four teams", run: () => attempt({ type: "setTeams", teams: dealTeams(session) }) };
  }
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
