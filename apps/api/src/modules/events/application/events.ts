import { randomInt, randomUUID } from "node:crypto";
import {
  EVENT_CODE_ALPHABET,
  EVENT_CODE_LENGTH,
  EVENT_GRACE_HOURS,
  EVENTS_TAG,
  eventTopic,
  findPlayerLimit,
  personTopic,
  readEventCode,
  Refusal,
  toSpectatorView,
  UNKNOWN_EVENT_CODE,
  type EventDetails,
  type EventDraft,
  type SessionFormat
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { readHostedSession } from "../../sessions/application/access.ts";
import { toPostedEvent } from "../domain/eventRecord.ts";

export const viewAs = (deps: Deps, viewerId: string) => ({ viewerId, now: deps.now().toISOString() });

export const hostsOnly = () => new Refusal("forbidden", "Only the host can do that");

const unknownEvent = () => new Refusal("not_found", UNKNOWN_EVENT_CODE);

const drawCode = () =>
  Array.from(
    { length: EVENT_CODE_LENGTH },
    () => EVENT_CODE_ALPHABET[randomInt(EVENT_CODE_ALPHABET.length)]
  ).join("");

/** Reaches whoever has the event open, and the Home of those named. */
export function announceEvent(deps: Deps, eventId: string, profileIds: string[] = []) {
  for (const topic of [eventTopic(eventId), ...new Set(profileIds.map(personTopic))]) {
    deps.publish(topic, { type: "changed", tags: [EVENTS_TAG] });
  }
}

/** An id is learnt only from the code or a public list, so knowing either is the right to see the event. */
export async function requireEvent(deps: Deps, viewerId: string, key: "id" | "code", value: string | null) {
  const event = value && (await deps.stores.events.find(viewAs(deps, viewerId), key, value));
  if (!event) throw unknownEvent();
  if (event.isClosed) throw new Refusal("gone", "This event has ended", "event_ended");
  return event;
}

/** Every change to an event takes its session's lock, so joins, check-ins and draws happen in turn. */
export async function lockEvent(tx: Deps, viewerId: string, id: string) {
  const session = await tx.stores.sessions.lock((await requireEvent(tx, viewerId, "id", id)).sessionId);
  if (!session) throw unknownEvent();
  return { session, event: await requireEvent(tx, viewerId, "id", id) };
}

export const readEvent = async (deps: Deps, viewerId: string, typedCode: string) =>
  toPostedEvent(await requireEvent(deps, viewerId, "code", readEventCode(typedCode)));

export async function readEventPlay(deps: Deps, viewerId: string, id: string) {
  const session = await deps.stores.sessions.find((await requireEvent(deps, viewerId, "id", id)).sessionId);
  if (!session) throw unknownEvent();
  return toSpectatorView(session);
}

export async function checkDetails(
  deps: Deps,
  format: SessionFormat,
  details: EventDetails,
  before?: EventDetails
) {
  const { capacity, startsAt, venueId } = details;
  const limit = findPlayerLimit(format, capacity);
  if (limit) throw new Refusal("invalid", limit, "player_limit");
  const start = Date.parse(startsAt);
  const isKept = before && start === Date.parse(before.startsAt);
  if (!isKept && start + EVENT_GRACE_HOURS * 3_600_000 <= deps.now().getTime()) {
    throw new Refusal("invalid", "That start time has passed");
  }
  if (venueId && !(await deps.stores.venues.find(venueId))) throw new Refusal("invalid", "No such venue");
}

export function postEvent(deps: Deps, viewerId: string, draft: EventDraft) {
  const { sessionId } = draft;
  return deps.transaction(async (tx) => {
    await tx.stores.sessions.lock(sessionId);
    const session = await readHostedSession(tx, sessionId, viewerId);
    if (session.status === "finished" || session.status === "cancelled") {
      throw new Refusal("conflict", "A session that has ended can't be posted", "session_ended");
    }
    const [posted] = await tx.stores.events.list(viewAs(tx, viewerId), { sessionId }, 1);
    if (posted)
      throw new Refusal(
        "conflict",
        `This session is already posted, with the code ${posted.code}`,
        "already_posted"
      );
    await checkDetails(tx, session.format, draft);

    const id = randomUUID();
    let isAdded = false;
    while (!isAdded) isAdded = await tx.stores.events.add({ ...draft, id, code: drawCode() });
    announceEvent(tx, id, [viewerId, ...session.coHostIds]);
    return toPostedEvent(await requireEvent(tx, viewerId, "id", id));
  });
}
