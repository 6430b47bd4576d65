export * from "./code.ts";
export * from "./event.ts";
export * from "./rules.ts";
