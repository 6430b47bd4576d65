import assert from "node:assert/strict";
import { after, test } from "node:test";

import { eventually, ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);

const typed = (phone) => phone.page.getByLabel("Message", { exact: true }).inputValue();

async function send(phone, text) {
  await phone.fill("Message", text);
  await phone.tap("Send");
}

test("acceptance 12: B sees A's group message without refreshing, until B is removed", async () => {
  const a = await open(server, { person: await server.signUp("Ann Lee"), path: "/chats" });
  const b = await open(server, { person: await server.signUp("Bo Diaz"), path: "/chats" });
  await b.see("No chats yet");
  await a.tap("New chat");
  await a.tap(/New group/);
  await a.fill("Group name", "Tuesday regulars");
  await a.fill("Find a player", "bo d");
  await a.tap(/Bo Diaz/);
  await a.tap("Create group");
  await send(a, "Who is in?");
  await b.see("1 new");
  await b.tap(/Tuesday regulars/);
  await b.see("2 members");
  await eventually(async () => (await typed(a)) === "");
  await send(a, "Courts at <b>six</b>");
  await b.see(/^Courts at <b>six<\/b>$/);

  await a.tap("Members");
  await a.tap(/Bo Diaz/);
  await a.tap(/Remove from group/);
  await a.tap("Remove");
  await b.see("This chat is gone, or you are not in it");
});

test("offline, a send fails and keeps its text, and a reconnect brings each missed message once", async () => {
  const [cy, di] = [await server.signUp("Cy"), await server.signUp("Di")];
  const { id } = await ok(cy.post("/conversations", { profileId: di.id }));
  const say = (body) => ok(di.post(`/conversations/${id}/messages`, { body }));
  await say("Line 1");
  const phone = await open(server, { person: cy, path: `/chat/${id}` });
  await phone.see("Line 1");
  await phone.setOffline(true);
  await phone.see("You're offline");
  await send(phone, "Line 4");
  await phone.see("Not sent. No connection");
  assert.equal(await typed(phone), "Line 4");

  await say("Line 2");
  await say("Line 3");
  await phone.setOffline(false);
  await phone.see("Line 3");
  await phone.tap("Send");
  await eventually(async () => (await typed(phone)) === "");
  const lines = await phone.page.locator("div", { hasText: /^Line \d$/ }).allTextContents();
  assert.deepEqual(lines.sort(), ["Line 1", "Line 2", "Line 3", "Line 4"]);
  await eventually(async () => (await ok(cy.get(`/conversations/${id}`))).unread === 0);
});

test("blocking closes a direct chat until it is undone, and an owner renames a group for everyone", async () => {
  const [ed, flo] = [await server.signUp("Ed"), await server.signUp("Flo")];
  const { id } = await ok(flo.post("/conversations", { profileId: ed.id }));
  const say = (body) => flo.post(`/conversations/${id}/messages`, { body });
  await ok(say("Hello"));
  const phone = await open(server, { person: ed, path: `/chat/${id}` });
  await phone.tap("Block or report");
  await phone.tap(/^Block\s*Hides/);
  await phone.see("You have blocked this player");
  assert.equal((await say("Hello?")).status, 403);
  await phone.tap("Unblock");
  await send(phone, "Sorry");
  await eventually(async () => (await typed(phone)) === "");

  const group = await ok(ed.post("/groups", { name: "Regulars", memberIds: [flo.id] }));
  await phone.page.goto(`/group/${group.id}`);
  await phone.tap("Rename group");
  await phone.fill("Group name", "Early birds");
  await phone.tap("Save");
  await phone.seeNo("Rename group");
  await phone.see("Early birds");
  assert.equal((await ok(flo.get(`/groups/${group.id}`))).name, "Early birds");
});
