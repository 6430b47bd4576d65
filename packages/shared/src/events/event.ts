import * as z from "zod";

import { idSchema, instantSchema, pageQuery, typedText } from "../common/index.ts";
import { MAX_SESSION_PLAYERS, sessionSettingsSchema } from "../session/index.ts";
import { nearSchema, venueSchema } from "../venues/index.ts";

const CAPACITY_RULE = `Capacity is a whole number from 1 to ${MAX_SESSION_PLAYERS}`;

const eventFields = {
  title: typedText("The title", 1, 80),
  venueId: idSchema.nullable().default(null),
  startsAt: instantSchema,
  capacity: z.int(CAPACITY_RULE).min(1, CAPACITY_RULE).max(MAX_SESSION_PLAYERS, CAPACITY_RULE),
  visibility: z.enum(["public", "code"]).default("code")
};

/** What a host can change after posting. */
export const eventDetailsSchema = z
  .object(eventFields)
  .refine((draft) => draft.visibility === "code" || draft.venueId !== null, {
    error: "A public event needs a venue",
    path: ["venueId"]
  });
export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const eventDraftSchema = eventDetailsSchema.safeExtend({ sessionId: idSchema });
export type EventDraft = z.infer<typeof eventDraftSchema>;

export const entryStateSchema = z.enum(["joined", "checked_in", "left", "no_show"]);
export type EntryState = z.infer<typeof entryStateSchema>;

export const postedEventSchema = z.object({
  ...eventFields,
  id: idSchema,
  sessionId: idSchema,
  code: z.string(),
  status: z.enum(["open", "full", "live", "closed"]),
  format: sessionSettingsSchema.shape.format,
  venue: venueSchema.pick({ id: true, name: true, city: true, region: true }).nullable(),
  /** Those who hold a place, checked in or not. */
  joinedCount: z.int(),
  isHost: z.boolean(),
  myState: entryStateSchema.nullable(),
  distanceKm: z.number().optional()
});
export type PostedEvent = z.infer<typeof postedEventSchema>;

export const eventEntrySchema = z.object({
  eventId: idSchema,
  profileId: idSchema,
  displayName: z.string(),
  state: entryStateSchema,
  checkedInAt: instantSchema.nullable()
});
export type EventEntry = z.infer<typeof eventEntrySchema>;

export const eventListQuery = pageQuery.extend({
  cursor: idSchema.optional(),
  /** A `venueId` or a `sessionId` is a list of its own. */
  list: z.enum(["nearby", "mine", "myVenues"]).default("nearby"),
  /** The default is the profile's home point. */
  near: nearSchema.optional(),
  venueId: idSchema.optional(),
  sessionId: idSchema.optional()
});
export type EventListQuery = z.infer<typeof eventListQuery>;

export const EVENTS_TAG = "Events";
export const eventTopic = (eventId: string) => `event:${eventId}`;
