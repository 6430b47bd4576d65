import {
  findGame,
  Refusal,
  toSessionView,
  wholePage,
  type ScoreBody,
  type Session,
  type SessionIntent
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { findVisibleSession, readSession } from "./access.ts";
import { settleSession } from "./autoAdvance.ts";
import { runSessionCommand } from "./runCommands.ts";

const noSuchGame = () => new Refusal("not_found", "No such game");

export async function directSession(deps: Deps, id: string, viewerId: string, intent: SessionIntent) {
  const { session } = await runSessionCommand(deps, id, viewerId, intent);
  return toSessionView(session);
}

export async function advanceSession(
  deps: Deps,
  id: string,
  viewerId: string,
  body: { afterRound?: number; voidUnfinished?: boolean }
) {
  const afterRound = body.afterRound ?? (await readSession(deps, id, viewerId)).rounds.length;
  return directSession(deps, id, viewerId, { type: "advance", ...body, afterRound });
}

async function readSessionOfGame(deps: Deps, gameId: string, viewerId: string): Promise<Session> {
  const session = await findVisibleSession(deps, await deps.stores.sessions.findIdByGame(gameId), viewerId);
  if (!session) throw noSuchGame();
  return session;
}

export async function scoreGame(deps: Deps, gameId: string, viewerId: string, body: ScoreBody) {
  const { id } = await readSessionOfGame(deps, gameId, viewerId);
  const { enteredAt: at, ...score } = body;
  const { session } = await runSessionCommand(deps, id, viewerId, { type: "score", gameId, at, ...score });
  await settleSession(deps, session);
  const found = findGame(session, gameId);
  if (!found) throw noSuchGame();
  return found.game;
}

export async function listGameEntries(deps: Deps, gameId: string, viewerId: string) {
  const { id } = await readSessionOfGame(deps, gameId, viewerId);
  return wholePage(await deps.stores.sessionLog.listForGame(id, gameId));
}
