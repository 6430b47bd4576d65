import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";

import { fromRoot } from "./steps.js";

const readManifest = (folder) => JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));

function describeLicences(bundledFiles) {
  const folders = new Set(
    bundledFiles.flatMap((file) => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [])
  );
  const notices = [...folders]
    .sort()
    .map(fromRoot)
    .map((folder) => {
      const { name, version, license } = readManifest(folder);
      const files = readdirSync(folder).filter((file) => /^(licen[sc]e|notice)/i.test(file));
      return [
        `${name} ${version} (${license})`,
        ...files.map((file) => readFileSync(join(folder, file), "utf8"))
      ];
    });
  return notices.map((notice) => notice.join("\n\n")).join(`\n\n${"-".repeat(80)}\n\n`);
}

/** The folder is as deep as `src`, so that `shippedPath` finds the same files from both. */
export async function bundleServer() {
  const outdir = fromRoot("apps/api/dist");
  rmSync(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: fromRoot(""),
    entryPoints: ["apps/api/src/main.ts"],
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    // The package's own dependencies are those with native code or WebAssembly. The rest are bundled.
    external: Object.keys(readManifest(fromRoot("")).dependencies),
    banner: { js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);' },
    metafile: true,
    logLevel: "warning"
  });
  writeFileSync(join(outdir, "LICENCES.txt"), describeLicences(Object.keys(metafile.inputs)));
}
