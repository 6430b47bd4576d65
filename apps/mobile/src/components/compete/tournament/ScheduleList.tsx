import type { Round, ScheduledMatch, SessionTeam, TournamentSchedule } from "@pickleball/shared";
import { useState } from "react";

import { Button, Card, Note, Section, Text } from "@/components/ui";

import { showClock, showDayAndClock } from "../times";
import { MatchSides } from "./MatchSides";

/** The longest schedule has 496 matches, too many to lay out at once. */
const MATCHES_A_PAGE = 60;

interface Props {
  schedule: TournamentSchedule;
  teams: SessionTeam[];
  rounds?: Round[];
  ownTeamId?: string | null;
}

export function ScheduleList({ schedule: { items, endsAt, byes }, teams, rounds = [], ownTeamId }: Props) {
  const [shown, setShown] = useState(MATCHES_A_PAGE);
  const nameOf = (id: string | null, feeder?: number | null) =>
    teams.find((team) => team.id === id)?.name ?? `Winner of match ${feeder}`;
  const slots = items.slice(0, shown).filter((match, index) => match.slot !== items[index - 1]?.slot);

  function drawMatch({ number, slot, court, stage, teamA, teamB, feederA, feederB }: ScheduledMatch) {
    const game = rounds[slot - 1]?.games.find((it) => it.teamA === teamA);
    const ending = game?.status === "void" ? "No result" : game?.ending === "forfeit" && "Forfeit";
    const isOwn = Boolean(ownTeamId) && (teamA === ownTeamId || teamB === ownTeamId);
    return (
      <Card key={number} highlighted={isOwn} style={{ gap: 4, paddingVertical: 12 }}>
        <Text variant="small" tone="muted">
          {[`Match ${number}`, `Court ${court}`, stage, ending, isOwn && "Your team"]
            .filter(Boolean)
            .join(" · ")}
        </Text>
        <MatchSides names={[nameOf(teamA, feederA), nameOf(teamB, feederB)]} game={game} />
      </Card>
    );
  }

  const byeNote = byes.length > 0 ? `\nByes: ${byes.map((id) => nameOf(id)).join(", ")}.` : "";
  return (
    <>
      <Note
        text={`${items.length} games in ${items.at(-1)?.slot ?? 0} slots, ending ${showDayAndClock(endsAt)}.${byeNote}`}
      />
      {slots.map(({ slot, startsAt }) => (
        <Section key={slot} title={showClock(startsAt)}>
          {items.filter((match) => match.slot === slot).map(drawMatch)}
        </Section>
      ))}
      {slots.at(-1)?.slot !== items.at(-1)?.slot && (
        <Button label="Show later slots" onPress={() => setShown(shown + MATCHES_A_PAGE)} />
      )}
    </>
  );
}
