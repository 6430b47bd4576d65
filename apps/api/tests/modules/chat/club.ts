import { after } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";

export const server = await startTestServer();
after(server.close);

/** Ann owns a group with Bo and Cy, who joined in that order. Di is outside it. */
export async function formGroup() {
  const [ann, bo, cy, di] = await Promise.all(["Ann", "Bo", "Cy", "Di"].map((name) => server.signUp(name)));
  const { id } = await ok(ann.post("/groups", { name: "Tuesday", memberIds: [bo.id, cy.id] }));
  return { ann, bo, cy, di, id };
}

export const openDirect = async (one, other) =>
  (await ok(one.post("/conversations", { profileId: other.id }))).id;
export const say = (person, chatId, body, id?) =>
  person.post(`/conversations/${chatId}/messages`, { id, body });
export const statusOf = async (call) => (await call).status;

/** The whole thread, oldest first. */
export async function readAll(person, chatId, field = "body") {
  const found = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await ok(
      person.get(`/conversations/${chatId}/messages?limit=7${cursor && `&cursor=${cursor}`}`)
    );
    found.unshift(...page.items.map((message) => message[field]).reverse());
    cursor = page.nextCursor;
  }
  return found;
}

export async function heardBy(socket, field = "body") {
  await socket.settle();
  return socket.unread.filter(({ type }) => type === "message").map((message) => message[field]);
}
