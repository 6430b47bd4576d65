import { after, test } from "node:test";

import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { signInByEmail, startBrowser } from "./support/browser.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);

test("a new person signs in, sets up a profile and lands on the page that they opened", async () => {
  const phone = await open(server, { path: "/chats" });
  await signInByEmail(phone, server, "ann@example.com");
  await phone.tap("Continue");
  await phone.see("Your name needs at least 2 characters");
  await phone.fill("Your name", "Ann");
  await phone.tap("Continue");
  await phone.page.getByRole("heading", { name: "Messages" }).waitFor();
  await phone.page.reload();
  await phone.page.getByRole("heading", { name: "Messages" }).waitFor();
});

test("the offline banner comes and goes with the signal", async () => {
  const phone = await open(server, { person: await server.signUp("Bo") });
  await phone.see("Home");
  await phone.setOffline(true);
  await phone.see("You're offline");
  await phone.setOffline(false);
  await phone.seeNo("You're offline");
});
