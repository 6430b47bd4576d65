import { holdsPlace, type EntryState, type Session } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import type { Transition } from "../../sessions/domain/sessionSave.ts";
import { tellEntrants } from "./changeEvent.ts";
import { announceEvent } from "./events.ts";

const listPresent = ({ players }: Session) =>
  new Set(players.filter((player) => player.presence !== "left").map((player) => player.profileId));

async function followSession(
  tx: Deps,
  { before, after }: Transition,
  eventId: string,
  states: Record<string, EntryState>
) {
  const [entries, wasHere, here] = [Object.entries(states), listPresent(before), listPresent(after)];
  for (const [profileId, state] of entries) {
    const isHere = here.has(profileId);
    if (isHere === wasHere.has(profileId) || isHere === (state === "checked_in")) continue;
    await tx.stores.eventEntries.put(
      eventId,
      profileId,
      isHere ? "checked_in" : "left",
      tx.now().toISOString()
    );
  }
  const holderIds = entries.filter(([, state]) => holdsPlace(state)).map(([profileId]) => profileId);
  if (before.status !== "cancelled" && after.status === "cancelled") {
    const others = holderIds.filter((id) => id !== before.hostId);
    await tellEntrants(
      tx,
      after.id,
      others,
      "Event cancelled",
      "The host has called off an event that you joined."
    );
  }
  const isNews = before.status !== after.status || before.hostId !== after.hostId;
  announceEvent(tx, eventId, isNews ? holderIds.concat(after.hostId ?? []) : []);
}

/** Keeps entries in step with what the host does on court, such as sending someone home. */
export async function followSessions(tx: Deps, changes: Transition[]) {
  const events = await tx.stores.events.listOfSessions(changes.map(({ after }) => after.id));
  const orphaned = changes.filter(({ before, after }) => before.hostId && !after.hostId);
  const hostlessIds = events
    .filter((event) => orphaned.some(({ after }) => after.id === event.sessionId))
    .map((event) => event.id);
  // The title was typed by a host whose account is now deleted. It goes before any notice can show it.
  if (hostlessIds.length > 0) await tx.stores.events.change(hostlessIds, { title: "Past event" });
  for (const change of changes) {
    for (const { id, states } of events.filter((event) => event.sessionId === change.after.id)) {
      await followSession(tx, change, id, states);
    }
  }
}
