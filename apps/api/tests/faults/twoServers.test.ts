import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { sessionTopic, SOCKET_SIGNED_OUT } from "@pickleball/shared";

import {
  accounts,
  command,
  currentGames,
  guests,
  read,
  score,
  startSession,
  sync
} from "../modules/sessions/support.ts";
import { createClient, eventually, ok } from "../support/client.ts";
import { PHOTO } from "../support/club.ts";
import { spawnServer } from "../support/serverProcess.ts";
import { createPostgresDatabase, POSTGRES_URL } from "../support/testDatabase.ts";
import { lacksRedis, startOwnRedis } from "../support/testRedis.ts";
import { connectPhone } from "./connectedPhone.ts";

describe(
  "two servers on one PostgreSQL and one Redis",
  { skip: POSTGRES_URL ? lacksRedis() : "needs TEST_DATABASE_URL" },
  () => {
    let database, redis, first, second;
    const onSecond = (person) => createClient(second.url, person.token);

    before(async () => {
      [database, redis] = await Promise.all([createPostgresDatabase(), startOwnRedis()]);
      const start = () => spawnServer({ DATABASE_URL: database.url, REDIS_URL: redis.url });
      [first, second] = await Promise.all([start(), start()]);
    });
    after(async () => {
      await Promise.all([first.close("SIGKILL"), second.close("SIGKILL"), redis.stop()]);
      await database.drop();
    });

    async function followOnSecond(person, session) {
      const socket = await onSecond(person).connect();
      assert.equal((await socket.subscribe(sessionTopic(session.id))).type, "subscribed");
      return socket;
    }

    test("a score entered on one reaches a socket on the other, and finals that race draw each round once", async () => {
      const host = await first.signUp("Host");
      let session = await startSession(host, {
        format: "king_court",
        courts: 4,
        autoAdvance: true,
        players: guests(16)
      });
      const startVersion = session.version;
      const socket = await followOnSecond(host, session);
      await ok(score(host, currentGames(session)[0], 4, 2, { status: "playing" }));
      assert.equal((await socket.next("standings")).change.games[0].scoreA, 4);

      for (let round = 1; round <= 10; round++) {
        await Promise.all(
          currentGames(session).map((game, at) => ok(score(at % 2 ? host : onSecond(host), game, 11, at)))
        );
        session = await read(round % 2 ? host : onSecond(host), session);
        assert.deepEqual([session.rounds.length, session.asideRounds], [round + 1, []]);
      }
      assert.equal(session.version, startVersion + 1 + 10 * 5);
      await eventually(() => socket.unread.filter(({ change }) => change).length >= 10 * 5);
      assert.equal(new Set(socket.unread.flatMap(({ version }) => version ?? [])).size, 10 * 5);
      assert.equal(socket.unread.filter(({ type }) => type === "round").length, 10);
    });

    test("a photo saved on one is served by the other", async () => {
      const { photoUrl } = await ok((await first.signUp("Ann")).put("/me/photo", { base64: PHOTO }));
      const [saved, served] = await Promise.all([first, second].map(({ nobody }) => nobody.get(photoUrl)));
      assert.deepEqual(
        [served.status, served.headers.get("content-type"), served.body],
        [200, "image/jpeg", saved.body]
      );
    });

    test("a removal on one ends a subscription on the other, and a sign-out closes the socket", async () => {
      const [host, ann] = [await first.signUp("Host"), await first.signUp("Ann")];
      const draft = await ok(host.post("/sessions", { players: accounts(ann) }));
      const socket = await followOnSecond(ann, draft);
      await sync(host, [command(draft, { type: "removePlayer", playerId: draft.players[0].id })]);
      assert.equal((await socket.next("error")).topic, sessionTopic(draft.id));
      await ok(ann.post("/auth/sign-out"));
      assert.equal(await socket.closed, SOCKET_SIGNED_OUT);
    });

    test("they share their rate limits", async () => {
      const askForCode = async ({ nobody }) =>
        (await nobody.post("/auth/email", { email: "bo@example.com" })).status;
      for (let tries = 0; tries < 20 && (await askForCode(first)) === 200; tries++);
      assert.equal(await askForCode(second), 429);
    });

    test("without Redis scores still go in, and once it is back a phone has what it missed", async (t) => {
      const [host, ann] = [await first.signUp("Host"), await first.signUp("Ann")];
      const session = await startSession(host);
      const [game] = currentGames(session);
      const phone = await connectPhone(t, host, second.url, session.id);
      const annsSocket = await onSecond(ann).connect();

      await redis.stop();
      await ok(score(host, game, 5, 3, { status: "playing" }));
      await ok(ann.post("/auth/sign-out"));
      assert.equal(phone.firstGame().scoreA, 0);

      await redis.start();
      await eventually(() => phone.firstGame().scoreA === 5, "the missed score");
      await annsSocket.closed;
      await ok(score(host, game, 11, 3));
      await eventually(() => phone.firstGame().scoreA === 11, "the next score");
    });

    test("without Redis each server still keeps to the rate limits", async () => {
      await redis.stop();
      const statuses = [];
      while (statuses.length < 6)
        statuses.push((await first.nobody.post("/auth/email", { email: "cy@example.com" })).status);
      assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);
    });
  }
);
