import type { DeskRow, EntryState, Session } from "@pickleball/shared";

import { useSetEntryMutation } from "@/api/eventsApi";
import { Chip, Column, IconButton, Row, toastFailure, Toggle } from "@/components/ui";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";
import { target } from "@/theme";

const STATES = { joined: "Joined", checked_in: "Checked in", left: "Left", no_show: "No-show" };

export function DeskLine({ row, session }: { row: DeskRow; session: Session }) {
  const { name, entry, player } = row;
  const { attempt } = useSessionCommands(session.id);
  const [setEntry, sent] = useSetEntryMutation();
  // The switch moves under the thumb, and goes back if the server refuses.
  const state = (sent.isLoading && sent.originalArgs?.state) || row.state;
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
    <Column gap={0} style={{ marginRight: -12 }}>
      <Row gap={4}>
        <Column grow>
          <Toggle
            label={name}
            detail={detail.filter(Boolean).join(" · ")}
            value={isHere}
            onChange={(on) => mark(on ? "checked_in" : "joined")}
          />
        </Column>
        {state === "joined" ? (
          <IconButton
            icon="user-x"
            tone="muted"
            label={`Mark as no-show: ${name}`}
            onPress={() => mark("no_show")}
          />
        ) : (
          <Column style={{ width: target.other }} />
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
