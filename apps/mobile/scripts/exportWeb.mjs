// Builds the web app into dist: Expo's export, lighter fonts, the service worker, and compressed copies.
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { build } from "esbuild";
import subsetFont from "subset-font";

const APP = join(import.meta.dirname, "..");
const inDist = (file) => join(APP, "dist", file);
const listFiles = (folder) =>
  readdirSync(join(APP, folder), { recursive: true })
    .filter((file) => statSync(join(APP, folder, file)).isFile())
    .map((file) => file.replaceAll(sep, "/"))
    .sort();

const EVERY_CHARACTER = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).join("");
const SHELL = /^(index\.html|manifest\.json|favicon\.ico|_expo\/.*\.js|.*\.ttf)$/;
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Drops hinting and stylistic alternates, and no character. */
async function lightenFont(file) {
  const keepFeatures = ["ccmp", "kern", "liga", "mark", "mkmk", "tnum"];
  const options = { targetFormat: "sfnt", noHinting: true, keepFeatures };
  writeFileSync(inDist(file), await subsetFont(readFileSync(inDist(file)), EVERY_CHARACTER, options));
}

/** The app waits for its fonts, which would otherwise be asked for only once the script has run. */
function preloadFonts(fonts) {
  const links = fonts.map((file) => `<link rel="preload" as="font" crossorigin href="/${file}" />`);
  const page = readFileSync(inDist("index.html"), "utf8");
  writeFileSync(inDist("index.html"), page.replace("</head>", `${links.join("")}</head>`));
}

function buildServiceWorker(files) {
  const hashOf = (file) =>
    createHash("sha256")
      .update(readFileSync(inDist(file)))
      .digest("hex");
  // With no revision, Workbox takes the copy that the page has just loaded.
  const shell = files.map((file) => ({
    url: `/${file}`,
    revision: HASHED_NAME.test(file) ? null : hashOf(file)
  }));
  const pageRoots = listFiles("app").map((file) => file.replace(/\(\w+\)\//g, "").split(/[/.]/)[0]);
  return build({
    entryPoints: [join(APP, "src/serviceWorker.ts")],
    outfile: inDist("service-worker.js"),
    bundle: true,
    minify: true,
    define: { SHELL_FILES: JSON.stringify(shell), PAGE_ROOTS: JSON.stringify([...new Set(pageRoots)]) }
  });
}

async function compress(file) {
  const bytes = readFileSync(inDist(file));
  const [gzipped, brotli] = await Promise.all([
    promisify(gzip)(bytes, { level: 9 }),
    promisify(brotliCompress)(bytes)
  ]);
  writeFileSync(inDist(`${file}.gz`), gzipped);
  writeFileSync(inDist(`${file}.br`), brotli);
}

const listBuilt = (pattern) => listFiles("dist").filter((file) => pattern.test(file));

execSync(["npx expo export --platform web", ...process.argv.slice(2)].join(" "), {
  cwd: APP,
  stdio: "inherit"
});
for (const font of listBuilt(/\.ttf$/)) await lightenFont(font);
preloadFonts(listBuilt(/\.ttf$/));
// Joining an event needs a signal anyway.
const isQrReader = (file) =>
  /(?<!entry)-\w{32}\.js$/.test(file) && readFileSync(inDist(file)).includes("zxing");
await buildServiceWorker(listBuilt(SHELL).filter((file) => !isQrReader(file)));
await Promise.all(listBuilt(/\.(js|css|json|ico|ttf|wasm)$/).map(compress));
