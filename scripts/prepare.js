// npm runs this after every install in a checkout, and before it packs one for `npm pack` or a git URL (where it
// runs no `prepack`). Only packing needs a build, and only then does npm name what it has resolved.
if (process.env.npm_package_resolved) {
  delete process.env.npm_package_resolved;
  await import("./ensure-built.js");
}
