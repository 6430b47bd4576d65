import { sessionTopic } from "@pickleball/shared";

import { ok } from "../support/client.ts";
import { startTestServer } from "../support/testServer.ts";

/** The real server as a simulation's world. One socket collects the deltas, for the network to mistreat. */
export async function startServerWorld() {
  let clock = Date.now();
  const server = await startTestServer({ now: () => new Date((clock += 1)) });
  const people = [];
  for (const name of ["Host", "Ann", "Bo", "Cy"]) people.push(await server.signUp(name));
  let tap = await people[0].connect();
  const tappedIds = new Set();
  return {
    people,
    close: server.close,
    now: () => clock,
    pass: (ms) => void (clock += ms),
    async listNotices(person) {
      const { items } = await ok(person.get("/notices"));
      await ok(person.post("/notices/seen", { ids: items.map((notice) => notice.id) }));
      return items;
    },
    async sync(person, request) {
      const reply = await ok(person.post("/sync", request));
      for (const { id } of reply.sessions.filter((session) => !tappedIds.has(session.id))) {
        tappedIds.add(id);
        // A socket for each night keeps a long run under the limits on messages and topics.
        tap.socket.close();
        tap = await people[0].connect();
        await tap.subscribe(sessionTopic(id));
      }
      await tap.settle();
      return { reply, deltas: tap.unread.splice(0).filter((message) => message.change) };
    }
  };
}
