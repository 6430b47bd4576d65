import type { Notice } from "@pickleball/shared";

/** Where a tap on a notification leads. Those who have only joined an event can't see its session. */
export function findNoticePage({ eventCode, sessionId }: Notice) {
  if (eventCode) return `/event/${eventCode}`;
  return sessionId && `/session/${sessionId}`;
}
