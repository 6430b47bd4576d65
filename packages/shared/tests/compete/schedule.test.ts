import assert from "node:assert/strict";
import { test } from "node:test";

import { scheduleTournament, tournamentPlanSchema } from "../../src/index.ts";

function preview(kind, count, courts) {
  const teams = Array.from({ length: count }, (_, index) => ({ id: `${index + 1}`, name: "Team" }));
  const plan = { kind, teams, courts, startsAt: "2027-03-06T09:00:00Z", slotMin: 20 };
  return scheduleTournament(tournamentPlanSchema.parse(plan));
}
const pairs = ({ items }) => items.map((it) => `${it.teamA ?? "?"}v${it.teamB ?? "?"}`);

test("six teams give byes to seeds 1 and 2, in opposite halves", () => {
  const schedule = preview("single_elim", 6, 2);
  assert.deepEqual(schedule.byes, ["1", "2"]);
  assert.deepEqual(pairs(schedule), ["4v5", "3v6", "1v?", "2v?", "?v?"]);
});

test("eight teams are seeded 1–8, 4–5, 2–7, 3–6", () => {
  assert.deepEqual(pairs(preview("single_elim", 8, 4)).slice(0, 4), ["1v8", "4v5", "2v7", "3v6"]);
});

test("thirteen teams give three byes and twelve games", () => {
  const { byes, items } = preview("single_elim", 13, 4);
  assert.deepEqual([byes, items.length], [["1", "2", "3"], 12]);
});

test("on one court the semi-finals follow each other, and then the final", () => {
  const { items, endsAt } = preview("single_elim", 4, 1);
  const times = [...items.map((it) => it.startsAt), endsAt].map((time) => time.slice(11, 16));
  assert.deepEqual(times, ["09:00", "09:20", "09:40", "10:00"]);
});

test("a round robin takes the fewest slots that its teams and courts allow", () => {
  assert.deepEqual(
    preview("round_robin", 4, 3).items.map((it) => it.slot),
    [1, 1, 2, 2, 3, 3]
  );
  const { items } = preview("round_robin", 13, 4);
  assert.deepEqual([items.length, items.at(-1).slot], [78, 20]);
});

test("three teams are refused, with the reason", () => {
  assert.throws(() => preview("round_robin", 3, 2), /at least 4 teams/);
});

for (const kind of ["round_robin", "single_elim"]) {
  test(`${kind}: for 4–32 teams on 1–20 courts nothing is booked twice, early, or left out`, () => {
    for (let count = 4; count <= 32; count++) {
      for (let courts = 1; courts <= 20; courts++) {
        const { items } = preview(kind, count, courts);
        const feeders = (match) => [match.feederA, match.feederB].flatMap((it) => (it ? items[it - 1] : []));
        const mayPlay = (match) =>
          [match.teamA, match.teamB, ...feeders(match).flatMap(mayPlay)].filter(Boolean);
        const bookings = items.flatMap((match) =>
          [`court ${match.court}`, ...mayPlay(match)].map((what) => `${match.startsAt} ${what}`)
        );
        assert.equal(new Set(bookings).size, bookings.length);
        assert.ok(items.every((match) => match.court <= courts));
        assert.ok(items.every((match) => feeders(match).every((it) => it.startsAt < match.startsAt)));
        if (kind === "single_elim") {
          assert.deepEqual([items.length, new Set(mayPlay(items.at(-1))).size], [count - 1, count]);
        } else {
          const met = new Set(items.map((match) => mayPlay(match).sort().join()));
          assert.deepEqual([items.length, met.size], Array(2).fill((count * (count - 1)) / 2));
        }
      }
    }
  });
}
