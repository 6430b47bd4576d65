import * as z from "zod";

import { personSchema } from "../accounts/profile.ts";
import { idSchema, typedText } from "../common/index.ts";

export const MOST_GROUP_MEMBERS = 200;
export const GROUP_SIZE_RULE = `A group can have at most ${MOST_GROUP_MEMBERS} members`;

const memberIds = z.array(idSchema).max(MOST_GROUP_MEMBERS, GROUP_SIZE_RULE);

export const groupNameSchema = z.object({ name: typedText("The group's name", 1, 60) });
export const groupMembersSchema = z.object({ memberIds });
export const newGroupSchema = groupNameSchema.extend({
  id: idSchema.optional(),
  memberIds: memberIds.default([])
});
export type NewGroup = z.infer<typeof newGroupSchema>;

export const groupSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  name: z.string(),
  ownerId: idSchema,
  /** Longest-standing first, as are `members`. */
  memberIds: z.array(idSchema),
  members: z.array(personSchema)
});
export type Group = z.infer<typeof groupSchema>;
