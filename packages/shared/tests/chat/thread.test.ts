import assert from "node:assert/strict";
import { test } from "node:test";

import { mergeThread } from "../../src/index.ts";

const numbered = (numbers) => numbers.map((seq) => ({ seq }));

function merge(fetched, lastSeq, heard) {
  const { messages, hasGap } = mergeThread(
    [{ items: numbered(fetched), nextCursor: null, lastSeq }],
    numbered(heard)
  );
  return [messages.map(({ seq }) => seq), hasGap];
}

test("a message that is both fetched and heard, or heard twice, shows once and in order", () =>
  assert.deepEqual(merge([2, 1], 2, [2, 4, 3, 3]), [[1, 2, 3, 4], false]));

test("a heard message that a later fetch lacks has been deleted", () =>
  assert.deepEqual(merge([1], 2, [2]), [[1], false]));

test("a skipped number asks for a catch-up", () => assert.deepEqual(merge([1], 1, [3]), [[1, 3], true]));
