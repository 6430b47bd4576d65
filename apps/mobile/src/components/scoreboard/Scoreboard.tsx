import {
  followServe,
  indexSessionNames,
  readRallies,
  writeRallies,
  type Game,
  type RallyRecord,
  type Round,
  type ServeRules,
  type Session
} from "@pickleball/shared";
import { useWindowDimensions } from "react-native";

import { Button, Column, goBack, Screen, Text } from "@/components/ui";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";
import { useScreenAwake } from "@/platform/useScreenAwake";
import { PAGE_PADDING } from "@/theme";

import { SidePanel } from "./SidePanel";

/** The game's own record, unless the score has since been set another way: then it opens from that score. */
function findRecord(rules: ServeRules, { rallies, scoreA, scoreB }: Game): RallyRecord {
  const record = readRallies(rallies);
  if (record && followServe(rules, record).score.join() === [scoreA, scoreB].join()) return record;
  return { firstServe: 0, opening: [scoreA, scoreB], winners: [] };
}

export function Scoreboard({ session, round, game }: { session: Session; round: Round; game: Game }) {
  useScreenAwake();
  const { attempt } = useSessionCommands(session.id);
  const { width, height } = useWindowDimensions();
  const nameOf = indexSessionNames(session);
  const sides = [game.sideA.map(nameOf), game.sideB.map(nameOf)] as const;
  const rules: ServeRules = { ...round, sideSizes: [game.sideA.length, game.sideB.length] };
  const record = findRecord(rules, game);
  const now = followServe(rules, record);
  const hasRallies = record.winners.length > 0;

  function keep(change: Partial<RallyRecord>) {
    const next = { ...record, ...change };
    const [scoreA, scoreB] = followServe(rules, next).score;
    void attempt({
      type: "score",
      gameId: game.id,
      status: "playing",
      scoreA,
      scoreB,
      rallies: writeRallies(next)
    });
  }

  async function saveFinal() {
    if (await attempt({ type: "score", gameId: game.id, scoreA: game.scoreA, scoreB: game.scoreB })) goBack();
  }

  const panel = (side: 0 | 1) => (
    <SidePanel
      names={sides[side]}
      points={now.score[side]}
      serve={!now.over && now.serving === side ? now : null}
      onWin={now.over ? undefined : () => keep({ winners: [...record.winners, side] })}
    />
  );
  const hint = now.gamePoint ? "Game point" : now.changeEnds ? "Change ends" : null;

  return (
    <Screen
      title={`Court ${game.court}`}
      subtitle={`Round ${round.number} · to ${round.target}, win by ${round.winBy}`}
      scrolls={false}
      maxWidth={width}
      actions={
        hasRallies ? (
          <Button
            kind="quiet"
            icon="rotate-ccw"
            label="Undo"
            onPress={() => keep({ winners: record.winners.slice(0, -1) })}
          />
        ) : (
          <Button
            kind="quiet"
            icon="repeat"
            label="Serve"
            aria-label="Let the other side serve first"
            onPress={() => keep({ firstServe: record.firstServe === 0 ? 1 : 0 })}
          />
        )
      }
      footer={now.over && <Button kind="primary" label={`Save ${now.score.join("–")}`} onPress={saveFinal} />}
    >
      <Column
        grow
        gap={8}
        style={{ flexDirection: width > height ? "row" : "column", padding: PAGE_PADDING, paddingTop: 0 }}
      >
        {panel(0)}
        <Column
          gap={0}
          aria-live="polite"
          style={{ justifyContent: "center", minWidth: 180, paddingHorizontal: 8 }}
        >
          <Text variant="score" center allowFontScaling={false} style={{ fontSize: 56, lineHeight: 62 }}>
            {now.over ? "Game" : now.call}
          </Text>
          <Text variant="heading" tone={hint ? "next" : "muted"} center maxFontSizeMultiplier={1.2}>
            {hint ?? (now.over ? "Save it, or undo" : "Tap who won the rally")}
          </Text>
        </Column>
        {panel(1)}
      </Column>
    </Screen>
  );
}
