import type { SocketMessage } from "@pickleball/shared";
import { useEffect, useEffectEvent } from "react";

import { socket } from "./socket";

export function useSocketMessages(onMessage: (message: SocketMessage) => void) {
  const hear = useEffectEvent(onMessage);
  useEffect(() => socket.listen((event) => event.kind === "message" && hear(event.message)), []);
}

/** Follows a topic while mounted. `catchUp` runs whenever following starts, resumes or is refused. */
export function useTopic(topic: string | null, catchUp: () => unknown) {
  useSocketMessages((message) => {
    const isAnswer = message.type === "subscribed" || message.type === "error";
    if (isAnswer && "topic" in message && message.topic === topic) catchUp();
  });
  useEffect(() => (topic ? socket.follow(topic) : undefined), [topic]);
}
