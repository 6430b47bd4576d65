import "./ensure-installed.js";

import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { fromRoot, listFiles, run, unlessFresh } from "./steps.js";

const appInputs = ["app", "src", "assets", "public", "app.config.ts"].map((path) => `apps/mobile/${path}`);

await unlessFresh(
  "apps/mobile/dist/.built",
  [...appInputs, "packages/shared/src", "package-lock.json"],
  async () => {
    console.log("Building the web app…");
    run("npx expo export --platform web", { cwd: fromRoot("apps/mobile") });
    const compressible = listFiles(fromRoot("apps/mobile/dist")).filter((file) =>
      /\.(js|css|json|ttf|wasm)$/.test(file)
    );
    await Promise.all(
      compressible.map(async (file) =>
        writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file), { level: 9 }))
      )
    );
  }
);
