import assert from "node:assert/strict";
import { test } from "node:test";
import { ESLint } from "eslint";

import { shippedPath } from "../../src/paths.ts";

const eslint = new ESLint({ cwd: shippedPath("") });
const layer = (name) => `apps/api/src/modules/accounts/${name}`;

const cases = [
  ["packages/shared/src/common", 'import "react";', true],
  [layer("domain"), 'import "fastify";', true],
  [layer("domain"), 'import "../application/tokens.ts";', true],
  [layer("application"), 'import "drizzle-orm/pg-core";', true],
  [layer("application"), 'import "../infrastructure/tables.ts";', true],
  [layer("http"), 'import "drizzle-orm";', true],
  [layer("http"), 'import "../infrastructure/tables.ts";', true],
  [layer("http"), "export const read = (deps: { stores: object }) => deps.stores;", true],
  [layer("http"), 'import "../application/tokens.ts";', false],
  [layer("infrastructure"), 'import "drizzle-orm";', false]
];

for (const [folder, code, refused] of cases)
  test(`${folder} ${refused ? "may not" : "may"} hold: ${code}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath: shippedPath(`${folder}/probe.ts`) });
    const breaches = messages.filter(({ ruleId }) => /^boundaries|no-restricted-syntax/.test(ruleId));
    assert.equal(breaches.length > 0, refused);
  });
