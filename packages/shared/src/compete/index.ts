export * from "./league.ts";
export * from "./schedule.ts";
export * from "./team.ts";
export * from "./tournament.ts";
