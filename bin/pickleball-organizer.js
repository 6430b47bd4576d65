#!/usr/bin/env node
import { existsSync } from "node:fs";

const has = (path) => existsSync(new URL(path, import.meta.url));

// A checkout builds what is stale. An installed package has only what was built.
if (has("../scripts/ensure-built.js")) await import("../scripts/ensure-built.js");
if (!has("../apps/api/dist/main.js")) {
  console.error("This copy was never built. From a git URL, install it without --ignore-scripts.");
  process.exit(1);
}
await import("../apps/api/dist/main.js");
