import { randomUUID } from "node:crypto";

import { ok } from "../../support/client.ts";

export const guests = (count) => Array.from({ length: count }, (_, at) => ({ guestName: `Guest ${at + 1}` }));
export const accounts = (...people) => people.map(({ id }) => ({ profileId: id }));

export async function startSession(host, fields = {}) {
  const { id } = await ok(host.post("/sessions", { players: guests(4), ...fields }));
  return ok(host.post(`/sessions/${id}/start`));
}

export const read = (person, session) => ok(person.get(`/sessions/${session.id}`));
export const currentGames = (session) => session.rounds.at(-1).games;
export const score = (person, game, scoreA, scoreB, more = {}) =>
  person.post(`/games/${game.id}/score`, { scoreA, scoreB, ...more });

export const command = (session, intent) => ({
  id: randomUUID(),
  sessionId: session.id,
  at: new Date().toISOString(),
  ...intent
});
export const sync = (person, commands, have = []) => ok(person.post("/sync", { commands, have }));
