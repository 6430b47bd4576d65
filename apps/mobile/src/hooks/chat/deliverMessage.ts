import type { SendMessage } from "@pickleball/shared";

import { NO_CONNECTION } from "@/api/failure";
import { socket } from "@/realtime/socket";

/** Resolves once the server has stored the message. A silent line is dropped by the socket, which rejects it. */
export function deliverMessage(outgoing: Required<SendMessage>) {
  return new Promise<void>((resolve, reject) => {
    if (!socket.send({ type: "send", ...outgoing })) return reject(NO_CONNECTION);
    socket.nudge();
    const stop = socket.listen((event) => {
      const heard: { type: string; id?: string; topic?: string } | null =
        event.kind === "message" ? event.message : null;
      if (heard?.type === "sent" && heard.id === outgoing.id) resolve();
      else if (!heard || (heard.type === "error" && !heard.topic)) reject(heard ?? NO_CONNECTION);
      else return;
      stop();
    });
  });
}
