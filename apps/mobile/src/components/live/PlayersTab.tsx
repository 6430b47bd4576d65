import { measureFairness, type FairnessRow } from "@pickleball/shared";

import { FigureTable, type Figure } from "@/components/standings/FigureTable";
import { Button, Section, Text } from "@/components/ui";

import { useLive } from "./LiveContext";
import { AddPlayersSheet } from "./sheets/AddPlayersSheet";
import { PlayerSheet } from "./sheets/PlayerSheet";

const FIGURES: Figure<FairnessRow & { id: string; name: string }>[] = [
  { heading: "Games", label: "games", width: 48, read: (row) => row.gamesPlayed },
  { heading: "Sat", label: "sit-outs", width: 32, read: (row) => row.sitOuts },
  { heading: "Partners", label: "different partners", width: 64, read: (row) => row.differentPartners }
];

const GROUPS = { active: "Playing", resting: "Resting", left: "Left" };

/** The roster, with the figures that show whether the draw has been fair. */
export function PlayersTab() {
  const { session, isHost, me, open } = useLive();
  const rows = measureFairness(session).map((row) => ({ ...row, id: row.player.id, name: row.player.name }));
  return (
    <>
      {isHost && session.status === "live" && (
        <Button icon="user-plus" label="Add a late player" onPress={() => open(<AddPlayersSheet />)} />
      )}
      {Object.entries(GROUPS).map(([presence, title]) => {
        const items = rows.filter((row) => row.player.presence === presence);
        return (
          items.length > 0 && (
            <Section key={presence} title={`${title} · ${items.length}`}>
              <FigureTable
                label={title}
                items={items}
                figures={FIGURES}
                ownId={me?.id}
                onPress={({ id }) => open(<PlayerSheet playerId={id} />)}
              />
            </Section>
          )
        );
      })}
      <Text variant="small" tone="muted">
        Sat counts sit-outs, and Partners counts each person once. This round is included. Tap a name for
        more.
      </Text>
    </>
  );
}
