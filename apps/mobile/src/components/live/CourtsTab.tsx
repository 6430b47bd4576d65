import { currentRound, findAssignment, isRoundComplete } from "@pickleball/shared";

import { Button, Chip, Row, Section, Text } from "@/components/ui";
import { Gradual } from "@/components/ui/Gradual";

import { CourtCard } from "./CourtCard";
import { useLive } from "./LiveContext";
import { OwnPlace } from "./OwnPlace";

import { NextRoundSheet } from "./sheets/Confirmations";
import { PlayerSheet } from "./sheets/PlayerSheet";
import { describeRules } from "./wording";

function Sidelined({ title, ids }: { title: string; ids: string[] }) {
  const { isHost, nameOf, open } = useLive();
  if (ids.length === 0) return null;
  return (
    <Section title={title}>
      {isHost ? (
        <Row wrap>
          <Gradual>
            {ids.map((id) => (
              <Chip key={id} label={nameOf(id)} onPress={() => open(<PlayerSheet playerId={id} />)} />
            ))}
          </Gradual>
        </Row>
      ) : (
        <Text>{ids.map(nameOf).join(", ")}</Text>
      )}
    </Section>
  );
}

export function CourtsTab() {
  const { session, isHost, me, open } = useLive();
  const round = currentRound(session);
  if (!round) return null;
  const isOneCourt = session.format === "single_court";
  const places = new Map(session.players.map(({ id }) => [id, findAssignment(session, id).kind]));
  const idsOf = (kind: string, ids = [...places.keys()]) => ids.filter((id) => places.get(id) === kind);

  return (
    <>
      {me && !(isOneCourt && places.get(me.id) === "playing") && <OwnPlace player={me} />}
      <Section title={describeRules(round)}>
        {[...round.games]
          .sort((a, b) => a.court - b.court)
          .map((game) => (
            <CourtCard key={game.id} game={game} />
          ))}
      </Section>
      <Sidelined
        title={session.format === "king_court" ? "In the queue" : "Sitting out"}
        ids={idsOf("sitting", round.bench)}
      />
      <Sidelined title="Joining next round" ids={idsOf("waiting")} />
      <Sidelined title="Resting" ids={idsOf("resting")} />

      {isHost && !isOneCourt && !isRoundComplete(round) && (
        <Button
          icon="skip-forward"
          label="Next round"
          onPress={() => open(<NextRoundSheet round={round} />)}
        />
      )}
    </>
  );
}
