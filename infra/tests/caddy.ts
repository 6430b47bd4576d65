import { execFileSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { request } from "node:https";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { shippedPath } from "../../apps/api/src/paths.ts";
import { useScratchFolder } from "../../apps/api/tests/commands/support.ts";
import { eventually } from "../../apps/api/tests/support/client.ts";
import { findFreePort } from "../../apps/api/tests/support/freePort.ts";

export const lacksCaddy = () => spawnSync("caddy", ["version"]).status !== 0 && "needs caddy";

/** The shipped Caddyfile, kept to loopback, with a certificate from an authority that nothing else trusts. */
export async function startCaddy(servers) {
  const [home, port] = [useScratchFolder(), await findFreePort()];
  const SERVERS = servers.map(({ url }) => `127.0.0.1:${new URL(url).port}`).join(" ");
  const env = { PATH: process.env.PATH, HOME: home, DOMAIN: `localhost:${port}`, SERVERS };
  const config = JSON.parse(
    execFileSync("caddy", ["adapt", "--config", shippedPath("infra/Caddyfile")], { env })
  );
  Object.assign(config.apps.http.servers.srv0, {
    listen: [`127.0.0.1:${port}`],
    automatic_https: { disable_redirects: true }
  });
  config.apps.tls = { automation: { policies: [{ issuers: [{ module: "internal" }] }] } };
  config.apps.pki = { certificate_authorities: { local: { install_trust: false } } };
  config.storage = { module: "file_system", root: home };
  writeFileSync(join(home, "caddy.json"), JSON.stringify(config));

  const child = spawn("caddy", ["run", "--config", join(home, "caddy.json")], { env });
  const exited = once(child, "close");
  let log = "";
  child.stderr.on("data", (data) => (log += data));
  const root = join(home, "pki/authorities/local/root.crt");
  await eventually(
    () => existsSync(root) && log.includes("certificate obtained successfully"),
    "Caddy",
    60_000
  );
  const tls = { ca: readFileSync(root), family: 4 };

  async function call(method, path, { token = "", body = undefined, headers = {} } = {}) {
    const sent = request(`https://localhost:${port}${path}`, {
      ...tls,
      method,
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json", ...headers }
    });
    const [answer] = await once(sent.end(JSON.stringify(body)), "response");
    return { status: answer.statusCode, headers: answer.headers, body: await text(answer) };
  }
  await eventually(() =>
    call("GET", "/ready").then(
      ({ status }) => status === 200,
      () => false
    )
  );
  return { port, tls, call, readLog: () => log, stop: () => child.kill("SIGKILL") && exited };
}
