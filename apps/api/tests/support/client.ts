import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { SOCKET_PATH } from "@pickleball/shared";
import WebSocket from "ws";

/** Polls until `probe` gives something truthy, and returns that. */
export async function eventually(probe, what = String(probe), timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const found = await probe();
    if (found) return found;
    assert.ok(Date.now() < deadline, `Timed out waiting for ${what}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

async function openSocket(url, token) {
  const socket = new WebSocket(url.replace("http", "ws") + SOCKET_PATH);
  const unread = [];
  const closed = new Promise((resolve) => socket.on("close", resolve));
  socket.on("message", (data) => unread.push(JSON.parse(data)));
  await once(socket, "open");

  const send = (message) => socket.send(JSON.stringify(message));
  /** Takes the first unread message of that type, or that passes that test. */
  const next = (wanted) => {
    const matches = typeof wanted === "string" ? (message) => message.type === wanted : wanted;
    return eventually(
      () => unread.some(matches) && unread.splice(unread.findIndex(matches), 1)[0],
      `${wanted}`
    );
  };
  send({ type: "hello", token });
  await eventually(() => unread.shift() || socket.readyState === WebSocket.CLOSED, "a greeting");
  return {
    socket,
    unread,
    closed,
    send,
    next,
    /** Resolves to the answer: "subscribed" or "error". */
    subscribe(topic) {
      send({ type: "subscribe", topic });
      return next((message) => message.topic === topic);
    },
    /** Waits until all that the server has sent so far is in `unread`. */
    settle() {
      send({ type: "ping" });
      return next("pong");
    }
  };
}

/** Calls the server as one person, or as nobody. Each call resolves to `{ status, body, headers }`. */
export function createClient(url, token?) {
  const call = async (method, path, body?) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" })
      },
      body: JSON.stringify(body)
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    const { status, headers } = response;
    return { status, headers, body: await (isJson ? response.json() : response.text()) };
  };
  return {
    token,
    call,
    get: (path) => call("GET", path),
    post: (path, body?) => call("POST", path, body),
    put: (path, body?) => call("PUT", path, body),
    patch: (path, body?) => call("PATCH", path, body),
    delete: (path, body?) => call("DELETE", path, body),
    connect: () => openSocket(url, token)
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** Signs a new person in through the real routes. `readCode` finds the code that was mailed to an address. */
export async function signUpAt(
  url,
  readCode,
  displayName,
  { email = `${randomUUID()}@example.com`, ...profile } = {}
) {
  const nobody = createClient(url);
  await ok(nobody.post("/auth/email", { email }));
  const { token } = await ok(nobody.post("/auth/verify", { email, code: await readCode(email) }));
  const client = createClient(url, token);
  const { id } = await ok(client.put("/me", { displayName, ...profile }));
  return { ...client, id, email, displayName };
}
