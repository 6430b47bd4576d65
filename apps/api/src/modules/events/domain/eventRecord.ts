import { findPlayerLimit, type PostedEvent, type SessionPlayer } from "@pickleball/shared";

export interface Viewing {
  viewerId: string;
  now: string;
}

export type EventSelection = { sessionId: string } | { profileId: string } | { venueIds: string[] };

export interface EventRecord extends Omit<PostedEvent, "status" | "joinedCount"> {
  isClosed: boolean;
  isLive: boolean;
  /** Those who have joined or checked in. */
  holderIds: string[];
  /** The session's players, on a single court only: there they use up places too. */
  courtPlayers: SessionPlayer[] | null;
}

/** Whether there is a place for someone who holds none. */
export function hasRoom({ holderIds, capacity, courtPlayers, format }: EventRecord, profileId = "newcomer") {
  const present = (courtPlayers ?? []).filter((player) => player.presence !== "left");
  const people = new Set([
    profileId,
    ...holderIds,
    ...present.map((player) => player.profileId ?? player.id)
  ]);
  return holderIds.length < capacity && !findPlayerLimit(format, people.size);
}

export function toPostedEvent(record: EventRecord): PostedEvent {
  const { isClosed, isLive, holderIds, courtPlayers: _players, ...event } = record;
  const waiting = hasRoom(record) ? "open" : "full";
  return { ...event, joinedCount: holderIds.length, status: isClosed ? "closed" : isLive ? "live" : waiting };
}
