import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { View } from "react-native";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { explainFailure } from "@/api/failure";
import { useAnnouncement } from "@/platform/useAnnouncement";
import { corner, PAGE_PADDING, usePalette } from "@/theme";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

const ICONS = { success: "check-circle", error: "alert-circle", info: "info" } as const;
type Kind = keyof typeof ICONS;

let latest = { type: "info" as Kind, text1: "", until: 0 };
let pageFloor = 0;
const floorWatchers = new Set<() => void>();

function watchFloor(watcher: () => void) {
  floorWatchers.add(watcher);
  return () => floorWatchers.delete(watcher);
}

/** Keeps toasts this far above the bottom of the window while its page is in front. */
export function ToastFloor({ height }: { height: number }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    pageFloor = height;
    floorWatchers.forEach((watcher) => watcher());
  }, [isFocused, height]);
  return null;
}

/** In the page's colours reversed, so that it can't be taken for a part of the page. Taps go through it. */
function ToastNote({
  type,
  text1,
  floor
}: Pick<ToastConfigParams<unknown>, "type" | "text1"> & { floor?: number }) {
  const palette = usePalette();
  useAnnouncement(text1);
  const ofPage = useSyncExternalStore(watchFloor, () => pageFloor);
  return (
    <View
      style={{
        maxWidth: 480,
        paddingHorizontal: PAGE_PADDING,
        paddingBottom: floor ?? ofPage,
        pointerEvents: "none"
      }}
    >
      <Row
        role={type === "error" ? "alert" : "status"}
        style={{ padding: 12, borderRadius: corner.medium, backgroundColor: palette.text }}
      >
        <Icon name={ICONS[type as Kind]} tone="background" size={18} />
        <Text tone="background" maxFontSizeMultiplier={1.4}>
          {text1}
        </Text>
      </Row>
    </View>
  );
}

function showLatest() {
  const { until, ...toast } = latest;
  if (until > Date.now()) Toast.show({ ...toast, visibilityTime: until - Date.now() });
}

/** Toasts rise just above the main action. A sheet has its own, with the height of its footer as `floor`. */
export function Toasts({ floor }: { floor?: number }) {
  // A toast outlives the sheet that raised it.
  useEffect(() => {
    const openedAfter = latest;
    return () => void (latest !== openedAfter && setTimeout(showLatest));
  }, []);
  const draw: ToastConfig[string] = ({ isVisible, type, text1 }) =>
    isVisible && <ToastNote type={type} text1={text1} floor={floor} />;
  return (
    <Toast
      position="bottom"
      bottomOffset={8}
      swipeable={false}
      config={{ success: draw, error: draw, info: draw }}
    />
  );
}

function toast(type: Kind, text1: string, forMs: number) {
  latest = { type, text1, until: Date.now() + forMs };
  showLatest();
}

export const toastDone = (text: string) => toast("success", text, 3000);
export const toastNews = (text: string) => toast("info", text, 6000);
export const toastFailure = (error: unknown) => toast("error", explainFailure(error), 6000);
