import { randomUUID } from "node:crypto";
import {
  CHECK_IN_MINUTES,
  checkInOpensAt,
  holdsPlace,
  Refusal,
  SERVER_ACTOR,
  wholePage,
  type EntryState,
  type Session,
  type SessionIntent
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { runSessionCommand } from "../../sessions/application/runCommands.ts";
import { hasRoom, type EventRecord } from "../domain/eventRecord.ts";
import { announceEvent, hostsOnly, lockEvent, requireEvent } from "./events.ts";

async function requireEntry(deps: Deps, eventId: string, profileId: string) {
  const entry = await deps.stores.eventEntries.find(eventId, profileId);
  if (!entry) throw new Refusal("conflict", "Join the event first", "not_joined");
  return entry;
}

async function moveEntry(tx: Deps, event: EventRecord, profileId: string, state: EntryState) {
  const takesPlace = holdsPlace(state) && !event.holderIds.includes(profileId);
  if (takesPlace && !hasRoom(event, profileId)) throw new Refusal("conflict", "Event full", "event_full");
  await tx.stores.eventEntries.put(event.id, profileId, state, tx.now().toISOString());
  announceEvent(tx, event.id, [profileId]);
}

/** Someone who goes is marked as having left, not removed, so that their results stay. */
function planPresence(session: Session, profileId: string, isHere: boolean): SessionIntent | null {
  const player = session.players.find((it) => it.profileId === profileId);
  if (player) return { type: "setPresence", playerId: player.id, presence: isHere ? "active" : "left" };
  return isHere ? { type: "addPlayers", players: [{ id: randomUUID(), profileId }] } : null;
}

export function joinEvent(deps: Deps, viewerId: string, eventId: string) {
  return deps.transaction(async (tx) => {
    const { event } = await lockEvent(tx, viewerId, eventId);
    if (!holdsPlace(event.myState)) await moveEntry(tx, event, viewerId, "joined");
    return requireEntry(tx, eventId, viewerId);
  });
}

/** What a player may do to their own entry. A host may do anything to any entry, at any time. */
function requireOwnMove(event: EventRecord, state: EntryState, now: Date) {
  if (state === "left") return;
  if (state !== "checked_in") throw hostsOnly();
  if (!holdsPlace(event.myState)) throw new Refusal("conflict", "Join the event first", "not_joined");
  if (now.getTime() < checkInOpensAt(event.startsAt)) {
    throw new Refusal("conflict", `Check-in opens ${CHECK_IN_MINUTES} minutes before the start`, "too_early");
  }
}

export function setEntryState(
  deps: Deps,
  viewerId: string,
  eventId: string,
  profileId: string,
  state: EntryState
) {
  return deps.transaction(async (tx) => {
    const { event, session } = await lockEvent(tx, viewerId, eventId);
    if (!event.isHost && profileId !== viewerId) throw hostsOnly();
    if (!event.isHost) requireOwnMove(event, state, tx.now());
    const entry = await requireEntry(tx, eventId, profileId);
    if (entry.state === state) return entry;
    await moveEntry(tx, event, profileId, state);
    const intent = planPresence(session, profileId, state === "checked_in");
    if (intent) await runSessionCommand(tx, session.id, SERVER_ACTOR, intent);
    return requireEntry(tx, eventId, profileId);
  });
}

export async function listEventEntries(deps: Deps, viewerId: string, eventId: string) {
  if (!(await requireEvent(deps, viewerId, "id", eventId)).isHost) throw hostsOnly();
  return wholePage(await deps.stores.eventEntries.list(eventId));
}
