export * from "./rallyRecord.ts";
export * from "./serve.ts";
export * from "./spokenScore.ts";
