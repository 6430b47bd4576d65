import { applyCommand, currentRound, Refusal, type SessionCommand } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { listEntries } from "../domain/entries.ts";
import { addStep, publishSteps, type Saved } from "./saveSession.ts";

/**
 * Nearly every write is one running score in the current round, which touches nothing but its game. This
 * saves one in a single statement, on condition that the session is still as this server last saw it. For
 * anything else it saves and gives nothing, and the command is left to run under the lock.
 */
export async function runRally(deps: Deps, actorId: string, command: SessionCommand) {
  if (command.type !== "score" || command.status !== "playing") return undefined;
  const seen = deps.stores.rallies.recall(command.sessionId);
  if (!seen || !currentRound(seen.session)?.games.some(({ id }) => id === command.gameId)) return undefined;

  const context = { actorId, queued: true, now: deps.now().toISOString() };
  let saved: Saved = { session: seen.session, deltas: [] };
  try {
    saved = addStep(saved, applyCommand(seen.session, command, context), [command.id]);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  const [game] = saved.deltas[0]?.change.games ?? [];
  const [entry] = listEntries(seen.session, command, context);
  const stored = game && entry && (await deps.stores.rallies.save(seen.stamp, saved.session, game, entry));
  if (!stored) return undefined;
  publishSteps(deps, saved, stored.token);
  return saved;
}
