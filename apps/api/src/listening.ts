import type { FastifyInstance } from "fastify";

import { SetupError, type Settings } from "./settings.ts";

const GOING_AWAY = 1001;
const SOCKET_GRACE_MS = 1000;
const REQUEST_GRACE_MS = 10_000;

export function listen(app: FastifyInstance, { HOST, PORT }: Settings) {
  return app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === "EADDRINUSE")
      throw new SetupError(`PORT ${PORT} is in use. Stop what is listening there, or choose another PORT.`);
    if (error.code === "EACCES")
      throw new SetupError(`This user may not listen on PORT ${PORT}. Choose one above 1023.`);
    if (error.syscall)
      throw new SetupError(`HOST must be an address of this machine, which ${HOST} is not (${error.code}).`);
    throw error;
  });
}

/** Lets requests in flight finish and sends phones off to reconnect. What lingers is cut off. */
export async function stopListening(app: FastifyInstance) {
  const sockets = app.websocketServer?.clients ?? [];
  for (const socket of sockets) socket.close(GOING_AWAY);
  const startedAt = performance.now();
  const sweeping = setInterval(() => {
    const waitedMs = performance.now() - startedAt;
    app.server.closeIdleConnections();
    if (waitedMs > SOCKET_GRACE_MS) for (const socket of sockets) socket.terminate();
    if (waitedMs > REQUEST_GRACE_MS) app.server.closeAllConnections();
  }, 20);
  await app.close().finally(() => clearInterval(sweeping));
}
