import { Refusal, REFUSAL_STATUS, type RefusalKind } from "@pickleball/shared";

import { callAsViewer, type StoreAccess } from "@/api/api";
import { socket } from "@/realtime/socket";

import type { ServerLink } from "./serverLink";

const KINDS = Object.keys(REFUSAL_STATUS) as RefusalKind[];

export function createServerLink(store: StoreAccess): ServerLink {
  return {
    async call<Reply>(method: "GET" | "POST", path: string, body?: unknown) {
      const answer = await callAsViewer<Reply>(store, { method, path, body });
      if (!answer.error) return answer.data;
      const { status, message, code } = answer.error;
      const kind = KINDS.find((each) => REFUSAL_STATUS[each] === status);
      throw kind ? new Refusal(kind, message, code) : new Error(message);
    },
    subscribe: socket.follow,
    onMessage: (listener) => socket.listen((event) => event.kind === "message" && listener(event.message))
  };
}
