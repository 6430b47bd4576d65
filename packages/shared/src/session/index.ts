export * from "./contract/change.ts";
export * from "./contract/commands.ts";
export * from "./contract/newSession.ts";
export * from "./contract/notices.ts";
export * from "./contract/routes.ts";
export * from "./contract/spectator.ts";
export * from "./contract/sync.ts";
export * from "./model/round.ts";
export * from "./model/session.ts";
export * from "./model/settings.ts";
export * from "./model/scoreRule.ts";

export { applyCommand, attachDraw, newPlayersIn, profileIdsIn } from "./engine/applyCommand.ts";
export { isSessionHost, isSessionMember, SERVER_ACTOR, type CommandContext } from "./engine/context.ts";
export { isDrawCommand } from "./engine/drawing.ts";
export { forgetPerson } from "./engine/forget.ts";
export { createSession } from "./engine/lifecycle.ts";
export * from "./engine/limits.ts";
export {
  activePlayers,
  currentRound,
  findGame,
  isGameOver,
  isRoundComplete,
  lineupIds,
  roundHasScores
} from "./engine/lookup.ts";
export { findPlayerLimit } from "./engine/roster.ts";
export { describeEntry, listDisputedFinals } from "./engine/scoring.ts";
export { listRoundConflicts, type RoundConflict } from "./engine/versions.ts";

export * from "./formats/bracket.ts";
export { isKnockout } from "./formats/teams.ts";
export { scheduleRoundRobin } from "./formats/fixtures.ts";
export { formatLabel } from "./formats/index.ts";
export { listCourtStyles } from "./formats/singleCourt.ts";

export * from "./standings/rank.ts";
export * from "./standings/sessionStandings.ts";

export * from "./views/assignment.ts";
export * from "./views/estimate.ts";
export * from "./views/fairness.ts";
export * from "./views/notices.ts";
export * from "./views/present.ts";
