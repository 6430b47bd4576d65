import {
  applyCommand,
  forgetPerson,
  formatLabel,
  lineupIds,
  SERVER_ACTOR,
  toSessionSummary,
  type Session
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import type { PersonalData } from "../../../feature.ts";
import { sendNotices } from "../../notices/application/notices.ts";
import { saveSession } from "./saveSession.ts";

const isOpen = ({ status }: Session) => status === "draft" || status === "live";

/** Co-hosts, then players in the order they were added, then those expected, and last those who have gone home. */
async function listSuccessorIds(deps: Deps, { id: sessionId, hostId, coHostIds, players }: Session) {
  const idsOf = (hasLeft: boolean) =>
    players.filter((it) => (it.presence === "left") === hasLeft).flatMap((it) => it.profileId ?? []);
  const expected = await Promise.all(
    deps.features.map((it) => it.sessionHooks?.listExpectedIds?.(deps, sessionId) ?? [])
  );
  const ids = [...coHostIds, ...idsOf(false), ...expected.flat(), ...idsOf(true)];
  return [...new Set(ids)].filter((id) => id !== hostId);
}

const findSessionsOf = async (deps: Deps, profileId: string) =>
  deps.stores.sessions.findMany(await deps.stores.sessionLists.listIdsMentioning(profileId));

/** An ended session passes to nobody: that would let a player rewrite its results. */
async function handOver(tx: Deps, session: Session, chosenId: string | undefined): Promise<Session> {
  const successorIds = await listSuccessorIds(tx, session);
  const hostId = successorIds.find((id) => id === chosenId) ?? successorIds[0];
  if (!hostId) {
    const now = tx.now().toISOString();
    const type = session.status === "live" ? "finish" : "cancel";
    const command = { type, id: session.id, sessionId: session.id, at: now } as const;
    return applyCommand(session, command, { actorId: SERVER_ACTOR, now });
  }
  await sendNotices(tx, [
    {
      profileId: hostId,
      sessionId: session.id,
      kind: "handover",
      title: "You are now the host",
      body: "The host of your session deleted their account, so it has passed to you."
    }
  ]);
  return { ...session, hostId, coHostIds: session.coHostIds.filter((id) => id !== hostId) };
}

function describePart(session: Session, profileId: string) {
  const { playerNames: _others, hostId, ...summary } = toSessionSummary(session);
  const players = session.players.filter((player) => player.profileId === profileId);
  const games = session.rounds.flatMap((round) =>
    round.games
      .filter((game) => players.some((player) => lineupIds(game).includes(player.id)))
      .map(({ id, court, sideA, sideB, scoreA, scoreB, status }) => {
        return { id, round: round.number, court, sideA, sideB, scoreA, scoreB, status };
      })
  );
  return { ...summary, isHost: hostId === profileId, players, games };
}

export const sessionPersonalData: PersonalData = {
  async listDuties(deps, profileId) {
    const hosted = (await findSessionsOf(deps, profileId)).filter(
      (it) => it.hostId === profileId && isOpen(it)
    );
    const successors = await Promise.all(hosted.map((session) => listSuccessorIds(deps, session)));
    const people = await deps.stores.profiles.findPeople([...new Set(successors.flat())]);
    const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
    return hosted.map((session, index) => ({
      id: session.id,
      kind: "session",
      title: session.theme ?? formatLabel(session.format),
      candidates: (successors[index] ?? []).map((id) => ({ id, displayName: names.get(id) ?? "" })),
      withoutSuccessor: session.status === "live" ? "The session finishes" : "The session is cancelled"
    }));
  },

  gather: async (deps, profileId) => ({
    sessions: (await findSessionsOf(deps, profileId)).map((session) => describePart(session, profileId)),
    scoreEntries: await deps.stores.sessionLog.listEnteredBy(profileId)
  }),

  async erase(tx, profileId, chosen) {
    const ids = await tx.stores.sessionLists.listIdsMentioning(profileId);
    // Read again one by one, since another feature's hook may change a later session when this one is saved.
    for (const { id } of await tx.stores.sessions.lockMany(ids)) {
      const session = await tx.stores.sessions.find(id);
      if (!session) continue;
      const isDuty = session.hostId === profileId && isOpen(session);
      const passed = isDuty ? await handOver(tx, session, chosen[id]) : session;
      await saveSession(tx, session, forgetPerson(passed, profileId));
    }
  }
};
