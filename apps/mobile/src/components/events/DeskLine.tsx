import type { DeskRow, EntryState, Session } from "@pickleball/shared";

import { useSetEntryMutation } from "@/api/eventsApi";
import { Button, Chip, Column, Row, toastFailure, Toggle } from "@/components/ui";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";

const STATES = { joined: "Joined", checked_in: "Checked in", left: "Left", no_show: "No-show" };

export function DeskLine({ row, session }: { row: DeskRow; session: Session }) {
  const { name, state, entry, player } = row;
  const { attempt } = useSessionCommands(session.id);
  const [setEntry] = useSetEntryMutation();
  const isHere = state === "checked_in";
  const picksTeam = isHere && player && session.teams.length > 0;

  function mark(next: EntryState) {
    if (entry)
      return setEntry({ ...entry, state: next })
        .unwrap()
        .catch(toastFailure);
    return attempt({
      type: "setPresence",
      playerId: row.id,
      presence: next === "checked_in" ? "active" : "left"
    });
  }

  const detail = [
    STATES[state],
    !entry && "Added by the host",
    picksTeam && !player.teamId && "Needs a team"
  ];
  return (
    <Column gap={0}>
      <Row>
        <Column grow>
          <Toggle
            label={name}
            detail={detail.filter(Boolean).join(" · ")}
            value={isHere}
            onChange={(on) => mark(on ? "checked_in" : "joined")}
          />
        </Column>
        {state === "joined" && (
          <Button
            kind="quiet"
            label="No-show"
            aria-label={`Mark ${name} as a no-show`}
            onPress={() => mark("no_show")}
          />
        )}
      </Row>
      {picksTeam && (
        <Row wrap style={{ paddingBottom: 8 }}>
          {session.teams.map((team) => (
            <Chip
              key={team.id}
              label={team.name}
              aria-label={`Put ${name} in ${team.name}`}
              chosen={team.id === player.teamId}
              onPress={() => attempt({ type: "editPlayer", playerId: player.id, teamId: team.id })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
