import * as z from "zod";

export const SOCKET_PATH = "/socket";
/** The close code for a token that is refused, expired or revoked. */
export const SOCKET_SIGNED_OUT = 4401;

/** Anything that travels on the socket. Each feature declares its own shapes. */
export interface SocketMessage {
  type: string;
}

const topicSchema = z.string().regex(/^[a-z]+:[\w-]{1,80}$/, "A topic is written kind:id");

export const socketControlSchema = z.discriminatedUnion("type", [
  // Without a token the socket is a spectator's, and may join only public topics.
  z.object({ type: z.literal("hello"), token: z.string().max(200).nullish() }),
  z.object({ type: z.literal("subscribe"), topic: topicSchema }),
  z.object({ type: z.literal("unsubscribe"), topic: topicSchema }),
  z.object({ type: z.literal("ping") })
]);

export type SocketControlReply =
  | { type: "ready" | "pong"; serverTime: string }
  | { type: "subscribed" | "unsubscribed"; topic: string }
  | { type: "error"; code: string; message: string; topic?: string };

/** Tells a phone that its cached lists with these tags are stale. */
export interface ChangedMessage {
  type: "changed";
  tags: string[];
}

/** Every signed-in socket is on its own person's topic from the start. */
export const personTopic = (profileId: string) => `person:${profileId}`;
