import { dueIntent, timeLimitEnd, type Session } from "@pickleball/shared";

/** When auto-advance or a limit will have something to do if nothing else happens. */
export function findDueAt(session: Session, now: string) {
  if (dueIntent(session, now)) return now;
  const end = timeLimitEnd(session);
  return end && dueIntent(session, end) ? end : null;
}
