import { Refusal, type EventDetails } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { sendNotices } from "../../notices/application/notices.ts";
import { toPostedEvent } from "../domain/eventRecord.ts";
import { announceEvent, checkDetails, hostsOnly, lockEvent, requireEvent } from "./events.ts";

/** The event's title is added to `title` when a notice is read. */
export const tellEntrants = (
  deps: Deps,
  sessionId: string,
  profileIds: string[],
  title: string,
  body: string
) =>
  sendNotices(
    deps,
    profileIds.map((profileId) => ({ profileId, kind: "event_change", sessionId, title, body }))
  );

/** What changes a player's plans. */
const listMoves = (before: EventDetails, after: EventDetails) => [
  ...(Date.parse(before.startsAt) === Date.parse(after.startsAt) ? [] : ["start time"]),
  ...(before.venueId === after.venueId ? [] : ["venue"])
];

export function changeEvent(deps: Deps, viewerId: string, id: string, details: EventDetails) {
  return deps.transaction(async (tx) => {
    const { event } = await lockEvent(tx, viewerId, id);
    if (!event.isHost) throw hostsOnly();
    await checkDetails(tx, event.format, details, event);
    const { holderIds, code } = event;
    if (details.capacity < holderIds.length) {
      const message = `${holderIds.length} players have joined, so the capacity can't be lower`;
      throw new Refusal("conflict", message, "capacity_taken");
    }
    await tx.stores.events.change([id], details);

    announceEvent(tx, id, [viewerId, ...holderIds]);
    const moves = listMoves(event, details).join(" and ");
    const others = holderIds.filter((it) => it !== viewerId);
    if (moves)
      await tellEntrants(
        tx,
        event.sessionId,
        others,
        `New ${moves}`,
        `Event ${code} has changed. Find it on Home.`
      );
    return toPostedEvent(await requireEvent(tx, viewerId, "id", id));
  });
}
