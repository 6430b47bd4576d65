import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import {
  currentRound,
  findGame,
  findOwnPlayer,
  isGameOver,
  lineupIds,
  listDisputedFinals,
  listRoundConflicts,
  newSessionSchema,
  SESSION_FORMATS
} from "@pickleball/shared";

import { overWire, settle, startPhone } from "./simulatedPhone.ts";

function createRandom(seed) {
  let state = (seed * 7919 + 1) % 2147483647;
  const below = (count) => (state = (state * 48271) % 2147483647) % count;
  return { below, chance: (percent) => below(100) < percent, pick: (items) => items[below(items.length)] };
}

function chooseHostIntent(session, { below, pick }) {
  const round = currentRound(session);
  const [game, player] = [pick(round.games), pick(session.players)];
  const [conflict] = listRoundConflicts(session);
  const incoming = { id: randomUUID(), guestName: "Guest" };
  if (conflict && below(3) === 0) return { type: "chooseRound", roundId: pick(Object.values(conflict)).id };
  return (
    [
      { type: "addPlayers", players: [incoming] },
      { type: "substitute", gameId: game.id, outId: pick(lineupIds(game)) ?? player.id, incoming },
      { type: "swap", roundId: round.id, playerIds: [player.id, pick(session.players).id] },
      { type: "redraw", roundId: round.id },
      { type: "voidGame", gameId: game.id },
      { type: "score", gameId: pick(pick(session.rounds).games).id, scoreA: below(10), scoreB: 11 },
      below(4) === 0 && { type: "finish" }
    ][below(12)] || { type: "advance", afterRound: round.number, voidUnfinished: below(2) === 0 }
  );
}

function chooseIntent(session, profileId, random) {
  const { games } = currentRound(session);
  const me = findOwnPlayer(session, profileId);
  if (!me && random.chance(50)) return chooseHostIntent(session, random);
  if (me && random.chance(10)) {
    return {
      type: "setPresence",
      playerId: me.id,
      presence: me.presence === "active" ? "resting" : "active"
    };
  }
  const game = games.find((it) => (me ? lineupIds(it).includes(me.id) : !isGameOver(it))) ?? games[0];
  const score = random.chance(25) ? { scoreA: 1 + random.below(9), status: "playing" } : { scoreA: 11 };
  return { type: "score", gameId: game.id, scoreB: random.below(4), ...score };
}

function planSession(players, random) {
  const format = random.pick(SESSION_FORMATS);
  const count = { single_court: 4, team_rally: 9, singles: 5 }[format] ?? 5 + random.below(5);
  const teamIds = format === "team_rally" ? [1, 2, 3, 4].map(() => randomUUID()) : [];
  return newSessionSchema.parse({
    format,
    seed: random.below(1000),
    courts: format === "single_court" ? 1 : 2,
    autoAdvance: random.chance(70),
    roundLimit: random.pick([null, 3, 5]),
    timeLimitMin: random.pick([null, null, 5]),
    players: Array.from({ length: count }, (_, index) => ({
      profileId: players[index]?.id,
      guestName: `Player ${index}`,
      teamId: teamIds[index % 4]
    }))
  });
}

const sidesOf = ({ sideA, sideB }) => [sideA.toSorted(), sideB.toSorted()];

/** Every final is in the session, or was corrected by its author, or was put in front of someone. */
function checkFinals(session, entered, refusedIds, notices) {
  const accepted = entered.filter((it) => it.lineup && !refusedIds.has(it.id));
  for (const entry of accepted.filter((it) => it.type === "score" && it.status !== "playing")) {
    const { game, round } = findGame(session, entry.gameId) ?? assert.fail("a scored game is gone");
    const others = accepted.filter((it) => it.gameId === game.id && it !== entry && it.status !== "playing");
    const later = others.filter((it) => entered.indexOf(it) > entered.indexOf(entry));
    const isRepeat = (it) => it.scoreA === entry.scoreA && it.scoreB === entry.scoreB;
    if (game.entryId === entry.id) {
      assert.deepEqual(sidesOf(game), sidesOf(entry.lineup), "a score landed on another line-up");
      const beaten = later.filter((it) => game.otherFinals.some((final) => final.id === it.id));
      const wasVoided = others.some((it) => it.type === "voidGame");
      assert.ok(beaten.length === 0 || wasVoided, "an earlier entry beat a later one");
    } else {
      const isKept = game.otherFinals.some((final) => final.id === entry.id);
      const isSettled = later.some(
        (it) => it.by === entry.by || (it.by === session.hostId && it.seen.includes(entry.id))
      );
      assert.ok(isKept || isSettled || others.some(isRepeat), "a final was lost");
    }
    if (listDisputedFinals(game).length > 0) assert.ok(notices.has("score_conflict"), "the host wasn't told");
    if (listRoundConflicts(session).some((it) => it.other === round))
      assert.ok(notices.has("round_conflict"));
  }
}

