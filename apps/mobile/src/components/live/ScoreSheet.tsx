import { judgeFinal, lineupIds, type FinalVerdict, type Game } from "@pickleball/shared";
import { useState } from "react";

import { Button, Note, Row, Sheet } from "@/components/ui";
import { VoiceScore } from "@/components/voice/VoiceScore";
import { useTask } from "@/hooks/useTask";

import { useLive } from "./LiveContext";
import { ScoreboardButton } from "./ScoreboardButton";
import { ScorePad, type Points } from "./ScorePad";
import { useLiveGame } from "./useLiveGame";
import { describeEntry, describeScore } from "./wording";

export function ScoreSheet({ game: seen }: { game: Game }) {
  const live = useLive();
  const { game, round, rules, sideName, isOpen } = useLiveGame(seen);
  // Until it is touched, the pad follows the score that other phones send.
  const [typed, setTyped] = useState<Points | null>(null);
  const [doubt, setDoubt] = useState<Exclude<FinalVerdict, { kind: "valid" }> | null>(null);
  const points = typed ?? { A: game.scoreA, B: game.scoreB };

  const save = useTask(({ A, B }: Points, status: "playing" | "final") =>
    live.send({ type: "score", gameId: game.id, scoreA: A, scoreB: B, status }, live.close)
  );

  function saveFinal(final: Points) {
    const verdict = judgeFinal(rules, final.A, final.B);
    setTyped(final);
    setDoubt(verdict.kind === "valid" ? null : verdict);
    if (verdict.kind === "valid") void save.run(final, "final");
  }

  function change(next: Points) {
    setTyped(next);
    setDoubt(null);
  }

  const isUnderWay = isOpen && typed !== null && judgeFinal(rules, typed.A, typed.B).kind === "invalid";
  const footer =
    doubt?.kind === "unusual" ? (
      <>
        <Note tone="next" text={`Is that right? ${doubt.reason}.`} />
        <Row>
          <Button grow label="Change it" onPress={() => setDoubt(null)} />
          <Button
            grow
            kind="primary"
            label="Yes, save"
            busy={save.busy}
            onPress={() => save.run(points, "final")}
          />
        </Row>
      </>
    ) : (
      <Row>
        {isUnderWay && <Button grow label="Still playing" onPress={() => save.run(points, "playing")} />}
        <Button grow kind="primary" label="Save final" busy={save.busy} onPress={() => saveFinal(points)} />
      </Row>
    );

  return (
    <Sheet
      title={`Round ${round?.number ?? ""} · Court ${game.court}`}
      onClose={live.close}
      footer={
        <>
          <Note tone="danger" text={doubt?.kind === "invalid" ? doubt.reason : save.error} />
          {footer}
        </>
      }
    >
      {round?.aside && <Note tone="next" text="This round was redrawn. Save only if this game was played." />}
      {lineupIds(game).join() !== lineupIds(seen).join() && (
        <Note tone="next" text="The players in this game just changed. Check them before you save." />
      )}
      {game.status === "final" && (
        <Note text={`${describeScore(game)} was entered ${describeEntry(live, game)}. Saving replaces it.`} />
      )}
      <ScorePad rules={rules} points={points} sideName={sideName} onChange={change} />
      <VoiceScore
        rules={rules}
        sideNames={[sideName("A"), sideName("B")]}
        onConfirm={(A, B) => saveFinal({ A, B })}
      />
      {isOpen && !typed && <ScoreboardButton game={game} />}
    </Sheet>
  );
}
