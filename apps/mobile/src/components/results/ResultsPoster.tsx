import { explainRanking, indexSessionNames, rankSession, type Session } from "@pickleball/shared";
import { View } from "react-native";

import { FigureTable } from "@/components/standings/FigureTable";
import { listStandingFigures } from "@/components/standings/StandingsTable";
import { Column, FixedTextSize, Row, Text } from "@/components/ui";
import { usePalette } from "@/theme";

import { OffscreenPicture } from "./OffscreenPicture";
import { ResultsHead } from "./ResultsHead";
import { RoundResults, wasPlayed } from "./RoundResults";

const COLUMN_WIDTH = 380;
const GAP = 20;
const MOST_COLUMNS = 5;
const GAMES_IN_A_SHORT_SHEET = 8;

function deal<Item>(items: readonly Item[], hands: number) {
  const size = Math.ceil(items.length / hands) || 1;
  return Array.from({ length: Math.ceil(items.length / size) }, (_, hand) =>
    items.slice(hand * size, (hand + 1) * size)
  );
}

/** The whole sheet, to be photographed. A long night gets wider, not only taller. */
export function ResultsPoster({ session, onReady }: { session: Session; onReady(view: View): void }) {
  const palette = usePalette();
  const rows = rankSession(session);
  const nameOf = indexSessionNames(session);
  const explanation = explainRanking(session.format, session.teamSchedule);
  const played = session.rounds.filter(wasPlayed);
  const games = played.flatMap((round) => round.games).length;
  const wanted = Math.min(MOST_COLUMNS, Math.ceil(Math.sqrt(games / GAMES_IN_A_SHORT_SHEET)));
  const roundColumns = deal(played, wanted);
  const width = Math.max(1, roundColumns.length) * (COLUMN_WIDTH + GAP) + GAP;

  return (
    <OffscreenPicture width={width} onReady={onReady}>
      <FixedTextSize value>
        <View
          style={{
            gap: GAP,
            padding: GAP,
            borderTopWidth: 8,
            borderColor: palette.accent,
            backgroundColor: palette.background
          }}
        >
          <ResultsHead session={session} rows={rows} />
          <Row gap={GAP} style={{ alignItems: "flex-start" }}>
            {deal(rows, rows.length > 8 ? Math.max(1, roundColumns.length) : 1).map((part, index) => (
              <Column key={index} grow>
                <FigureTable
                  isRanked
                  label="Standings"
                  items={part}
                  figures={listStandingFigures(explanation)}
                />
              </Column>
            ))}
          </Row>
          <Row gap={GAP} style={{ alignItems: "flex-start" }}>
            {roundColumns.map((rounds, index) => (
              <Column key={index} grow>
                {rounds.map((round) => (
                  <RoundResults key={round.id} round={round} nameOf={nameOf} />
                ))}
              </Column>
            ))}
          </Row>
          <Text variant="small" tone="muted">
            {explanation}
          </Text>
        </View>
      </FixedTextSize>
    </OffscreenPicture>
  );
}
