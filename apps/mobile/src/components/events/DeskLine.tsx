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
      <Toggle
        label={name}
        detail={detail.filter(Boolean).join(" · ")}
        value={isHere}
        onChange={(on) => mark(on ? "checked_in" : "joined")}
      />
      {state === "joined" && (
        <Button
          kind="quiet"
          icon="user-x"
          style={{ alignSelf: "flex-start", paddingHorizontal: 0 }}
          label="Mark as no-show"
          aria-label={`Mark as no-show: ${name}`}
          onPress={() => mark("no_show")}
        />
      )}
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
