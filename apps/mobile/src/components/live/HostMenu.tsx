import { currentRound, roundHasScores } from "@pickleball/shared";
import { router } from "expo-router";

import { SpectatorLinkSheet } from "@/components/spectator/SpectatorLinkSheet";
import { ListRow, RowGroup, Sheet } from "@/components/ui";

import { useLive } from "./LiveContext";
import { AddPlayersSheet } from "./sheets/AddPlayersSheet";
import { CancelSheet, FinishSheet, NextRoundSheet, RedrawSheet } from "./sheets/Confirmations";
import { SettingsSheet } from "./sheets/SettingsSheet";

export function HostMenu() {
  const { session, open, close } = useLive();
  const isOpen = session.status === "draft" || session.status === "live";
  const round = session.status === "live" ? currentRound(session) : undefined;

  const goTo = (page: string) => () => {
    close();
    router.push(`/session/${session.id}/${page}`);
  };

  return (
    <Sheet title="Session menu" onClose={close}>
      <RowGroup>
        {isOpen && <ListRow icon="user-plus" title="Add players" onPress={() => open(<AddPlayersSheet />)} />}
        {isOpen && (
          <ListRow
            icon="calendar"
            title="Post as event"
            detail="Or open its code and check-in desk"
            onPress={goTo("event")}
          />
        )}
        {round && (
          <ListRow
            icon="skip-forward"
            title="Next round"
            onPress={() => open(<NextRoundSheet round={round} />)}
          />
        )}
        {round && !roundHasScores(round) && (
          <ListRow
            icon="shuffle"
            title="Redraw this round"
            onPress={() => open(<RedrawSheet round={round} />)}
          />
        )}
        {isOpen && (
          <ListRow icon="sliders" title="Courts and settings" onPress={() => open(<SettingsSheet />)} />
        )}
        <ListRow
          icon="cast"
          title="Spectator link"
          onPress={() => open(<SpectatorLinkSheet sessionId={session.id} onClose={close} />)}
        />
        {session.status !== "draft" && (
          <ListRow icon="file-text" title="Score sheet" onPress={goTo("results")} />
        )}
      </RowGroup>
      <RowGroup>
        {round && <ListRow icon="flag" title="Finish session" onPress={() => open(<FinishSheet />)} />}
        {isOpen && (
          <ListRow
            icon="x-circle"
            tone="danger"
            title="Cancel session"
            onPress={() => open(<CancelSheet />)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
