import { constants, gzip } from "node:zlib";
import type { onSendHookHandler } from "fastify";

// Scores stay below it. A session of 200 players is half a megabyte, on a court's weak signal.
const LEAST_CHARACTERS = 8 * 1024;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0\.?0*\s*(,|$))/i;

/** Compresses a long JSON answer, off the main thread. */
export const compressAnswer: onSendHookHandler = (request, reply, payload, done) => {
  if (typeof payload !== "string" || payload.length < LEAST_CHARACTERS) return done(null, payload);
  reply.header("vary", "accept-encoding");
  if (!TAKES_GZIP.test(request.headers["accept-encoding"] ?? "")) return done(null, payload);
  gzip(payload, { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 }, (error, zipped) => {
    if (error) return done(error);
    reply.header("content-encoding", "gzip");
    done(null, zipped);
  });
};
