import { randomUUID } from "node:crypto";

import { ok } from "../support/client.ts";
import { inMinutes, PHOTO, teamsWith } from "../support/club.ts";
import { createPasskey } from "../support/passkey.ts";
import { ANYONE, HOST, HOST_OF_PUBLIC, MEMBERS, OWNER, PLAYER, SIGNED_IN } from "./rights.ts";

const the = (name, body?) => (club) => ({ id: club[name].id, body });
const near = "30.2,-97.7,50";
const page = { limit: 5 };
const venue = {
  name: "Oak Park",
  lat: 30.1,
  lng: -97.6,
  city: "Austin",
  region: "TX",
  courtCount: 2,
  sharedCourtCount: 1,
  lit: true
};
const posting = (club) => ({
  title: "Sunday social",
  venueId: club.venue.id,
  startsAt: inMinutes(90),
  capacity: 12,
  visibility: "code"
});
const plan = (club) => ({
  kind: "round_robin",
  teams: teamsWith(club.player),
  courts: 2,
  startsAt: inMinutes(90),
  slotMin: 20
});
const rules = { target: 15, winBy: 1, rally: true };
const week = (body?) => (club) => ({ id: club.league.id, week: 2, body });
const team = (body?) => (club) => ({ id: club.league.id, teamId: club.league.teams[1].id, body });
const newEmail = () => `${randomUUID()}@example.com`;

export const newSession = (club) => ({
  ...rules,
  format: "smart_open",
  theme: "Glow night",
  courts: 2,
  roundLimit: 5,
  timeLimitMin: 90,
  seed: 7,
  players: [{ id: randomUUID(), profileId: club.friend.id, skill: 3.5 }, { guestName: "Gus" }]
});

async function answerCode({ server }) {
  const email = newEmail();
  await ok(server.nobody.post("/auth/email", { email }));
  return { body: { email, code: server.readCode(email) } };
}

async function answerPasskey({ nobody, authenticator }) {
  return { body: authenticator.answer(await ok(nobody.post("/auth/passkey/options"))) };
}

async function makePasskey({ server }, caller) {
  const { body: options } = await caller.post("/me/passkeys/options");
  return { body: { ...createPasskey(server.url).register(options), name: "Phone" } };
}

/**
 * Who may call each route, and a valid call of it on a club (see foundClub): its path's values, `query` and `body`.
 * A label in brackets gives a route a further row. The tests of access and of bad input both run on this table.
 */
