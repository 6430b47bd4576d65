import {
  indexSessionNames,
  nameBracketStage,
  readBracket,
  type BracketMatch,
  type Session
} from "@pickleball/shared";
import { ScrollView, View } from "react-native";

import { Card, Column, Row, Text } from "@/components/ui";
import { usePalette } from "@/theme";

import { MatchSides } from "./MatchSides";

/** Narrow enough that a third stage shows at the edge of a small phone. */
const MATCH_WIDTH = 136;
const LINK_WIDTH = 16;
const MATCH_HEIGHT = 76;

interface BranchProps {
  match: BracketMatch;
  nameOf(id: string): string;
  /** The depth of the first stage, which is drawn at the left edge. */
  deepest: number;
}

/** A match, to the right of the two that feed it. */
function Branch({ match, nameOf, deepest }: BranchProps) {
  const borderColor = usePalette().muted;
  const { depth, feeders, pools, teamA, teamB, game } = match;
  const name = (id: string | null) => (id ? nameOf(id) : "To be decided");
  const link = { width: LINK_WIDTH / 2, borderColor };
  return (
    <Row gap={0}>
      {depth < deepest && (
        <>
          <View>
            {feeders.map((feeder, side) =>
              feeder ? (
                <Branch key={side} match={feeder} nameOf={nameOf} deepest={deepest} />
              ) : (
                <View
                  key={side}
                  style={{ width: MATCH_WIDTH, height: MATCH_HEIGHT, justifyContent: "center" }}
                >
                  <Text variant="small" tone="muted" center numberOfLines={2}>
                    {name(pools[side]?.[0] ?? null)}: bye
                  </Text>
                </View>
              )
            )}
          </View>
          <View
            style={[
              link,
              { height: MATCH_HEIGHT * 2 ** (deepest - depth - 1), borderWidth: 1, borderLeftWidth: 0 }
            ]}
          />
          <View style={[link, { borderTopWidth: 1 }]} />
        </>
      )}
      <View style={{ width: MATCH_WIDTH, minHeight: MATCH_HEIGHT, justifyContent: "center" }}>
        <Card style={{ padding: 8 }}>
          <MatchSides names={[name(teamA), name(teamB)]} game={game} />
        </Card>
      </View>
    </Row>
  );
}

export function Bracket({ session }: { session: Session }) {
  const matches = readBracket(session.teams, session.rounds);
  const depths = [...new Set(matches.map((match) => match.depth))];
  const final = matches.at(-1);
  return (
    <ScrollView horizontal style={{ flexGrow: 0 }}>
      <Column gap={4}>
        <Row gap={LINK_WIDTH}>
          {depths.map((depth) => (
            <Text key={depth} variant="label" tone="muted" style={{ width: MATCH_WIDTH }}>
              {nameBracketStage(depth)}
            </Text>
          ))}
        </Row>
        {final && <Branch match={final} nameOf={indexSessionNames(session)} deepest={depths.length - 1} />}
      </Column>
    </ScrollView>
  );
}
