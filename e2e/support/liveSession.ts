import { randomUUID } from "node:crypto";

import { eventually, ok } from "../../apps/api/tests/support/client.ts";

const NAMES = "Ann Bo Cy Di Ed Flo Gus Hal Ivy Jo Kit Lou Max Nia".split(" ");

export const guests = (count) => NAMES.slice(0, count).map((guestName) => ({ id: randomUUID(), guestName }));

/** Makes a session through the API, and gives its page and ways to read what the server holds. */
export async function hostSession(host, settings, { start = true } = {}) {
  const id = randomUUID();
  await ok(host.post("/sessions", { id, ...settings }));
  if (start) await ok(host.post(`/sessions/${id}/start`));
  const read = () => ok(host.get(`/sessions/${id}`));
  return {
    id,
    path: `/session/${id}`,
    read,
    /** Waits for the server's session to pass `check`, and gives it. */
    until: (check) =>
      eventually(async () => {
        await new Promise((resolve) => setTimeout(resolve, 100));
        const session = await read();
        return check(session) && session;
      }, String(check))
  };
}

/** The four taps of a final, in which the first side wins. Gives the winners' names. */
export async function enterFinal(phone, opener, losersPoints) {
  await phone.tap(opener);
  const winner = phone.page.getByRole("radio", { name: / won$/ }).first();
  const names = (await winner.getAttribute("aria-label")).replace(/ won$/, "").split(" & ");
  await winner.click();
  await phone.tap(String(losersPoints), "radio");
  await phone.tap("Save final");
  await phone.seeNo("Save final");
  return names;
}
