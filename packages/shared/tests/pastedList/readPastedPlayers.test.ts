import assert from "node:assert/strict";
import { test } from "node:test";

import { MAX_PASTED_LENGTH, readPastedPlayers } from "../../src/index.ts";

const read = (text) =>
  readPastedPlayers(text).players.map(({ name, skill }) => (skill ? `${name}=${skill}` : name));

const SAME_LIST = {
  lines: "Ann Lee 3.5\nBo\nZoë O'Neil 4",
  "Windows line ends and blank lines": "\ufeffAnn Lee 3.5\r\n\r\n  Bo \r\nZoe\u0308\u00a0O'Neil 4.0\r\n",
  commas: "Ann Lee 3.5, Bo, Zoë O'Neil 4,",
  "a sentence": "Ann Lee (3.5), Bo, and Zoë O'Neil (4)",
  numbering: "Tuesday:\n1. Ann Lee - 3.5\n2) Bo ✅\n3.Zoë O'Neil: 4.0+\n4.",
  "a title over numbers": "Who's in?\nRiverside Park\n1. Ann Lee 3.5\n2. Bo\n3. Zoë O'Neil 4",
  "a title over bullets": "Riverside Park\n- Ann Lee 3.5\n- Bo\n- Zoë O'Neil 4",
  "a title about the occasion": "Open play\nTuesday, Jan 5, 7:30pm\nAnn Lee 3.5\nBo\nZoë O'Neil 4",
  "skills in exponent form": "Ann Lee\t3.50E+00\nBo\t\nZoë O'Neil\t4,0e0",
  "numbering on one line": "1. Ann Lee 3.5 2. Bo 3. Zoë O'Neil 4.0",
  "full-width digits": "Ann Lee ３．５，Bo，Zoë O'Neil ４",
  bullets: "• Ann Lee 3,5\n- Bo\n* Zoë O'Neil 4,0",
  "spreadsheet cells": "1\tAnn Lee\t3.5\n2\tBo\t\n3\tZoë O'Neil\t4",
  "semicolons and decimal commas": "Ann Lee;3,5\nBo;\nZoë O'Neil;4",
  "a header and other columns":
    'Club night\n#,Skill,Name,Paid\n1,3.5,Ann Lee,yes\n2,,"Bo",no\n3,4,Zoë O\'Neil,yes',
  "first and last names": "First name\tLast name\tDUPR\nAnn\tLee\t3.61\nBo\t\t\nZoë\tO'Neil\t3.9"
};

for (const [form, text] of Object.entries(SAME_LIST)) {
  test(`a list with ${form} gives the same players`, () => {
    assert.deepEqual(read(text), ["Ann Lee=3.5", "Bo", "Zoë O'Neil=4"]);
  });
}

test("numbers that tell people apart stay in their names", () => {
  assert.deepEqual(read("Guest 1, Guest 2, Sam, Sam 2"), ["Guest 1", "Guest 2", "Sam", "Sam 2"]);
});

test("two people with one name stay two people", () => {
  assert.deepEqual(read("Sam\nSam"), ["Sam", "Sam"]);
});

test("a word in the skill column is not a player", () => {
  assert.deepEqual(read("Name,Level\nAnn,beginner\nBo,4"), ["Ann", "Bo=4"]);
});

test("a title that is left out is named, and a line that could be one is asked about", () => {
  assert.match(readPastedPlayers("Friday doubles\nAnn\nBo").notes[0], /^Line 1: left out "Friday doubles"/);
  assert.match(
    readPastedPlayers("Riverside Park\n\nAnn\nBo").notes[0],
    /"Riverside Park" was read as a player/
  );
});

test("a lone cell over a table is asked about", () => {
  assert.match(readPastedPlayers("Riverside\nAnn,3.5\nBo,4").notes[0], /"Riverside" was read as a player/);
});

test("a player is not taken for a title", () => {
  assert.deepEqual(read("Ann\n2. Bo\n3. Cy"), ["Ann", "Bo", "Cy"]);
  assert.deepEqual(read("Ann\nSunday Okoro\nBo"), ["Ann", "Sunday Okoro", "Bo"]);
  assert.deepEqual(read("1. Sunday Okoro\n2. Bo"), ["Sunday Okoro", "Bo"]);
  assert.deepEqual(read("Sunday Okoro"), ["Sunday Okoro"]);
});

test("a quoted name keeps its comma", () => {
  assert.deepEqual(read('"Lee, Ann",3.5'), ["Lee, Ann=3.5"]);
});

test("whatever is left out or changed is named with its line", () => {
  const { players, notes } = readPastedPlayers(`Ann 7.5\nBo 3.7\n${"x".repeat(41)}\ncy@example.com`);
  assert.deepEqual(players, [
    { name: "Ann", skill: null },
    { name: "Bo", skill: 3.5 }
  ]);
  assert.deepEqual(
    notes.map((note) => note.slice(0, 6)),
    ["Line 1", "Line 2", "Line 3", "Line 4"]
  );
});

test("columns of words with no header are pointed out", () => {
  assert.match(readPastedPlayers("Ann\tLee\nBo\tChan").notes[0], /Each column was read as another player/);
});

test("a paste that is far too long is refused", () => {
  const { players, notes } = readPastedPlayers("a\n".repeat(MAX_PASTED_LENGTH));
  assert.deepEqual(players, []);
  assert.match(notes[0], /too long/);
});

test("a typed name keeps its whole number, and only a decimal is a skill", () => {
  const readTyped = (text) => readPastedPlayers(text, { isTyped: true }).players;
  for (let n = 1; n <= 9; n++) assert.deepEqual(readTyped(`Sam ${n}`), [{ name: `Sam ${n}`, skill: null }]);
  assert.deepEqual(readTyped("Ann 4.0"), [{ name: "Ann", skill: 4 }]);
});
