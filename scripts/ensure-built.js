import "./ensure-installed.js";

import { run, unlessFresh } from "./steps.js";

const appInputs = [
  "app",
  "config",
  "src",
  "assets",
  "public",
  "scripts",
  "app.config.ts",
  "metro.config.cjs"
].map((path) => `apps/mobile/${path}`);

await unlessFresh(
  "apps/mobile/dist/.built",
  [...appInputs, "packages/shared/src", "package-lock.json"],
  () => {
    console.error("Building the web app…");
    run("npm run -s export:web --workspace @pickleball/mobile");
  }
);

await unlessFresh(
  "apps/api/dist/.built",
  ["apps/api/src", "packages/shared/src", "scripts/bundle-server.js", "package.json", "package-lock.json"],
  async () => (await import("./bundle-server.js")).bundleServer()
);
