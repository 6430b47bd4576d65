// The server on the local network, restarting on changes, and Metro for a development build on a phone.
import "./ensure-installed.js";

import { spawn } from "node:child_process";

import { fromRoot, run } from "./steps.js";

const server = spawn(process.execPath, ["--watch", "--import", "tsx", "apps/api/src/main.ts"], {
  cwd: fromRoot(""),
  env: { ...process.env, HOST: "0.0.0.0", DEV_MODE: "1" },
  stdio: ["ignore", "inherit", "inherit"]
});
process.on("exit", () => server.kill());
run("npx expo start --dev-client", { cwd: fromRoot("apps/mobile"), stdio: "inherit" });
