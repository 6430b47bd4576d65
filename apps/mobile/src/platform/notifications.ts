import type { Notice } from "@pickleball/shared";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";

import { findNoticePage } from "./noticePage";

const CHANNEL_ID = "sessions";
const ASKED_KEY = "askedToNotify";

/** Android shows no prompt until the app has a channel. */
async function openChannel() {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: "Courts and scores", importance });
}

/** Asks once. Android reports "denied" before it has ever asked, so the status can't tell whether we have. */
export async function askToNotify() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || (await AsyncStorage.getItem(ASKED_KEY))) return;
  await openChannel();
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(ASKED_KEY, "true");
}

/** While the app is in front it shows its own message instead. */
export async function raiseNotification(notice: Notice) {
  const { id, kind, title, body, sessionId } = notice;
  if (AppState.currentState === "active") return;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    // A session's newest court takes the place of its last one.
    identifier: kind === "next_court" ? `court:${sessionId}` : id,
    content: { title, body, sound: true, data: { page: findNoticePage(notice) } },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null
  });
}

export function onNotificationOpened(open: (page: string) => void) {
  function follow(tap: Notifications.NotificationResponse | null) {
    const page = tap?.notification.request.content.data?.page;
    if (typeof page !== "string") return;
    Notifications.clearLastNotificationResponse();
    open(page);
  }
  // The tap that started the app came before there was anyone to hear it.
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
