export * from "./accounts/index.ts";
export * from "./common/index.ts";
export * from "./courtside/index.ts";
export * from "./session/index.ts";
export * from "./compete/index.ts";
export * from "./venues/index.ts";
export * from "./pastedList/index.ts";
export * from "./events/index.ts";
