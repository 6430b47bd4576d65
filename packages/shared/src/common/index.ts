export * from "./fields.ts";
export * from "./groupBy.ts";
export * from "./page.ts";
export * from "./refusal.ts";
export * from "./socket.ts";
