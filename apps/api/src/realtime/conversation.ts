import {
  personTopic,
  Refusal,
  SOCKET_SIGNED_OUT,
  socketControlSchema,
  type SocketControlReply,
  type SocketMessage
} from "@pickleball/shared";
import * as z from "zod";

import type { Deps } from "../deps.ts";
import { parseInput } from "../http/parseInput.ts";
import type { RateLimit } from "../http/rateLimits.ts";
import { findBearer } from "../modules/accounts/application/tokens.ts";
import { createSubscriptions } from "./subscriptions.ts";

const MAX_TOPICS = 64;
const TRY_AGAIN_LATER = 1013;
const typedSchema = z.object({ type: z.string() });

interface Line {
  send(text: string): void;
  close(code: number): void;
  /** Closes it shortly, so that the phone comes back and catches up. */
  renew(): void;
  /** Refuses an action while the server is overloaded. */
  admit(): void;
  throttle(limit: RateLimit, key: string): Promise<unknown>;
}

/** What one socket may say, and what it is told. */
export function createConversation(deps: Deps, line: Line) {
  let greeted = false;
  let viewer: { profileId: string; token: string; expiresAt: string } | null = null;
  const reply = (message: SocketControlReply | SocketMessage) => line.send(JSON.stringify(message));
  const isOwn = (topic: string) => viewer !== null && topic === personTopic(viewer.profileId);
  const timed = (type: "ready" | "pong") => ({ type, serverTime: deps.now().toISOString() });

  const subscriptions = createSubscriptions(deps, {
    send: line.send,
    async mayStay(topic) {
      if (viewer && isOwn(topic)) return (await findBearer(deps, viewer.token)) !== undefined;
      const [kind = "", id = ""] = topic.split(":");
      const guard = deps.features.find(({ topics }) => topics && Object.hasOwn(topics, kind))?.topics?.[kind];
      return (await guard?.(deps, id, viewer?.profileId ?? null)) ?? false;
    },
    onDropped(topic) {
      if (isOwn(topic)) signOut();
      else reply({ type: "error", code: "not_found", message: "There is nothing to follow here", topic });
    },
    onUnsure: () => line.close(TRY_AGAIN_LATER),
    onMissed: line.renew
  });

  function signOut() {
    subscriptions.clear();
    viewer = null;
    line.close(SOCKET_SIGNED_OUT);
  }

  async function greet(token: string | null | undefined) {
    if (greeted) throw new Refusal("conflict", "This socket has already said hello");
    greeted = true;
    if (token) {
      const bearer = await findBearer(deps, token).catch((error: unknown) => {
        line.close(TRY_AGAIN_LATER);
        throw error;
      });
      if (!bearer) return signOut();
      viewer = { ...bearer, token };
      if (!(await subscriptions.add(personTopic(bearer.profileId)))) return;
    }
    reply(timed("ready"));
  }

  async function control(message: z.infer<typeof socketControlSchema>) {
    if (message.type === "hello") return greet(message.token);
    if (!greeted) throw new Refusal("signed_out", "Say hello first");
    if (message.type === "ping") return reply(timed("pong"));
    const { topic } = message;
    if (message.type === "unsubscribe") {
      if (!isOwn(topic)) subscriptions.remove(topic);
      return reply({ type: "unsubscribed", topic });
    }
    if (subscriptions.count() >= MAX_TOPICS)
      throw new Refusal("too_many", `A socket follows at most ${MAX_TOPICS} topics`);
    if (await subscriptions.add(topic)) reply({ type: "subscribed", topic });
  }

  return {
    async hear(message: unknown) {
      const { type } = parseInput(typedSchema, message);
      const action = deps.features.flatMap((f) => f.socketActions ?? []).find((each) => each.type === type);
      if (!action) return control(parseInput(socketControlSchema, message));
      if (!viewer) throw new Refusal("signed_out", "Sign in first");
      const { profileId } = viewer;
      line.admit();
      if (action.limit) await line.throttle(action.limit, profileId);
      const answer = await action.handle(deps, profileId, parseInput(action.schema, message));
      if (answer) reply(answer);
    },
    hasGreeted: () => greeted,
    checkExpiry() {
      if (viewer && viewer.expiresAt <= deps.now().toISOString())
        subscriptions.recheck(personTopic(viewer.profileId));
    },
    end: subscriptions.clear
  };
}
