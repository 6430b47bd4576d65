export * from "./readPastedPlayers.ts";
