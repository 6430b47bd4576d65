import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { inMinutes } from "../modules/events/support.ts";
import { command, currentGames, guests, startSession } from "../modules/sessions/support.ts";
import { createClient, eventually, ok } from "../support/client.ts";

const PEOPLE = 4;

/**
 * People who score, talk and join without a break. Like phones, they send a write again until it is acknowledged,
 * and never after. Set `url` to where the server is now.
 */
export async function startTraffic(server) {
  const people = await Promise.all(Array.from({ length: PEOPLE }, () => server.signUp("Player")));
  const night = { format: "king_court", courts: 2, autoAdvance: true, players: guests(8) };
  const sessions = await Promise.all(people.map((host) => startSession(host, night)));
  const group = await ok(people[0].post("/groups", { name: "All", memberIds: people.map(({ id }) => id) }));
  const acknowledged = { scores: [], messages: [], joins: [] };
  const traffic = { url: server.url, people, sessions, group, acknowledged, retriedWrites: 0, failures: [] };
  const abandoned = new AbortController();
  let isStopping = false;

  async function insist(person, method, path, body?) {
    for (let tries = 0; ; tries++) {
      const answer = await createClient(traffic.url, person.token)
        .call(method, path, body)
        .catch(() => null);
      if (answer && answer.status < 500) return answer;
      traffic.failures.push(answer?.status ?? "no answer");
      if (tries === 0 && method !== "GET") traffic.retriedWrites++;
      await sleep(250);
      abandoned.signal.throwIfAborted();
    }
  }

  async function score(host, index) {
    const session = await ok(insist(host, "GET", `/sessions/${sessions[index].id}`));
    const gameId = currentGames(session).find((game) => game.status !== "final")?.id;
    if (!gameId) return;
    for (const entry of [
      { scoreA: 5, scoreB: 3, status: "playing" },
      { scoreA: 11, scoreB: 7, status: "final" }
    ]) {
      const sent = command(session, { type: "score", gameId, ...entry });
      const { outcomes = [] } = await ok(
        index % 2
          ? insist(host, "POST", `/games/${gameId}/score`, sent)
          : insist(host, "POST", "/sync", { commands: [sent], have: [] })
      );
      assert.ok(
        outcomes.every(({ refusal }) => !refusal),
        JSON.stringify(outcomes)
      );
      acknowledged.scores.push({ ...sent, index });
    }
  }

  async function talk(person) {
    const message = { id: randomUUID(), body: "Courts at 6?" };
    await ok(insist(person, "POST", `/conversations/${group.id}/messages`, message));
    acknowledged.messages.push(message.id);
  }

  async function join(host, index) {
    const sessionId = randomUUID();
    await ok(insist(host, "POST", "/sessions", { id: sessionId, format: "americano" }));
    await insist(host, "POST", "/events", {
      sessionId,
      title: "Social",
      startsAt: inMinutes(30),
      capacity: 8
    });
    const [event] = (await ok(insist(host, "GET", `/events?sessionId=${sessionId}`))).items;
    for (const person of people) {
      await ok(insist(person, "POST", `/events/${event.id}/entries`));
      acknowledged.joins.push({ eventId: event.id, profileId: person.id, index });
    }
  }

  // The pauses keep everyone under the rate limits and the limit on rounds.
  async function repeat(work, pauseMs, index) {
    for (; !isStopping; await sleep(Math.random() * 200 + pauseMs)) await work(people[index], index);
  }
  const working = Promise.all(
    people.flatMap((_, at) => [repeat(score, 0, at), repeat(talk, 500, at), repeat(join, 500, at)])
  );
  // A failure is told by `flow` and `stop`.
  working.catch(() => {});

  return Object.assign(traffic, {
    /** Resolves once every kind of write has been acknowledged again. */
    async flow() {
      const counts = () => Object.values(acknowledged).map((writes) => writes.length);
      const before = counts();
      await Promise.race([
        working,
        eventually(() => counts().every((count, at) => count > before[at]), "writes to flow", 60_000)
      ]);
    },
    /** Ends the retries too, for when the server is not coming back. */
    abandon() {
      isStopping = true;
      abandoned.abort();
    },
    stop() {
      isStopping = true;
      return working;
    }
  });
}
