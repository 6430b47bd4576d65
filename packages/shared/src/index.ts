export * from "./accounts/index.ts";
export * from "./common/index.ts";
