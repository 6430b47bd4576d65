import * as z from "zod";

import { personSchema } from "../accounts/profile.ts";
import { idSchema, instantSchema, pageOf, typedText } from "../common/index.ts";

/** Counting stops here, and the app shows "99+". */
export const MOST_UNREAD = 100;

export const messageBodySchema = typedText("A message", 1, 2000);

/** A second send with the same `id` stores nothing new. */
export const newMessageSchema = z.object({ id: idSchema.optional(), body: messageBodySchema });
export const sendMessageSchema = newMessageSchema.extend({ conversationId: idSchema });
export type SendMessage = z.infer<typeof sendMessageSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Counts up from 1 within a conversation, in the order of saving. */
  seq: z.number(),
  senderId: idSchema,
  senderName: z.string(),
  body: z.string(),
  sentAt: instantSchema
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Every member hears `message`. The socket that sent it hears `sent` too, also for a repeat. */
export type ChatSocketMessage = ChatMessage & { type: "message" | "sent" };

/** Newest first. `lastSeq` is how far the conversation had got when the page was read. */
export const threadPageSchema = pageOf(chatMessageSchema).extend({ lastSeq: z.number() });
export type ThreadPage = z.infer<typeof threadPageSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  /** A group and its conversation share an id. Null for a direct chat. */
  groupId: idSchema.nullable(),
  title: z.string(),
  memberIds: z.array(idSchema),
  /** The other person of a direct chat, while they have an account. */
  partner: personSchema.nullable(),
  lastMessage: chatMessageSchema.pick({ senderId: true, senderName: true, body: true }).nullable(),
  activeAt: instantSchema,
  unread: z.number()
});
export type Conversation = z.infer<typeof conversationSchema>;

export const otherPersonSchema = z.object({ profileId: idSchema });
export const readMarkSchema = z.object({ seq: z.int32().min(0) });
