export * from "./conversation.ts";
export * from "./group.ts";
export * from "./safety.ts";
export * from "./thread.ts";
