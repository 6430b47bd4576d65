import { EVENTS_TAG } from "@pickleball/shared";

/** Each tag that an endpoint or the server uses. A development build shows an error for any other. */
export const CACHE_TAGS: string[] = [
  EVENTS_TAG,
  "Blocks",
  "Chats",
  "Groups",
  "League",
  "Leagues",
  "MyVenues",
  "Passkeys",
  "Plans",
  "Sessions",
  "SpectatorLink",
  "Thread",
  "Tournaments",
  "Venues"
];
