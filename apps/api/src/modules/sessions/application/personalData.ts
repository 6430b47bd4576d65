import {
  applyCommand,
  forgetPerson,
  formatLabel,
  groupBy,
  SERVER_ACTOR,
  toSessionSummary,
  type NewNotice,
  type Session
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import type { PersonalData } from "../../../feature.ts";
import { sendNotices } from "../../notices/application/notices.ts";
import { reviseSessions } from "./saveSession.ts";

const HANDOVER = {
  kind: "handover",
  title: "You are now the host",
  body: "The host of your session deleted their account, so it has passed to you."
} as const;

const isOpen = ({ status }: Session) => status === "draft" || status === "live";

type Staffing = Pick<Session, "id" | "hostId" | "coHostIds" | "players">;

/**
 * Gives a function from one of the sessions to who could host it: co-hosts, then players in the order they
 * were added, then those expected, and last those who have gone home.
 */
async function loadSuccessors(deps: Deps, sessions: Staffing[]) {
  const sessionIds = sessions.map(({ id }) => id);
  const hooks = sessionIds.length > 0 ? deps.features.map((it) => it.sessionHooks) : [];
  const expected = await Promise.all(hooks.map((it) => it?.listExpected?.(deps, sessionIds) ?? []));
  const expectedAt = groupBy(expected.flat(), (it) => it.sessionId);
  return ({ id: sessionId, hostId, coHostIds, players }: Staffing) => {
    const idsOf = (hasLeft: boolean) =>
      players.filter((it) => (it.presence === "left") === hasLeft).flatMap((it) => it.profileId ?? []);
    const expectedIds = (expectedAt.get(sessionId) ?? []).map((it) => it.profileId);
    const ids = [...coHostIds, ...idsOf(false), ...expectedIds, ...idsOf(true)];
    return [...new Set(ids)].filter((id) => id !== hostId);
  };
}

function handOver(session: Session, hostId: string | undefined, now: string): Session {
  if (hostId) return { ...session, hostId, coHostIds: session.coHostIds.filter((id) => id !== hostId) };
  const type = session.status === "live" ? "finish" : "cancel";
  const command = { type, id: session.id, sessionId: session.id, at: now } as const;
  return applyCommand(session, command, { actorId: SERVER_ACTOR, now });
}

/** An ended session passes to nobody: that would let a player rewrite its results. */
async function leaveSessions(
  tx: Deps,
  sessions: Session[],
  profileId: string,
  chosen: Record<string, string>
) {
  const duties = sessions.filter((it) => it.hostId === profileId && isOpen(it));
  const listSuccessorIds = await loadSuccessors(tx, duties);
  const notices: NewNotice[] = [];
  const left = sessions.map((session) => {
    if (!duties.includes(session)) return forgetPerson(session, profileId);
    const successorIds = listSuccessorIds(session);
    const hostId = successorIds.find((id) => id === chosen[session.id]) ?? successorIds[0];
    if (hostId) notices.push({ ...HANDOVER, profileId: hostId, sessionId: session.id });
    return forgetPerson(handOver(session, hostId, tx.now().toISOString()), profileId);
  });
  await sendNotices(tx, notices);
  return left;
}

function describePart(session: Session, profileId: string) {
  const { playerNames: _others, hostId, ...summary } = toSessionSummary(session);
  const players = session.players.filter((player) => player.profileId === profileId);
  const isTheirs = (id: string) => players.some((player) => player.id === id);
  const games = session.rounds.flatMap((round) =>
    round.games
      .filter((game) => game.sideA.some(isTheirs) || game.sideB.some(isTheirs))
      .map(({ id, court, sideA, sideB, scoreA, scoreB, status }) => {
        return { id, round: round.number, court, sideA, sideB, scoreA, scoreB, status };
      })
  );
  return { ...summary, isHost: hostId === profileId, players, games };
}

export const sessionPersonalData: PersonalData = {
  async listDuties(deps, profileId) {
    const rows = await deps.stores.sessionLists.listOpenHosted(profileId);
    const hosted = rows.map(({ head, players }) => ({ ...head, players }));
    const successors = hosted.map(await loadSuccessors(deps, hosted));
    const people = await deps.stores.profiles.findPeople([...new Set(successors.flat())]);
    const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
    const tournamentIds = new Set((await deps.stores.tournaments.listFor(profileId)).map(({ id }) => id));
    return hosted.map((session, index) => {
      const kind = tournamentIds.has(session.id) ? "tournament" : "session";
      return {
        id: session.id,
        kind,
        title: session.theme ?? formatLabel(session.format),
        candidates: (successors[index] ?? []).map((id) => ({ id, displayName: names.get(id) ?? "" })),
        withoutSuccessor: `The ${kind} ${session.status === "live" ? "finishes" : "is cancelled"}`
      };
    });
  },

  async gather({ stores }, profileId) {
    const ids = await stores.sessionLists.listIdsMentioning(profileId);
    const sessions = [];
    for await (const batch of await stores.sessions.findInBatches(ids)) {
      sessions.push(...batch.map((session) => describePart(session, profileId)));
    }
    return { sessions, scoreEntries: await stores.sessionLog.listEnteredBy(profileId) };
  },

  async erase(tx, profileId, chosen) {
    const ids = await tx.stores.sessionLists.listIdsMentioning(profileId);
    await reviseSessions(tx, ids, (batch) => leaveSessions(tx, batch, profileId, chosen));
  }
};
