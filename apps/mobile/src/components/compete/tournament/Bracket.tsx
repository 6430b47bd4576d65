import {
  indexSessionNames,
  nameBracketStage,
  readBracket,
  type BracketMatch,
  type Session
} from "@pickleball/shared";
import { ScrollView, View } from "react-native";

import { Card, Column, Row, Text } from "@/components/ui";
import { MOST_FONT_SCALE, PAGE_PADDING, usePalette } from "@/theme";
import { useFontScale } from "@/theme/fontScale";
import { useRoom } from "@/theme/useRoom";

import { MatchSides } from "./MatchSides";

const LINK_WIDTH = 16;

/** On a small phone the next stage runs off the edge, which shows that there is more. */
function useMatchSize() {
  const scale = Math.min(MOST_FONT_SCALE, Math.max(1, useFontScale()));
  return { width: (useRoom().isTablet ? 220 : 184) * Math.sqrt(scale), height: 30 + 46 * scale };
}

interface BranchProps {
  match: BracketMatch;
  nameOf(id: string): string;
  /** The depth of the first stage, which is drawn at the left edge. */
  deepest: number;
  ownTeamId?: string | null;
}

/** A match, to the right of the two that feed it. */
function Branch({ match, ...bracket }: BranchProps) {
  const { nameOf, deepest, ownTeamId } = bracket;
  const { depth, feeders, pools, teamA, teamB, game } = match;
  const size = useMatchSize();
  const slot = { ...size, justifyContent: "center" } as const;
  const name = (id?: string | null) => (id ? nameOf(id) : "To be decided");
  const link = { width: LINK_WIDTH / 2, borderColor: usePalette().muted };
  const linkHeight = size.height * 2 ** (deepest - depth - 1);
  return (
    <Row gap={0}>
      {depth < deepest && (
        <>
          <View>
            {feeders.map((feeder, side) =>
              feeder ? (
                <Branch key={side} match={feeder} {...bracket} />
              ) : (
                <View key={side} style={slot}>
                  <Card style={{ gap: 2, padding: 8, borderStyle: "dashed", backgroundColor: "transparent" }}>
                    <Text numberOfLines={1}>{name(pools[side]?.[0])}</Text>
                    <Text tone="muted">Bye</Text>
                  </Card>
                </View>
              )
            )}
          </View>
          <View style={[link, { height: linkHeight, borderWidth: 1, borderLeftWidth: 0 }]} />
          <View style={[link, { borderTopWidth: 1 }]} />
        </>
      )}
      <View style={slot}>
        <Card
          highlighted={Boolean(ownTeamId) && (teamA === ownTeamId || teamB === ownTeamId)}
          style={{ padding: 8 }}
        >
          <MatchSides oneLineEach names={[name(teamA), name(teamB)]} game={game} />
        </Card>
      </View>
    </Row>
  );
}

export function Bracket({ session, ownTeamId }: { session: Session } & Pick<BranchProps, "ownTeamId">) {
  const { width } = useMatchSize();
  const matches = readBracket(session.teams, session.rounds);
  const depths = [...new Set(matches.map((match) => match.depth))];
  const final = matches.at(-1);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={{ flexGrow: 0, marginHorizontal: -PAGE_PADDING }}
      contentContainerStyle={{ paddingHorizontal: PAGE_PADDING }}
    >
      <Column gap={4}>
        <Row gap={LINK_WIDTH}>
          {depths.map((depth) => (
            <Text key={depth} variant="label" tone="muted" style={{ width }}>
              {nameBracketStage(depth)}
            </Text>
          ))}
        </Row>
        {final && (
          <Branch
            match={final}
            nameOf={indexSessionNames(session)}
            deepest={depths.length - 1}
            ownTeamId={ownTeamId}
          />
        )}
      </Column>
    </ScrollView>
  );
}
