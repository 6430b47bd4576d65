import * as z from "zod";

import { idSchema } from "../common/index.ts";

/** Something that a person runs, which needs a successor if they delete their account. */
export const dutySchema = z.object({
  id: idSchema,
  kind: z.enum(["session", "league", "tournament", "group"]),
  title: z.string(),
  /** Longest-standing first: the first takes over unless another is chosen. */
  candidates: z.array(z.object({ id: idSchema, displayName: z.string() })),
  /** What happens when there is nobody, such as "The session finishes". */
  withoutSuccessor: z.string()
});
export type Duty = z.infer<typeof dutySchema>;
