import { findAssignment, isGameOver, type Assignment, type SessionPlayer } from "@pickleball/shared";

import { Button, Card, Text } from "@/components/ui";

import { useLive } from "./LiveContext";

const OFF_COURT = {
  sitting: ["You sit this one out", "Your next court will show here."],
  waiting: ["You join next round", "Your court will show here."],
  resting: ["You're resting", "You won't be drawn until you're back."],
  knocked_out: ["Your team is out", "You can follow the rest of the tournament here."],
  left: ["You've left this session", "Ask the host if you want to come back."]
} as const;

function describeOutcome({ game, side }: Extract<Assignment, { kind: "playing" }>) {
  if (game.status === "void") return "Your game was voided";
  const [own, other] = side === "A" ? [game.scoreA, game.scoreB] : [game.scoreB, game.scoreA];
  return `You ${own > other ? "won" : "lost"} ${own}–${other}`;
}

/** What a player looks for first: where to go, with whom and against whom. */
export function OwnPlace({ player }: { player: SessionPlayer }) {
  const { session, nameOf, attempt } = useLive();
  const place = findAssignment(session, player.id);
  if (place.kind === "playing" && !isGameOver(place.game)) {
    return (
      <Card highlighted aria-live="polite" style={{ gap: 0 }}>
        <Text variant="label" tone="accentText">
          Your game
        </Text>
        <Text variant="score">Court {place.game.court}</Text>
        {place.partnerIds.length > 0 && (
          <Text variant="heading">With {place.partnerIds.map(nameOf).join(" & ")}</Text>
        )}
        <Text>Against {place.opponentIds.map(nameOf).join(" & ")}</Text>
      </Card>
    );
  }
  const [title, detail] =
    place.kind === "playing"
      ? [describeOutcome(place), "Your next court will show here."]
      : OFF_COURT[place.kind];
  return (
    <Card aria-live="polite">
      <Text variant="title">{title}</Text>
      <Text tone="muted">{detail}</Text>
      {place.kind === "resting" && (
        <Button
          label="I'm back"
          onPress={() => attempt({ type: "setPresence", playerId: player.id, presence: "active" })}
        />
      )}
    </Card>
  );
}
