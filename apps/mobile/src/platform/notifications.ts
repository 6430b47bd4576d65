import type { Notice } from "@pickleball/shared";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";

const CHANNEL_ID = "sessions";

export async function askToNotify() {
  // Android asks nothing until the app has a channel.
  if (Platform.OS === "android") {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: "Courts and scores", importance });
  }
  const { status } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.UNDETERMINED) await Notifications.requestPermissionsAsync();
}

/** While the app is in front it shows its own message instead. */
export async function raiseNotification({ id, kind, title, body, sessionId }: Notice) {
  if (AppState.currentState === "active") return;
  await Notifications.scheduleNotificationAsync({
    // A session's newest court takes the place of its last one.
    identifier: kind === "next_court" ? `court:${sessionId}` : id,
    content: { title, body, data: { sessionId } },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null
  });
}

export function onNotificationOpened(openSession: (sessionId: string) => void) {
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
    const sessionId = notification.request.content.data?.sessionId;
    if (typeof sessionId === "string") openSession(sessionId);
  });
  return () => subscription.remove();
}
