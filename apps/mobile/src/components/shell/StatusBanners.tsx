import { use } from "react";
import { View } from "react-native";

import { useNewRelease } from "@/platform/useNewRelease";
import { useAppSelector } from "@/store/hooks";
import { SyncContext } from "@/sync/SyncContext";

import { StatusStrip } from "./StatusStrip";
import { SyncBanner } from "./SyncBanner";

/** The strips above every screen's title. */
export function StatusBanners() {
  const online = useAppSelector((state) => state.connection.online);
  const isSyncing = use(SyncContext) !== null;
  const switchRelease = useNewRelease();
  return (
    <View>
      {!online && (
        <StatusStrip
          icon="wifi-off"
          tone="next"
          text={isSyncing ? "You're offline. Scores are kept on this phone." : "You're offline."}
        />
      )}
      {isSyncing && <SyncBanner />}
      {switchRelease && (
        <StatusStrip
          icon="download"
          tone="next"
          text="A new version is ready. Tap to reload"
          onPress={switchRelease}
        />
      )}
    </View>
  );
}
