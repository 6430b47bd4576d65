import * as z from "zod";

import { idSchema, typedText } from "../common/index.ts";
import { geoPointSchema } from "./geo.ts";

export const VENUE_CREDIT = "© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0)";

/** Two entries this close with one name are one venue, and a player who adds one this close is warned. */
export const SAME_VENUE_KM = 0.5;
export const MOST_VENUE_COURTS = 200;

export const venueSchema = z.object({
  id: idSchema,
  name: z.string(),
  ...geoPointSchema.shape,
  city: z.string(),
  region: z.string(),
  /** Dedicated courts. Null when nobody has counted them. */
  courtCount: z.int().nullable(),
  /** Tennis courts that are also lined for pickleball. */
  sharedCourtCount: z.int(),
  // False means "not known to be", not "no".
  indoor: z.boolean(),
  lit: z.boolean(),
  membersOnly: z.boolean(),
  /** Shown only to the player who added it. */
  addedBy: idSchema.nullable(),
  distanceKm: z.number().optional()
});
export type Venue = z.infer<typeof venueSchema>;

export const venueDetailSchema = venueSchema.extend({
  bearing: z.number().optional(),
  memberCount: z.int(),
  joined: z.boolean()
});
export type VenueDetail = z.infer<typeof venueDetailSchema>;

const COURT_RULE = `Give a whole number of courts up to ${MOST_VENUE_COURTS}, or leave it empty`;
const courtCountSchema = z.int(COURT_RULE).min(0, COURT_RULE).max(MOST_VENUE_COURTS, COURT_RULE);

/** What a player gives to add or edit a venue. The town and state come from the position unless given. */
export const venueDraftSchema = z.object({
  name: typedText("The name", 2, 100),
  ...geoPointSchema.shape,
  city: typedText("The town", 0, 60).optional(),
  region: typedText("The state", 0, 30).optional(),
  courtCount: courtCountSchema.nullable().default(null),
  sharedCourtCount: courtCountSchema.default(0),
  indoor: z.boolean().default(false),
  lit: z.boolean().default(false),
  membersOnly: z.boolean().default(false)
});
export type VenueDraft = z.infer<typeof venueDraftSchema>;

const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? "" : "s"}`;

export function describeVenueCourts(venue: Pick<Venue, "courtCount" | "sharedCourtCount">): string {
  const { courtCount, sharedCourtCount } = venue;
  if (!courtCount) {
    return sharedCourtCount ? countOf(sharedCourtCount, "lined tennis court") : "Court count unknown";
  }
  return countOf(courtCount, "court") + (sharedCourtCount ? ` + ${sharedCourtCount} shared` : "");
}

export function describeVenueTown({ city, region }: Pick<Venue, "city" | "region">): string {
  return [city, region].filter(Boolean).join(", ");
}
