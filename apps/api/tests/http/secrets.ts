import assert from "node:assert/strict";

import { ok } from "../support/client.ts";

const ofPerson = ({ email, token }) => [email, token];

/** What of a club a role must never be told. */
function listSecrets(club, role) {
  const { host, player, friend, link, whisper, direct, codeEvent, passkey } = club;
  const players = [...ofPerson(player), '":30.43', '":-97.91', club.notice.id];
  const hosts = [...ofPerson(host), '":30.31', '":-97.83', link.token, whisper.body, direct.id, passkey.id];
  const { session, draft, game, group, message, league, tournament } = club;
  const ids = [session, draft, game, group, message, league, tournament, codeEvent].map(({ id }) => id);
  const members = [club.mark, `"${codeEvent.code}"`, ...ids];
  const hidden = { host: players, player: hosts }[role] ?? [...players, ...hosts, ...members];
  return [...ofPerson(friend), ...hidden];
}

/** `sent` is what the caller knew already. Whoever holds the watch link may read the session's name. */
export function assertNoLeak(club, role, answer, sent = {}) {
  const [told, known] = [JSON.stringify(answer ?? ""), JSON.stringify(sent)];
  const text = known.includes(club.link.token) ? told.replaceAll(club.session.theme, "") : told;
  const leaked = listSecrets(club, role).filter((secret) => text.includes(secret) && !known.includes(secret));
  assert.deepEqual(leaked, [], `The ${role} sent ${known} and was told ${told}`);
}

/** All that a club's host and player can read of it. */
export function readClub({ host, player, ...club }) {
  const paths = [
    ...[club.session.id, club.draft.id, club.tournament.id, club.event.sessionId].map(
      (id) => `/sessions/${id}`
    ),
    ...[club.group, club.direct].map(({ id }) => `/conversations/${id}/messages`),
    `/sessions/${club.session.id}/link`,
    `/games/${club.game.id}/entries`,
    `/events/${club.event.id}/entries`,
    `/leagues/${club.league.id}`,
    `/venues/${club.venue.id}`,
    ...["/events?list=mine", "/tournaments", "/groups", "/me", "/me/passkeys"]
  ];
  return Promise.all([...paths.map((path) => ok(host.get(path))), ok(player.get("/notices"))]);
}
