import {
  diffSessions,
  noticesFor,
  personTopic,
  sessionTopic,
  spectatorTopic,
  toSessionSummary,
  toSpectatorCourts,
  toSpectatorView,
  type Session,
  type SessionDelta,
  type SpectatorCourtsMessage,
  type SpectatorMessage
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { sendNotices } from "../../notices/application/notices.ts";
import { findDueAt } from "../domain/dueAt.ts";
import { emptyLog, type CommandLog } from "../domain/entries.ts";
import { compareMembers, listMembers } from "../domain/members.ts";
import { onlyMoveRunningScores } from "../domain/runningScores.ts";

export interface Saved {
  session: Session;
  deltas: SessionDelta[];
}

/** Gives a changed session its next version, and the delta that leads to it. */
export function addStep(saved: Saved, next: Session, commandIds: string[]): Saved {
  if (next === saved.session) return saved;
  const change = diffSessions(saved.session, next);
  const version = saved.session.version + 1;
  const type = change.rounds.length + change.removedRoundIds.length > 0 ? "round" : "standings";
  return {
    session: { ...next, version },
    deltas: [...saved.deltas, { type, sessionId: next.id, version, commandIds, change }]
  };
}

export function announceListChange(tx: Deps, ...sessions: Session[]) {
  for (const profileId of new Set(sessions.flatMap((session) => [...listMembers(session).keys()]))) {
    tx.publish(personTopic(profileId), { type: "changed", tags: ["Sessions"] });
  }
}

const describeListing = (session: Session) => JSON.stringify({ ...toSessionSummary(session), version: 0 });

async function notifyMembers(tx: Deps, before: Session, after: Session) {
  const notices = noticesFor(before, after);
  // Someone who was away hears only of the court that they are on now.
  const calledIds = notices.filter((it) => it.kind === "next_court").map((it) => it.profileId);
  const hasEnded = before.status === "live" && after.status !== "live";
  if (hasEnded) await tx.stores.notices.removeCourtCalls(after.id);
  else if (calledIds.length > 0) await tx.stores.notices.removeCourtCalls(after.id, calledIds);
  await sendNotices(tx, notices);
}

/** A running score spares spectators the standings, which are most of a large session's view. */
export function publishSteps(deps: Deps, { session, deltas }: Saved, token: string | null) {
  for (const delta of deltas) deps.publish(sessionTopic(session.id), delta);
  if (!token) return;
  deps.publish<SpectatorMessage | SpectatorCourtsMessage>(
    spectatorTopic(token),
    onlyMoveRunningScores(deltas)
      ? { type: "spectatorCourts", token, courts: toSpectatorCourts(session) }
      : { type: "spectator", token, view: toSpectatorView(session) }
  );
}

function announceMembers(tx: Deps, before: Session, after: Session) {
  const { changed, removedIds } = compareMembers(before, after);
  if (removedIds.length > 0) tx.recheck(sessionTopic(after.id));
  if (changed.length + removedIds.length > 0 || describeListing(before) !== describeListing(after)) {
    announceListChange(tx, before, after);
  }
}

/** Stores the steps taken from locked sessions, and tells everyone concerned once they commit. */
export async function saveSteps(tx: Deps, taken: (Saved & { before: Session; log: CommandLog })[]) {
  const now = tx.now().toISOString();
  const saves = taken.map((it) => ({ ...it, after: it.session, dueAt: findDueAt(it.session, now) }));
  const tokens = await tx.stores.sessions.save(saves);
  for (const save of saves) {
    publishSteps(tx, save, tokens.get(save.after.id) ?? null);
    announceMembers(tx, save.before, save.after);
    await notifyMembers(tx, save.before, save.after);
  }
  const followed = saves.filter(({ deltas }) => !onlyMoveRunningScores(deltas));
  if (followed.length === 0) return;
  for (const { sessionHooks } of tx.features) await sessionHooks?.changed?.(tx, followed);
}

/** Locks sessions and makes a change that no command makes, such as new hosts. `revise` keeps their order. */
export async function reviseSessions(
  tx: Deps,
  ids: string[],
  revise: (batch: Session[]) => Session[] | Promise<Session[]>
) {
  for await (const batch of await tx.stores.sessions.lockInBatches(ids)) {
    const revised = await revise(batch);
    const taken = batch
      .map((before, at) => ({
        ...addStep({ session: before, deltas: [] }, revised[at] ?? before, []),
        before,
        log: emptyLog()
      }))
      .filter(({ deltas }) => deltas.length > 0);
    if (taken.length > 0) await saveSteps(tx, taken);
  }
}
