import websocket, { type WebSocket } from "@fastify/websocket";
import { Refusal, SOCKET_PATH } from "@pickleball/shared";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Deps } from "../deps.ts";
import type { Gate } from "../http/gate.ts";
import { describeError } from "../http/problems.ts";
import { createConversation } from "./conversation.ts";

const HEARTBEAT_MS = 30_000;
const MAX_MESSAGES_PER_BEAT = 600;
const MAX_MESSAGE_BYTES = 16 * 1024;
// A phone this far behind is cut off, and catches up over REST when it returns.
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const POLICY_VIOLATION = 1008;
const SERVICE_RESTART = 1012;
// Sockets that must catch up wait for the fault to settle, and then come back at about 500 a second.
const RENEW_AFTER_MS = 1000;
const RENEW_SPREAD_MS_EACH = 2;

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal("malformed", "A message must be JSON");
  }
}

function serveSocket(deps: Deps, { throttle, backlog }: Gate, socket: WebSocket, request: FastifyRequest) {
  let renewal: NodeJS.Timeout | undefined;
  const conversation = createConversation(deps, {
    send: (text) => (socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(text)),
    close: (code) => socket.close(code),
    renew() {
      const spreadMs = request.server.websocketServer.clients.size * RENEW_SPREAD_MS_EACH;
      renewal ??= setTimeout(() => socket.close(SERVICE_RESTART), RENEW_AFTER_MS + Math.random() * spreadMs);
    },
    admit: backlog.admit,
    throttle: (limit, key) => throttle(limit, key, request)
  });
  let answered = true;
  let heard = 0;
  let turn = Promise.resolve();

  const heartbeat = setInterval(() => {
    if (!answered || !conversation.hasGreeted()) return socket.terminate();
    [answered, heard] = [false, 0];
    conversation.checkExpiry();
    socket.ping();
  }, HEARTBEAT_MS);

  socket.on("pong", () => (answered = true));
  socket.on("message", (data) => {
    if (++heard > MAX_MESSAGES_PER_BEAT) return socket.close(POLICY_VIOLATION, "Too many messages");
    turn = turn
      .then(() => backlog.track(() => conversation.hear(readJson(data.toString()))))
      .catch((error: unknown) => {
        socket.send(JSON.stringify({ type: "error", ...describeError(error, deps.reportFault)[1] }));
      });
  });
  socket.on("close", () => {
    clearInterval(heartbeat);
    clearTimeout(renewal);
    turn = turn.then(conversation.end);
  });
}

export async function mountSocket(app: FastifyInstance, deps: Deps, gate: Gate) {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate()
  });
  app.get(SOCKET_PATH, { websocket: true, onRequest: async () => gate.backlog.admit() }, (socket, request) =>
    serveSocket(deps, gate, socket, request)
  );
}
