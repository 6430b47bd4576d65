import * as z from "zod";

import { idSchema } from "../common/index.ts";

export const accountDeletionSchema = z.object({
  /** The chosen successor's id, by the duty's id. */
  successors: z.record(idSchema, idSchema).default({})
});

/** Tells the person's other phones to wipe themselves, just before their sockets close. */
export const ACCOUNT_DELETED = "account_deleted";

/** How a phone that was away learns of a deletion, since the server keeps nothing of it. */
export const accountStandingSchema = z.object({ exists: z.boolean() });
export type AccountStanding = z.infer<typeof accountStandingSchema>;
