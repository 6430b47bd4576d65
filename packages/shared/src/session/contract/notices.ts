import * as z from "zod";

import { idSchema, instantSchema } from "../../common/index.ts";

/** Its stored text names nobody, so that a deleted account leaves no trace in other people's notices. */
export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(["next_court", "score_conflict", "round_conflict", "handover", "event_change"]),
  sessionId: idSchema.nullable(),
  /** The event that an `event_change` is about. */
  eventCode: z.string().optional(),
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema
});
export type Notice = z.infer<typeof noticeSchema>;
export type NewNotice = Omit<Notice, "id" | "eventCode" | "createdAt"> & { profileId: string };

/** Sent on the person's own topic. */
export interface NoticeMessage {
  type: "notice";
  notice: Notice;
}

/** The body of POST /notices/seen. GET /notices lists those not yet seen, oldest first. */
export const seenNoticesSchema = z.object({ ids: z.array(idSchema).max(100) });
