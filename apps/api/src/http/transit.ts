import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

import { SetupError, type Settings } from "../settings.ts";

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;

function refuseUnsafeExposure({
  HOST,
  DEV_MODE,
  TLS_CERT_FILE,
  TRUST_PROXY,
  SMTP_URL,
  PUBLIC_URL
}: Settings) {
  if (DEV_MODE || LOOPBACK.test(HOST)) return;
  const fixes = [
    !TLS_CERT_FILE &&
      !TRUST_PROXY &&
      "Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the address of the proxy that speaks HTTPS.",
    !SMTP_URL && "Set SMTP_URL, so that sign-in codes are emailed instead of printed.",
    PUBLIC_URL?.startsWith("http:") && "Make PUBLIC_URL start with https://."
  ].filter(Boolean);
  if (fixes.length > 0)
    throw new SetupError(
      [`With HOST=${HOST} other machines can reach this server. Before it starts:`, ...fixes].join("\n  ")
    );
}

function readCertificate({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings) {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return null;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) throw new SetupError("Set both TLS_CERT_FILE and TLS_KEY_FILE.");
  try {
    const certificate = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new SetupError(`TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key. ${error}`);
  }
}

/** Fastify's options for TLS and proxies. Refuses settings that would let people's data travel in the clear. */
export function planTransit(settings: Settings) {
  refuseUnsafeExposure(settings);
  return { https: readCertificate(settings), trustProxy: settings.TRUST_PROXY ?? false };
}

export async function mountSecurityHeaders(app: FastifyInstance, { TLS_CERT_FILE, TRUST_PROXY }: Settings) {
  const own = "'self'";
  await app.register(helmet, {
    strictTransportSecurity: Boolean(TLS_CERT_FILE || TRUST_PROXY) && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [own, "data:", "blob:"],
        // The QR reader is WebAssembly, and React Native for Web writes its styles inline.
        scriptSrc: [own, "'wasm-unsafe-eval'"],
        styleSrc: [own, "'unsafe-inline'"],
        frameSrc: [own],
        objectSrc: ["'none'"],
        baseUri: [own],
        formAction: [own],
        frameAncestors: ["'none'"]
      }
    }
  });
}
