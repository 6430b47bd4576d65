import type { Game, Round } from "@pickleball/shared";

import { Column, RowGroup, Section, Text } from "@/components/ui";

import { GameLines, nameSides } from "./GameLines";

function remarkOn({ status, ending }: Game) {
  if (status === "final") return ending === "forfeit" ? " · Forfeit" : "";
  return status === "void" ? " · Not counted" : " · Not finished";
}

/** The round that was drawn just before the session ended has no place on its sheet. */
export const wasPlayed = ({ games }: Round) =>
  games.some((it) => it.status !== "void" || it.scoreA + it.scoreB > 0);

export function RoundResults({ round, nameOf }: { round: Round; nameOf(id: string): string }) {
  if (!wasPlayed(round)) return null;
  return (
    <Section title={`Round ${round.number}`}>
      <RowGroup>
        {[...round.games]
          .sort((a, b) => a.court - b.court)
          .map((game) => (
            <Column key={game.id} gap={2} style={{ paddingVertical: 10 }}>
              <Text variant="small" tone="muted">{`Court ${game.court}${remarkOn(game)}`}</Text>
              <GameLines size="small" status={game.status} sides={nameSides(game, nameOf)} />
            </Column>
          ))}
      </RowGroup>
    </Section>
  );
}