export const WHO_MAY = {
  "GET /health": [ANYONE],
  "GET /live": [ANYONE],
  "GET /ready": [ANYONE],
  "GET /openapi.json": [ANYONE],
  "GET /.well-known/apple-app-site-association": [ANYONE],
  "GET /.well-known/assetlinks.json": [ANYONE],

  "POST /auth/email": [ANYONE, () => ({ body: { email: newEmail() } })],
  "POST /auth/verify": [ANYONE, answerCode],
  "POST /auth/passkey/options": [ANYONE],
  "POST /auth/passkey": [ANYONE, answerPasskey],
  "POST /auth/sign-out": [SIGNED_IN, () => ({ body: { everywhere: true } })],
  "GET /auth/accounts/:id": [ANYONE, the("host")],
  "GET /me": [SIGNED_IN],
  "PUT /me": [SIGNED_IN, () => ({ body: { displayName: "Ann", skill: 3.5, homeLat: 41.9, homeLng: -87.6 } })],
  "DELETE /me": [SIGNED_IN, (club) => ({ body: { successors: { [club.group.id]: club.player.id } } })],
  "GET /me/data": [SIGNED_IN],
  "GET /me/duties": [SIGNED_IN],
  "GET /me/passkeys": [SIGNED_IN],
  "POST /me/passkeys/options": [SIGNED_IN],
  "POST /me/passkeys": [SIGNED_IN, makePasskey],
  "DELETE /me/passkeys/:id": [OWNER, the("passkey")],
  "PUT /me/photo": [SIGNED_IN, () => ({ body: { base64: PHOTO } })],
  "DELETE /me/photo": [SIGNED_IN],
  "GET /photos/:id": [ANYONE, the("photo")],
  "GET /people": [SIGNED_IN, () => ({ query: { q: "Host" } })],
  "GET /notices": [SIGNED_IN],
  "POST /notices/seen": [SIGNED_IN, (club) => ({ body: { ids: [club.notice.id] } })],

  "GET /venues": [ANYONE, () => ({ query: { ...page, near, q: "Elm", lit: false, minCourts: 1 } })],
  "GET /venues/map": [ANYONE, () => ({ query: { near, view: "30.2,-97.7,1,1" } })],
  "GET /venues/places": [ANYONE, () => ({ query: { q: "Austin" } })],
  "GET /venues/outlines": [ANYONE],
  "POST /venues": [SIGNED_IN, () => ({ body: venue })],
  "GET /venues/:id": [SIGNED_IN, (club) => ({ id: club.venue.id, query: { near } })],
  "PUT /venues/:id": [HOST_OF_PUBLIC, the("venue", venue)],
  "PUT /venues/:id/membership": [SIGNED_IN, the("venue")],
  "DELETE /venues/:id/membership": [SIGNED_IN, the("venue")],
  "GET /me/venues": [SIGNED_IN],

  // Each command of /sync has a row of its own, in whoMayCommand.ts.
  "POST /sync": [
    SIGNED_IN,
    (club) => ({ body: { commands: [], have: [{ id: club.session.id, version: 1 }] } })
  ],
  "POST /sessions": [SIGNED_IN, (club) => ({ body: { id: randomUUID(), ...newSession(club) } })],
  "GET /sessions": [SIGNED_IN, () => ({ query: { ...page, state: "active" } })],
  "GET /sessions/:id": [MEMBERS, the("session")],
  "GET /sessions/:id (a league's week)": [MEMBERS, (club) => ({ id: club.league.weeks[0].sessionId })],
  "GET /sessions/:id/standings": [MEMBERS, the("session")],
  "POST /sessions/:id/start": [HOST, the("draft")],
  "POST /sessions/:id/advance": [HOST, the("session", { afterRound: 1, voidUnfinished: true })],
  "POST /sessions/:id/finish": [HOST, the("session")],
  "POST /sessions/:id/cancel": [HOST, the("session")],
  "GET /sessions/:id/link": [HOST, the("session")],
  "PUT /sessions/:id/link": [HOST, the("session")],
  "DELETE /sessions/:id/link": [HOST, the("session")],
  "GET /spectate/:token": [ANYONE, (club) => ({ token: club.link.token })],
  "POST /games/:id/score": [
    MEMBERS,
    ({ game }) => ({
      id: game.id,
      body: {
        id: randomUUID(),
        scoreA: 11,
        scoreB: 4,
        status: "final",
        enteredAt: inMinutes(0),
        rallies: "ab"
      }
    })
  ],
  "GET /games/:id/entries": [MEMBERS, the("game")],
  "GET /players/recent": [SIGNED_IN],

  "POST /events": [HOST, (club) => ({ body: { sessionId: club.draft.id, ...posting(club) } })],
  "PUT /events/:id": [HOST_OF_PUBLIC, (club) => ({ id: club.event.id, body: posting(club) })],
  "GET /events": [SIGNED_IN, () => ({ query: { ...page, near, list: "nearby" } })],
  "GET /events (mine)": [SIGNED_IN, () => ({ query: { list: "mine" } })],
  "GET /events (at my venues)": [SIGNED_IN, () => ({ query: { list: "myVenues" } })],
  "GET /events (at a venue)": [SIGNED_IN, (club) => ({ query: { venueId: club.venue.id } })],
  "GET /events (of a session)": [MEMBERS, (club) => ({ query: { sessionId: club.session.id } })],
  "GET /events/:code": [SIGNED_IN, (club) => ({ code: club.event.code })],
  "GET /events/:id/play": [SIGNED_IN, the("event")],
  "POST /events/:id/entries": [SIGNED_IN, the("event")],
  "GET /events/:id/entries": [HOST_OF_PUBLIC, the("event")],
  "PUT /events/:id/entries/:profileId (check in)": [
    { ...MEMBERS, stranger: 403 },
    (club) => ({ id: club.event.id, profileId: club.player.id, body: { state: "checked_in" } })
  ],
  "PUT /events/:id/entries/:profileId (no-show)": [
    HOST_OF_PUBLIC,
    (club) => ({ id: club.event.id, profileId: club.player.id, body: { state: "no_show" } })
  ],

  "GET /conversations": [SIGNED_IN, () => ({ query: page })],
  "POST /conversations": [SIGNED_IN, (club) => ({ body: { profileId: club.friend.id } })],
  "GET /conversations/:id": [MEMBERS, the("group")],
  "GET /conversations/:id (direct)": [OWNER, the("direct")],
  "GET /conversations/:id/messages": [MEMBERS, (club) => ({ id: club.group.id, query: page })],
  "GET /conversations/:id/messages (direct)": [OWNER, the("direct")],
  "POST /conversations/:id/messages": [
    MEMBERS,
    (club) => ({ id: club.group.id, body: { id: randomUUID(), body: "Courts at 6?" } })
  ],
  "POST /conversations/:id/messages (direct)": [OWNER, the("direct", { body: "Courts at 6?" })],
  "POST /conversations/:id/read": [MEMBERS, the("group", { seq: 1 })],
  "GET /groups": [SIGNED_IN],
  "POST /groups": [
    SIGNED_IN,
    (club) => ({ body: { id: randomUUID(), name: "Early birds", memberIds: [club.friend.id] } })
  ],
  "GET /groups/:id": [MEMBERS, the("group")],
  "PATCH /groups/:id": [HOST, the("group", { name: "Night owls" })],
  "POST /groups/:id/members": [
    HOST,
    (club) => ({ id: club.group.id, body: { memberIds: [club.friend.id] } })
  ],
  "DELETE /groups/:id/members/:profileId (the player)": [
    MEMBERS,
    (club) => ({ id: club.group.id, profileId: club.player.id })
  ],
  "DELETE /groups/:id/members/:profileId (the owner)": [
    HOST,
    (club) => ({ id: club.group.id, profileId: club.host.id })
  ],
  "GET /blocks": [SIGNED_IN],
  "PUT /blocks/:id": [SIGNED_IN, the("friend")],
  "DELETE /blocks/:id": [SIGNED_IN, the("friend")],
  "POST /reports (a person)": [
    SIGNED_IN,
    (club) => ({ body: { profileId: club.friend.id, reason: "Rude" } })
  ],
  // The message is the host's own, and nobody reports themselves.
  "POST /reports (a message)": [
    { ...PLAYER, host: 422 },
    (club) => ({ body: { messageId: club.message.id, reason: "Rude" } })
  ],

  "POST /leagues": [
    SIGNED_IN,
    (club) => ({
      body: {
        ...rules,
        id: randomUUID(),
        name: "Ladder",
        season: "Fall",
        courts: 2,
        adminIds: [club.friend.id],
        startsAt: inMinutes(90),
        timeZone: "America/Chicago",
        weekCount: 2
      }
    })
  ],
  "GET /leagues": [SIGNED_IN],
  "GET /leagues/:id": [MEMBERS, the("league")],
  "GET /leagues/:id/standings": [MEMBERS, the("league")],
  "PATCH /leagues/:id": [
    HOST,
    (club) => ({
      id: club.league.id,
      body: { name: "Ladder", season: "Fall", courts: 3, adminIds: [club.host.id, club.player.id] }
    })
  ],
  "PUT /leagues/:id/teams/:teamId": [
    HOST,
    team({ name: "Smashers", members: [{ id: randomUUID(), name: "Gus" }] })
  ],
  "DELETE /leagues/:id/teams/:teamId": [HOST, team()],
  "POST /leagues/:id/weeks": [HOST, the("league", { week: 4 })],
  "PATCH /leagues/:id/weeks/:week": [HOST, week({ startsAt: inMinutes(9 * 24 * 60) })],
  "POST /leagues/:id/weeks/:week/start": [HOST, week()],
  "POST /leagues/:id/weeks/:week/cancel": [HOST, week()],
  "POST /tournaments/preview": [SIGNED_IN, (club) => ({ body: plan(club) })],
  "POST /tournaments": [
    SIGNED_IN,
    (club) => ({ body: { ...rules, ...plan(club), id: randomUUID(), name: "Open" } })
  ],
  "GET /tournaments": [SIGNED_IN],
  "GET /tournaments/:id": [MEMBERS, the("tournament")]
};
