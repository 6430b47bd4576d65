import assert from "node:assert/strict";
import { after, test } from "node:test";

import { accounts, guests, startSession } from "../apps/api/tests/modules/sessions/support.ts";
import { createClient, eventually, ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { signInByEmail, startBrowser } from "./support/browser.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);

const seeHome = (phone) => phone.page.getByRole("tab", { name: "Home", selected: true }).waitFor();

const readStorage = (phone) => phone.page.evaluate("JSON.stringify(localStorage)");

async function plugInAuthenticator({ context, page }) {
  const devtools = await context.newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true
    }
  });
}

async function signOut(phone) {
  await phone.tap("Sign out");
  await phone.see("Sign out?");
  await phone.tap("Sign out");
}

test("a passkey signs in, each answer works once, and a removed passkey is refused", async () => {
  const phone = await open(server, { person: await server.signUp("Ann"), path: "/profile" });
  await plugInAuthenticator(phone);
  await phone.tap("Passkeys");
  await phone.tap("Add a passkey");
  await phone.see("Not used yet");
  await phone.tap("Back");
  await signOut(phone);

  const answered = phone.page.waitForRequest("**/auth/passkey");
  await phone.tap("Use a passkey");
  await seeHome(phone);
  const repeated = await createClient(server.url).post("/auth/passkey", (await answered).postDataJSON());
  assert.equal(repeated.status, 401);

  await phone.tap("Profile", "tab");
  await phone.tap("Passkeys");
  await phone.tap("Remove Browser");
  await phone.tap("Remove");
  await phone.see("No passkeys yet");
  await phone.tap("Back");
  await signOut(phone);
  await phone.tap("Use a passkey");
  await phone.see("That passkey doesn't work here");
});

test("an account is deleted from a plain web address, and its other phone wipes itself", async () => {
  const bo = await server.signUp("Bo");
  const other = await open(server, { person: bo });
  await seeHome(other);
  const phone = await open(server, { path: "/delete-account" });
  await phone.tap("Sign in to continue");
  await signInByEmail(phone, server, bo.email);
  const downloaded = phone.page.waitForEvent("download");
  await phone.tap("Download my data");
  assert.equal((await downloaded).suggestedFilename(), "pickleball-my-data.json");
  await phone.tap("Delete my account");
  await phone.tap("Delete for good");
  await phone.see("Account deleted");
  await other.see("Email me a code");
  for (const { page } of [phone, other])
    await eventually(() => page.evaluate(() => localStorage.length === 0));
  await phone.tap("Done");
  await signInByEmail(phone, server, bo.email);
  await phone.see("Set up your profile");
});

test("a host leaves during a live session, and a player who is watching sees a placeholder and takes over", async () => {
  const [host, player] = [await server.signUp("Hortense"), await server.signUp("Pat")];
  const session = await startSession(host, { players: [...accounts(host, player), ...guests(2)] });
  const watching = await open(server, { person: player, path: `/session/${session.id}` });
  await watching.see("Hortense");
  const leaving = await open(server, { person: host, path: "/profile" });
  await leaving.tap("Delete my account");
  await leaving.see("Pat takes over");
  await leaving.tap("Delete my account");
  await leaving.tap("Delete for good");
  await watching.see("Former player 1");
  await watching.seeNo("Hortense");
  await watching.tap("Session menu");
  await watching.see("Finish session");
  await leaving.tap("Done");
  await signInByEmail(leaving, server, player.email);
  await seeHome(leaving);
});

test("signing out with a change that hasn't synced warns first", async () => {
  const host = await server.signUp("Di");
  const { id } = await ok(host.post("/sessions", { players: guests(4) }));
  const phone = await open(server, { person: host, path: `/session/${id}` });
  await phone.context.route("**/sync", (route) =>
    route.request().postDataJSON().commands?.length ? route.abort() : route.continue()
  );
  await phone.tap("Start");
  await phone.see("Enter score");
  await phone.page.goto("/profile");
  await phone.tap("Sign out");
  await phone.tap("Discard and sign out");
  await phone.see("Email me a code");
  await eventually(() => phone.page.evaluate(() => localStorage.length === 0));
});

test("a phone that was offline during a deletion wipes itself when it is back", async () => {
  const eve = await server.signUp("Eve");
  const { id } = await startSession(eve, { players: guests(4) });
  const phone = await open(server, { person: eve, path: `/session/${id}` });
  await eventually(async () => (await readStorage(phone)).includes(id));
  await phone.setOffline(true);
  await ok(eve.delete("/me", {}));
  await phone.setOffline(false);
  await phone.see("Email me a code");
  await eventually(async () => (await readStorage(phone)) === "{}");
});

test("a host chooses who takes over a group", async () => {
  const [flo, gus, hal] = await Promise.all(["Flo", "Gus", "Hal"].map((name) => server.signUp(name)));
  const group = await ok(flo.post("/groups", { name: "Regulars", memberIds: [gus.id, hal.id] }));
  const phone = await open(server, { person: flo, path: "/delete-account" });
  await phone.tap(/Gus takes over/);
  await phone.tap("Hal", "radio");
  await phone.tap("Delete my account");
  await phone.tap("Delete for good");
  await phone.see("Account deleted");
  assert.equal((await ok(gus.get(`/groups/${group.id}`))).ownerId, hal.id);
});

test("an expired token returns to Sign-in, and what was queued is sent after signing in again", async () => {
  const cy = await server.signUp("Cy");
  const { id } = await ok(cy.post("/sessions", { players: guests(4) }));
  const phone = await open(server, { person: cy, path: `/session/${id}` });
  await phone.see("Guest 1");
  await phone.setOffline(true);
  await phone.tap("Start");
  await phone.see("Enter score");
  server.skipMinutes(91 * 24 * 60);
  const asked = phone.page.waitForResponse("**/auth/accounts/*");
  await phone.setOffline(false);
  await asked;
  await signInByEmail(phone, server, cy.email);
  await seeHome(phone);
  const again = createClient(server.url, await phone.page.evaluate("localStorage.token"));
  await eventually(async () => (await ok(again.get(`/sessions/${id}`))).status === "live");
});
