import type { Notice } from "@pickleball/shared";

import { findNoticePage } from "./noticePage";

const openers = new Set<(page: string) => void>();
const readPermission = () => ("Notification" in window ? Notification.permission : "denied");

export async function askToNotify() {
  if (readPermission() === "default") await Notification.requestPermission();
}

export async function raiseNotification(notice: Notice) {
  const { id, kind, title, body, sessionId } = notice;
  if (!document.hidden || readPermission() !== "granted") return;
  const tag = kind === "next_court" ? `court:${sessionId}` : id;
  new Notification(title, { body, tag }).onclick = () => {
    window.focus();
    const page = findNoticePage(notice);
    if (page) for (const open of openers) open(page);
  };
}

export function onNotificationOpened(open: (page: string) => void) {
  openers.add(open);
  return () => void openers.delete(open);
}
