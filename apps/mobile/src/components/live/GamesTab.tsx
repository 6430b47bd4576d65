import { useState } from "react";

import { Button, Section, Text } from "@/components/ui";
import { Gradual } from "@/components/ui/Gradual";

import { CourtCard } from "./CourtCard";
import { useLive } from "./LiveContext";

const GAMES_A_PAGE = 30;

/** Newest first, a page at a time: a long night on twenty courts has hundreds of games. */
export function GamesTab() {
  const { session, isHost, nameOf } = useLive();
  const [pages, setPages] = useState(1);
  const shown = session.rounds.slice(-pages * Math.ceil(GAMES_A_PAGE / session.courts)).reverse();
  return (
    <>
      {isHost && <Text tone="muted">Tap a game to correct its score.</Text>}
      <Gradual first={Math.ceil(4 / session.courts)}>
        {shown.map((round) => (
          <Section key={round.id} title={`Round ${round.number}`}>
            {round.games.map((game) => (
              <CourtCard key={game.id} game={game} compact />
            ))}
            {round.bench.length > 0 && (
              <Text variant="small" tone="muted">
                Sat out: {round.bench.map(nameOf).join(", ")}
              </Text>
            )}
          </Section>
        ))}
      </Gradual>
      {shown.length < session.rounds.length && (
        <Button label="Show earlier rounds" onPress={() => setPages(pages + 1)} />
      )}
    </>
  );
}
