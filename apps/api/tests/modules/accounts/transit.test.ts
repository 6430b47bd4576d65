import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync, rmSync } from "node:fs";
import { get } from "node:https";
import { join } from "node:path";
import { test } from "node:test";
import WebSocket from "ws";

import { planTransit } from "../../../src/http/transit.ts";
import { readSettings } from "../../../src/settings.ts";
import { ok } from "../../support/client.ts";
import { makeScratchFolder, startTestServer } from "../../support/testServer.ts";

const plan = (environment) => () => planTransit(readSettings(environment));

test("beyond loopback the server needs encryption and mail, and says how to get them", () => {
  const exposed = { HOST: "0.0.0.0" };
  const SMTP_URL = "smtp://127.0.0.1";
  assert.throws(plan(exposed), /TLS_CERT_FILE.*TRUST_PROXY.*SMTP_URL/s);
  assert.throws(plan({ ...exposed, SMTP_URL }), /TLS_CERT_FILE/);
  assert.throws(plan({ ...exposed, TRUST_PROXY: "loopback" }), /SMTP_URL/);
  assert.throws(
    plan({ ...exposed, TRUST_PROXY: "loopback", SMTP_URL, PUBLIC_URL: "http://club.test" }),
    /https/
  );
  assert.doesNotThrow(plan({ ...exposed, TRUST_PROXY: "10.0.0.0/8, ::1", SMTP_URL }));
  assert.doesNotThrow(plan({ ...exposed, DEV_MODE: "1" }));
  assert.doesNotThrow(plan({}));
});

test("half a certificate, a missing file and a proxy that is not an address are refused by name", () => {
  assert.throws(plan({ TLS_KEY_FILE: "key.pem" }), /Set both/);
  assert.throws(plan({ TLS_CERT_FILE: "absent.pem", TLS_KEY_FILE: "absent.pem" }), /absent\.pem/);
  assert.throws(plan({ TRUST_PROXY: "true" }), /TRUST_PROXY/);
});

test("with a certificate the server speaks HTTPS and WSS, and nothing plain", async (t) => {
  const folder = makeScratchFolder();
  t.after(() => rmSync(folder, { recursive: true }));
  const [TLS_CERT_FILE, TLS_KEY_FILE] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const request =
    "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...request.split(" "), "-out", TLS_CERT_FILE, "-keyout", TLS_KEY_FILE], {
    stdio: "ignore"
  });
  const server = await startTestServer({ environment: { TLS_CERT_FILE, TLS_KEY_FILE } });
  t.after(server.close);
  const ca = readFileSync(TLS_CERT_FILE);

  const [response] = await once(get(`${server.url}/health`, { ca, agent: false }), "response");
  response.resume();
  assert.equal(response.statusCode, 200);
  assert.match(response.headers["strict-transport-security"], /max-age/);
  assert.match(response.headers["content-security-policy"], /frame-ancestors 'none'/);

  const socket = new WebSocket(`${server.url.replace("https", "wss")}/socket`, { ca });
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "hello" }));
  assert.equal(JSON.parse((await once(socket, "message"))[0]).type, "ready");
  socket.close();
  await assert.rejects(fetch(`${server.url.replace("https", "http")}/health`));
});

test("wrong guesses lock out one client behind the proxy, and the phones' association files are served", async (t) => {
  const ANDROID_CERT_SHA256 = Array(32).fill("AB").join(":");
  const server = await startTestServer({
    environment: { TRUST_PROXY: "loopback", IOS_APP_ID: "TEAM123456.org.club", ANDROID_CERT_SHA256 }
  });
  t.after(server.close);
  const guessFrom = async (client) => {
    const payload = { email: "ann@example.com", code: "000000" };
    const headers = { "x-forwarded-for": client };
    return (await server.app.inject({ method: "POST", url: "/auth/verify", headers, payload })).statusCode;
  };
  for (let guess = 0; guess < 300; guess++) assert.equal(await guessFrom("192.0.2.1"), 401);
  assert.deepEqual([await guessFrom("192.0.2.1"), await guessFrom("192.0.2.2")], [429, 401]);

  const apple = await ok(server.nobody.get("/.well-known/apple-app-site-association"));
  assert.deepEqual(apple.webcredentials.apps, ["TEAM123456.org.club"]);
  const [android] = await ok(server.nobody.get("/.well-known/assetlinks.json"));
  assert.deepEqual(android.target.sha256_cert_fingerprints, [ANDROID_CERT_SHA256]);
});
