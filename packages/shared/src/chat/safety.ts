import * as z from "zod";

import { idSchema, typedText } from "../common/index.ts";

export const reportReasonSchema = z.object({ reason: typedText("The reason", 1, 500) });

export const newReportSchema = reportReasonSchema
  .extend({ messageId: idSchema.optional(), profileId: idSchema.optional() })
  .refine(({ messageId, profileId }) => !messageId !== !profileId, "Report either a message or a person");
export type NewReport = z.infer<typeof newReportSchema>;
