import "./ensure-installed.js";

import { run, unlessFresh } from "./steps.js";

const appInputs = ["app", "src", "assets", "public", "scripts", "app.config.ts", "metro.config.cjs"].map(
  (path) => `apps/mobile/${path}`
);

await unlessFresh(
  "apps/mobile/dist/.built",
  [...appInputs, "packages/shared/src", "package-lock.json"],
  () => {
    console.log("Building the web app…");
    run("npm run -s export:web --workspace @pickleball/mobile");
  }
);
