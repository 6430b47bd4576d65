import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { after } from "node:test";
import { chromium } from "playwright-core";

import { ok } from "../../apps/api/tests/support/client.ts";

const QUIET = [
  "--disable-quic",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync"
];

const findChromium = () =>
  process.env.CHROMIUM ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)))
    .find(existsSync);

export const launchChromium = (args = []) =>
  chromium.launch({ executablePath: findChromium(), args: [...QUIET, ...args] });

/** Passkeys need a host name. */
export const webUrlOf = (server) => server.url.replace("127.0.0.1", "localhost");

/**
 * A phone-sized page, signed in as `person` if one is given. `fontScale` sets the browser's font size,
 * which the app follows as it does a phone's. Other `options` go to Playwright's context.
 */
export async function openPhone(
  browser,
  server,
  { person = undefined, path = "/", fontScale = 1, ...options } = {}
) {
  const origin = webUrlOf(server);
  const localStorage = person
    ? [
        { name: "token", value: person.token },
        { name: "profile", value: JSON.stringify(await ok(person.get("/me"))) }
      ]
    : [];
  const context = await browser.newContext({
    baseURL: origin,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: "en-US",
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options
  });
  context.setDefaultTimeout(30_000);
  const faults = [];

  // Playwright's offline mode leaves sockets working, so they go through a gate of our own.
  let offline = false;
  const sockets = new Set();
  await context.routeWebSocket(/\/socket$/, (socket) => {
    if (offline) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });

  async function openTab(path) {
    const page = await context.newPage();
    if (fontScale !== 1) {
      const devTools = await context.newCDPSession(page);
      await devTools.send("Page.setFontSizes", { fontSizes: { standard: Math.round(16 * fontScale) } });
    }
    page.on("pageerror", (error) => faults.push(error.stack));
    await page.goto(path);
    const visible = (locator) => locator.filter({ visible: true });
    return {
      page,
      context,
      faults,
      openTab,
      /** Taps the control with this name. A string must be the whole name. */
      tap: (name, role = "button") =>
        visible(page.getByRole(role, { name, exact: true }))
          .last()
          .click(),
      fill: (label, text) =>
        visible(page.getByLabel(label, { exact: true }))
          .last()
          .fill(text),
      see: (text) => visible(page.getByText(text)).first().waitFor(),
      seeNo: (text) => visible(page.getByText(text)).first().waitFor({ state: "detached" }),
      async setOffline(value) {
        offline = value;
        await context.setOffline(value);
        if (value) await Promise.all([...sockets].map((socket) => socket.close()));
        sockets.clear();
      }
    };
  }
  return openTab(path);
}

/** One browser for a test file. It closes after the last test, and the file fails if any page threw an error. */
export async function startBrowser(args = []) {
  const browser = await launchChromium(args);
  const phones = [];
  after(async () => {
    await browser.close();
    // Throwing would skip the hooks that close the servers, and the file would never end.
    for (const fault of phones.flatMap((phone) => phone.faults)) {
      console.error(`A page threw an error: ${fault}`);
      process.exitCode = 1;
    }
  });
  return async (server, options?) => {
    phones.push(await openPhone(browser, server, options));
    return phones.at(-1);
  };
}

export async function signInByEmail(phone, server, email) {
  await phone.fill("Email", email);
  await phone.tap("Email me a code");
  await phone.see("Check your email");
  await phone.fill("Code", await server.readCode(email));
  await phone.tap("Sign in");
}
