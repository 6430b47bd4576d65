import { Button, Empty, ListRow, Note, RowGroup, Section } from "@/components/ui";

import { useLive } from "./LiveContext";
import { AddPlayersSheet } from "./sheets/AddPlayersSheet";
import { PlayerSheet } from "./sheets/PlayerSheet";
import { SettingsSheet } from "./sheets/SettingsSheet";
import { countOf, describePlayer, describeRules } from "./wording";

export function DraftRoster() {
  const live = useLive();
  const { session, isHost, open } = live;
  return (
    <>
      {!isHost && <Note text="Your court will show here when the host starts the session." />}
      <RowGroup>
        <ListRow
          icon="sliders"
          title={countOf(session.courts, "court")}
          detail={describeRules(session)}
          onPress={isHost ? () => open(<SettingsSheet />) : undefined}
        />
      </RowGroup>
      <Section
        title={countOf(session.players.length, "player")}
        action={
          isHost && (
            <Button kind="quiet" icon="user-plus" label="Add" onPress={() => open(<AddPlayersSheet />)} />
          )
        }
      >
        {session.players.length === 0 && (
          <Empty icon="users" title="Nobody yet" hint="Players show here as they are added or check in." />
        )}
        <RowGroup>
          {session.players.map((player) => (
            <ListRow
              key={player.id}
              title={player.name}
              detail={describePlayer(live, player) + (player.presence === "active" ? "" : " · Not playing")}
              onPress={isHost ? () => open(<PlayerSheet playerId={player.id} />) : undefined}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
