import { randomUUID } from "node:crypto";

import { ANYONE, MEMBERS, OK, OWNER, SIGNED_IN } from "../http/rights.ts";

// To someone with no token, a topic that is not public does not exist.
const follow = (rights, kind, findId) => [
  { ...rights, nobody: rights.nobody === OK ? OK : 404 },
  (club) => ({ topic: `${kind}:${findId(club)}` })
];

/** Who may send each socket message after the greeting, and its fields on a club. Each kind of topic has a row. */
export const WHO_MAY_SAY = {
  "hello (a second time, as the friend)": [
    { nobody: 409, stranger: 409, player: 409, host: 409 },
    (club) => ({ token: club.friend.token })
  ],
  ping: [ANYONE, () => ({})],
  "subscribe (person)": follow(OWNER, "person", (club) => club.host.id),
  "subscribe (session)": follow(MEMBERS, "session", (club) => club.session.id),
  "subscribe (watch)": follow(ANYONE, "watch", (club) => club.link.token),
  "subscribe (event)": follow(SIGNED_IN, "event", (club) => club.event.id),
  "subscribe (league)": follow(MEMBERS, "league", (club) => club.league.id),
  unsubscribe: [ANYONE, (club) => ({ topic: `session:${club.draft.id}` })],
  "send (to a group)": [
    MEMBERS,
    (club) => ({ conversationId: club.group.id, id: randomUUID(), body: "Courts at 6?" })
  ],
  "send (to a direct chat)": [OWNER, (club) => ({ conversationId: club.direct.id, body: "Courts at 6?" })]
};

const ANSWERS = ["error", "ready", "pong", "subscribed", "unsubscribed", "sent"];

export function ask(socket, message) {
  socket.send(message);
  return socket.next(({ type }) => ANSWERS.includes(type));
}
