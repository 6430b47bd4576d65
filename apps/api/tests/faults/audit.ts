import assert from "node:assert/strict";

import { currentGames, read } from "../modules/sessions/support.ts";
import { createClient, eventually, ok } from "../support/client.ts";

const isOver = (game) => game.status === "final";
const clientsAt = (url, { people }) => people.map(({ token }) => createClient(url, token));

/** Waits until no session has a complete round without a next one. Gives how many had one at first. */
export async function awaitAdvances(url, traffic) {
  async function countWaiting() {
    const sessions = await Promise.all(
      clientsAt(url, traffic).map((host, at) => read(host, traffic.sessions[at]))
    );
    return sessions.filter((session) => currentGames(session).every(isOver)).length;
  }
  const waiting = await countWaiting();
  await eventually(async () => (await countWaiting()) === 0, "auto-advance");
  return waiting;
}

async function auditSession(host, { id }, scores) {
  const { rounds } = await read(host, { id });
  assert.deepEqual(
    rounds.map((round) => round.number),
    rounds.map((_, at) => at + 1)
  );
  const games = rounds.flatMap((round) => round.games);
  const finals = scores.filter(isOver);
  assert.deepEqual(
    games.filter(isOver).map((game) => game.entryId),
    finals.map((final) => final.id)
  );
  assert.equal(rounds.length, Math.floor(finals.length / 2) + 1);
  const stored = [];
  for (const game of games) stored.push(...(await ok(host.get(`/games/${game.id}/entries`))).items);
  assert.deepEqual(
    stored.map((entry) => entry.id),
    scores.map((entry) => entry.id)
  );
}

async function auditMessages(person, group, sentIds) {
  const stored = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await ok(
      person.get(`/conversations/${group.id}/messages?limit=100${cursor && `&cursor=${cursor}`}`)
    );
    stored.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(stored.map(({ id }) => id).sort(), [...sentIds].sort());
  assert.equal(stored[0].seq, sentIds.length);
}

/** Every acknowledged write is stored exactly once, nothing else is, and each round was drawn once. */
export async function audit(traffic) {
  await traffic.stop();
  await awaitAdvances(traffic.url, traffic);
  const { scores, messages, joins } = traffic.acknowledged;
  const people = clientsAt(traffic.url, traffic);
  for (const [at, host] of people.entries()) {
    await auditSession(
      host,
      traffic.sessions[at],
      scores.filter(({ index }) => index === at)
    );
    const hosted = joins.filter(({ index }) => index === at);
    for (const eventId of new Set(hosted.map((join) => join.eventId))) {
      const { items } = await ok(host.get(`/events/${eventId}/entries`));
      const joined = hosted.filter((join) => join.eventId === eventId);
      assert.deepEqual(...[items, joined].map((list) => list.map((it) => it.profileId).sort()));
    }
  }
  await auditMessages(people[0], traffic.group, messages);
  return {
    scores: scores.length,
    messages: messages.length,
    joins: joins.length,
    retriedWrites: traffic.retriedWrites
  };
}
