import { fork } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { act } from "expo-router/testing-library";

/** A real server that holds the sample club, with the `routes` that let `openApp` call it as the host. */
export async function startSampleClub() {
  const child = fork(join(__dirname, "sampleServer.mts"), { execArgv: ["--import", "tsx"] });
  const [{ url, club, profile }] = await once(child, "message");
  const unanswered = new Set();

  async function forward({ route, query, body }) {
    const [method, path] = route.split(" ");
    const headers = {
      authorization: `Bearer ${club.host.token}`,
      ...(body && { "content-type": "application/json" })
    };
    const sent = request(`${url}${path}?${new URLSearchParams(query)}`, { method, headers });
    const [response] = await once(sent.end(JSON.stringify(body)), "response");
    // Parsed here, since an object made outside Jest's sandbox doesn't pass for a plain one.
    const answer = JSON.parse((await text(response)) || "null");
    return response.statusCode < 400 ? answer : { ...answer, refusal: response.statusCode };
  }

  function answer(call) {
    const answering = forward(call).finally(() => unanswered.delete(answering));
    unanswered.add(answering);
    return answering;
  }

  return {
    club,
    profile,
    routes: new Proxy({}, { get: () => answer }),
    /** The app's clock is fake, so it stands still while the server is being waited for. */
    async settle() {
      for (let quiet = 0; quiet < 4; quiet = unanswered.size > 0 ? 0 : quiet + 1) {
        await act(() => Promise.all(unanswered));
        await act(async () => jest.advanceTimersByTime(100));
      }
    },
    close() {
      child.disconnect();
      return once(child, "exit");
    }
  };
}
