import * as z from "zod";

import { idSchema, instantSchema, skillSchema, typedText } from "../common/index.ts";
import { coarsenDegrees, geoPointSchema } from "../venues/geo.ts";

export const profileSchema = z.object({
  id: idSchema,
  /** Empty until Profile setup is done. */
  displayName: z.string(),
  skill: z.number().nullable(),
  photoUrl: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  createdAt: instantSchema
});
export type Profile = z.infer<typeof profileSchema>;

/** What other people may know of a profile. */
export const personSchema = profileSchema.pick({ id: true, displayName: true, skill: true, photoUrl: true });
export type Person = z.infer<typeof personSchema>;

const displayNameSchema = typedText("Your name", 2, 40);

/** A field that is left out keeps its value; null clears it. */
export const profileChangeSchema = z
  .object({
    displayName: displayNameSchema,
    skill: skillSchema.nullable(),
    homeLat: geoPointSchema.shape.lat.overwrite(coarsenDegrees).nullable(),
    homeLng: geoPointSchema.shape.lng.overwrite(coarsenDegrees).nullable()
  })
  .partial()
  .refine(
    ({ homeLat, homeLng }) => typeof homeLat === typeof homeLng,
    "A home point needs both its latitude and its longitude"
  );
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const peopleQuerySchema = z.object({ q: typedText("The name", 2, 40) });
