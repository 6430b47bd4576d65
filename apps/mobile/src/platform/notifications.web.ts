import type { Notice } from "@pickleball/shared";

const openers = new Set<(sessionId: string) => void>();
const readPermission = () => ("Notification" in window ? Notification.permission : "denied");

export async function askToNotify() {
  if (readPermission() === "default") await Notification.requestPermission();
}

export async function raiseNotification({ id, kind, title, body, sessionId }: Notice) {
  if (!document.hidden || readPermission() !== "granted") return;
  const tag = kind === "next_court" ? `court:${sessionId}` : id;
  new Notification(title, { body, tag }).onclick = () => {
    window.focus();
    if (sessionId) for (const open of openers) open(sessionId);
  };
}

export function onNotificationOpened(openSession: (sessionId: string) => void) {
  openers.add(openSession);
  return () => void openers.delete(openSession);
}
