import { cutPage, NEARBY_KM, type EventListQuery, type Page, type PostedEvent } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { readSession } from "../../sessions/application/access.ts";
import { listVenuesWithin } from "../../venues/application/search.ts";
import { toPostedEvent, type EventSelection } from "../domain/eventRecord.ts";
import { viewAs } from "./events.ts";

async function listPage(
  deps: Deps,
  viewerId: string,
  selection: EventSelection,
  { limit, cursor }: EventListQuery
) {
  const found = await deps.stores.events.list(viewAs(deps, viewerId), selection, limit + 1, cursor);
  return cutPage(found.map(toPostedEvent), limit, (last) => last.id);
}

async function findHomePoint(deps: Deps, viewerId: string) {
  const { homeLat: lat, homeLng: lng } = (await deps.stores.profiles.find(viewerId)) ?? {};
  return lat != null && lng != null ? { lat, lng } : undefined;
}

async function listNearby(deps: Deps, viewerId: string, query: EventListQuery) {
  const point = query.near ?? (await findHomePoint(deps, viewerId));
  const venues = point
    ? await listVenuesWithin(deps, point, Math.min(query.near?.km ?? NEARBY_KM, NEARBY_KM))
    : [];
  const distances = new Map(venues.map((venue) => [venue.id, venue.distanceKm]));
  const selection = { venueIds: [...distances.keys()] };
  const items: PostedEvent[] = [];
  let { cursor } = query;
  // Whether an event is full is known only once it is read, so a page may take more than one read to fill.
  do {
    const page = await listPage(deps, viewerId, selection, { ...query, cursor });
    items.push(...page.items.filter((event) => event.status === "open"));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length === 0);
  return {
    items: items.map((event) => ({ ...event, distanceKm: distances.get(event.venueId ?? "") })),
    nextCursor: cursor ?? null
  };
}

export async function listEvents(
  deps: Deps,
  viewerId: string,
  query: EventListQuery
): Promise<Page<PostedEvent>> {
  const { list, sessionId, venueId } = query;
  const listOf = (selection: EventSelection) => listPage(deps, viewerId, selection, query);
  if (sessionId) return listOf({ sessionId: (await readSession(deps, sessionId, viewerId)).id });
  if (venueId) return listOf({ venueIds: [venueId] });
  if (list === "mine") return listOf({ profileId: viewerId });
  if (list === "nearby") return listNearby(deps, viewerId, query);
  return listOf({ venueIds: (await deps.stores.venues.listJoined(viewerId)).map((venue) => venue.id) });
}