/**
 * One night on five phones, two of them the host's, over a network that loses, repeats and reorders.
 * `world` is the server: its people, its clock, and its sync route with the deltas that each call publishes.
 */
export async function simulateNight(world, seed, stepCount = 120) {
  const random = createRandom(seed);
  const [host, ...players] = world.people;
  const phones = [];
  for (const person of [host, host, ...players]) {
    const skewMs = random.pick([0, 0, 90_000, -90_000, 86_400_000, -3_600_000]);
    phones.push(
      Object.assign(await startPhone(person, () => world.now() + skewMs), { inbox: [], isOnline: true })
    );
  }
  const plan = planSession(players, random);
  const [entered, repeats] = [[], []];

  async function serve(person, request) {
    const { reply, deltas } = await world.sync(person, request);
    for (const phone of phones) if (phone.isOnline) phone.inbox.push(...overWire(deltas));
    return overWire(reply);
  }
  async function syncCleanly(phone) {
    void phone.client.catchUp([plan.id]);
    while (phone.call) await phone.answer(await serve(phone.person, phone.call.request));
  }
  async function act(phone) {
    const session = phone.client.find(plan.id);
    if (!session || !currentRound(session)) return;
    world.pass(10_000);
    const known = new Set(phone.ledger.read().outbox.map((it) => it.id));
    const isDue = phone.client.findDue(session);
    await (
      isDue
        ? phone.client.runDue(plan.id)
        : phone.client.send(plan.id, chooseIntent(session, phone.person.id, random))
    ).catch((error) => assert.equal(error.name, "Refusal", error.stack));
    const added = phone.ledger.read().outbox.filter((it) => !known.has(it.id));
    entered.push(...added.map((command) => ({ ...command, by: phone.person.id })));
  }
  async function moveRequest(phone) {
    if (!phone.call) void phone.client.flush();
    const { call, person } = phone;
    if (!call) return;
    if (!phone.isOnline || random.chance(10)) return phone.answer(new Error("request lost"));
    if (random.chance(15)) repeats.push([person, call.request]);
    // A reply is held for a step, so that deltas and taps can overtake it.
    if (!call.reply) call.reply = await serve(person, call.request);
    else await phone.answer(random.chance(20) ? new Error("reply lost") : call.reply);
  }
  async function moveDeltas(phone) {
    while (phone.inbox.length > 0) {
      const [delta] = phone.inbox.splice(random.chance(15) ? random.below(phone.inbox.length) : 0, 1);
      for (let copies = random.pick([0, 1, 1, 1, 1, 1, 1, 2]); copies > 0; copies--)
        phone.client.receive(delta);
    }
  }

  phones[0].client.create(plan);
  await phones[0].client.send(plan.id, { type: "start" });
  for (const phone of phones) await syncCleanly(phone);

  for (let step = 0; step < stepCount; step++) {
    world.pass(20);
    const phone = random.pick([phones[0], phones[0], ...phones]);
    const roll = random.below(100);
    if (roll < 45) await act(phone);
    else if (roll < 52) phone.isOnline = !phone.isOnline;
    else if (roll < 56) await phone.restart();
    else if (roll < 60 && repeats.length > 0) await serve(...random.pick(repeats));
    await moveRequest(random.pick([phone, random.pick(phones)]));
    await moveRequest(phone);
    await moveDeltas(random.pick(phones));
    await settle();
  }

  for (const phone of phones) if (phone.call) await phone.answer(new Error("request lost"));
  for (const phone of [...phones, ...phones]) await syncCleanly(phone);
  const { sessions } = await serve(host, { commands: [], have: [{ id: plan.id, version: null }] });
  for (const phone of phones) {
    await phone.restart();
    assert.deepEqual(phone.ledger.read().outbox, []);
    assert.deepEqual(phone.client.find(plan.id), sessions[0], "a phone disagrees with the server");
  }
  const refused = phones.flatMap((phone) => phone.ledger.read().refused);
  const notices = (await world.listNotices(host)).filter((notice) => notice.sessionId === plan.id);
  checkFinals(
    sessions[0],
    entered,
    new Set(refused.map((it) => it.command.id)),
    new Set(notices.map((it) => it.kind))
  );
  return { session: sessions[0], entered, refused };
}
