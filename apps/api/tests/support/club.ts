import { randomUUID } from "node:crypto";

import { ok } from "./client.ts";
import { createPasskey } from "./passkey.ts";

export const PHOTO =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

export const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
const guest = (guestName) => ({ id: randomUUID(), guestName });

/** Four teams, the first with `person` in it. */
export const teamsWith = (person) =>
  ["Dinkers", "Lobsters", "Net Gains", "Kitchen Crew"].map((name, index) => ({
    id: randomUUID(),
    name,
    members: index === 0 ? [{ id: randomUUID(), profileId: person.id, name: "Member" }] : []
  }));

async function addPlay(host, player, mark) {
  const create = (theme, players) =>
    ok(host.post("/sessions", { format: "americano", courts: 1, theme, players }));
  const four = () => [{ profileId: player.id }, guest("Di"), guest("Ed"), guest("Flo")];
  const draft = await create(`${mark} draft`, four());
  const session = await ok(host.post(`/sessions/${(await create(`${mark} night`, four())).id}/start`));
  const [round] = session.rounds;
  const running = { id: randomUUID(), scoreA: 3, scoreB: 1, status: "playing" };
  await ok(host.post(`/games/${round.games[0].id}/score`, running));
  const link = await ok(host.put(`/sessions/${session.id}/link`));

  const venue = await ok(host.post("/venues", { name: "Elm Park", lat: 30.2, lng: -97.7, courtCount: 4 }));
  await ok(host.put(`/venues/${venue.id}/membership`));
  const post = async (sessionId, title, visibility) => {
    const fields = { venueId: venue.id, startsAt: inMinutes(30), capacity: 8 };
    const event = await ok(host.post("/events", { sessionId, title, visibility, ...fields }));
    await ok(player.post(`/events/${event.id}/entries`));
    return event;
  };
  const event = await post((await create("Open play", [])).id, "Friday social", "public");
  const codeEvent = await post(session.id, `${mark} social`, "code");
  return { draft, session, round, game: round.games[0], running, link, venue, event, codeEvent };
}

async function addCompetitions(host, player, mark) {
  const [startsAt, teams] = [inMinutes(24 * 60), teamsWith(player)];
  const details = { name: `${mark} league`, season: "Spring", timeZone: "America/Chicago", weekCount: 3 };
  const { id } = await ok(host.post("/leagues", { ...details, startsAt }));
  for (const team of teams.slice(0, 2)) await ok(host.put(`/leagues/${id}/teams/${team.id}`, team));
  const league = await ok(host.post(`/leagues/${id}/weeks/1/start`));
  const plan = { name: `${mark} cup`, kind: "single_elim", courts: 2, slotMin: 20 };
  return { league, tournament: await ok(host.post("/tournaments", { ...plan, startsAt, teams })) };
}

async function addTalk(host, player, friend, mark) {
  const say = (chat, body) => ok(host.post(`/conversations/${chat.id}/messages`, { body }));
  const group = await ok(host.post("/groups", { name: `${mark} group`, memberIds: [player.id] }));
  const direct = await ok(host.post("/conversations", { profileId: friend.id }));
  const message = await say(group, `${mark} message`);
  return { group, direct, message, whisper: await say(direct, `${mark} whisper`) };
}

/**
 * One of everything, made through the routes. The host owns it all and the player belongs to it all, except the
 * host's direct chat with a friend. Every name that is not public starts with `mark`.
 */
export async function foundClub(server, mark = `Private-${randomUUID().slice(0, 8)}`) {
  const [host, player, friend, stranger] = await Promise.all([
    server.signUp("Hana Host", { homeLat: 30.31, homeLng: -97.83 }),
    server.signUp("Pat Player", { homeLat: 30.43, homeLng: -97.91 }),
    server.signUp("Fay Friend"),
    server.signUp("Sam Stranger")
  ]);
  const authenticator = createPasskey(server.url);
  const options = await ok(host.post("/me/passkeys/options"));
  const [passkey, { photoUrl }, ...parts] = await Promise.all([
    ok(host.post("/me/passkeys", authenticator.register(options))),
    ok(host.put("/me/photo", { base64: PHOTO })),
    addPlay(host, player, mark),
    addCompetitions(host, player, mark),
    addTalk(host, player, friend, mark)
  ]);
  const [notice] = (await ok(player.get("/notices"))).items;
  const people = { nobody: server.nobody, stranger, player, host, friend };
  const photo = { id: photoUrl.split("/").at(-1) };
  return Object.assign({ server, mark, authenticator, passkey, photo, notice, ...people }, ...parts);
}
