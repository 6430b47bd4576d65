import { holdsPlace, rankSession, type Session } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { tellEntrants } from "./changeEvent.ts";
import { announceEvent } from "./events.ts";

const isPresent = ({ players }: Session, profileId: string) =>
  players.some((player) => player.profileId === profileId && player.presence !== "left");

/** All that an event shows of its session. A running score is not part of it. */
const describeShown = (session: Session) =>
  JSON.stringify([session.status, session.hostId, session.players, rankSession(session)]);

/** Keeps entries in step with what the host does on court, such as sending someone home. */
export async function followSession(tx: Deps, before: Session, after: Session) {
  if (describeShown(before) === describeShown(after)) return;
  for (const eventId of await tx.stores.events.listIdsOfSession(after.id)) {
    const entries = await tx.stores.eventEntries.list(eventId);
    for (const { profileId, state } of entries) {
      const isHere = isPresent(after, profileId);
      if (isHere === isPresent(before, profileId) || isHere === (state === "checked_in")) continue;
      await tx.stores.eventEntries.put(
        eventId,
        profileId,
        isHere ? "checked_in" : "left",
        tx.now().toISOString()
      );
    }
    // The title was typed by a host whose account is now deleted.
    if (before.hostId && !after.hostId) await tx.stores.events.change(eventId, { title: "Past event" });
    const holderIds = entries.filter((entry) => holdsPlace(entry.state)).map((entry) => entry.profileId);
    if (before.status !== "cancelled" && after.status === "cancelled") {
      const others = holderIds.filter((id) => id !== before.hostId);
      await tellEntrants(tx, others, "Event cancelled", "The host has called off an event that you joined.");
    }
    const isNews = before.status !== after.status || before.hostId !== after.hostId;
    announceEvent(tx, eventId, isNews ? holderIds.concat(after.hostId ?? []) : []);
  }
}
