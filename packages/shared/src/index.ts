export * from "./accounts/index.ts";
export * from "./common/index.ts";
export * from "./venues/index.ts";
export * from "./session/index.ts";
