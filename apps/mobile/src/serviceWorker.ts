// Keeps the web app's own files on the phone, so that it opens with no signal. It stores no answer of the API.
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from "workbox-precaching";
import { registerRoute } from "workbox-routing";

// Both are filled in by scripts/exportWeb.mjs.
declare const SHELL_FILES: PrecacheEntry[];
declare const PAGE_ROOTS: string[];
declare const self: Window & { skipWaiting(): Promise<void>; clients: { claim(): Promise<void> } };

precacheAndRoute(SHELL_FILES);

// Other addresses, such as /health, stay the server's.
const isPage = (path: string) => path === "/" || PAGE_ROOTS.includes(path.split("/")[1] ?? "");
registerRoute(
  ({ request, url }) => request.mode === "navigate" && isPage(url.pathname),
  createHandlerBoundToURL("/index.html")
);

self.addEventListener("activate", () => void self.clients.claim());
// A new release waits, whole, until a page asks for it.
self.addEventListener("message", ({ data }) => data?.type === "SKIP_WAITING" && void self.skipWaiting());
