import { randomUUID } from "node:crypto";

import { ok } from "../../support/client.ts";

export const TEAM_NAMES = ["Dinkers", "Lobsters", "Kitchen Crew", "Net Gains"];

export const memberOf = (person) => ({ profileId: person.id, name: "Member" });

/** A league of four teams. `rosters` gives the accounts in each. */
export async function createLeague(admin, rosters = [], fields = {}) {
  const start = { startsAt: "2027-03-02T18:00:00-06:00", timeZone: "America/Chicago", weekCount: 6 };
  let league = await ok(
    admin.post("/leagues", { name: "Tuesday Ladder", season: "Spring", ...start, ...fields })
  );
  for (const [index, name] of TEAM_NAMES.entries()) {
    const members = [...(rosters[index] ?? []).map(memberOf), { name: `Guest ${index + 1}` }];
    league = await ok(admin.put(`/leagues/${league.id}/teams/${randomUUID()}`, { name, members }));
  }
  return { ...league, path: `/leagues/${league.id}` };
}

export async function startWeek(admin, league, week) {
  const { weeks } = await ok(admin.post(`${league.path}/weeks/${week}/start`));
  return weeks[week - 1].sessionId;
}

/** Gives every game the same final, and returns the finished session. */
export async function playOut(host, sessionId, scoreA, scoreB) {
  for (;;) {
    const session = await ok(host.get(`/sessions/${sessionId}`));
    if (session.status !== "live") return session;
    for (const game of session.rounds.at(-1).games.filter((it) => it.status !== "final")) {
      await ok(host.post(`/games/${game.id}/score`, { scoreA, scoreB }));
    }
  }
}
