import type { SessionSummary } from "@pickleball/shared";

/** The setup screen that opens with a session's people and settings, one tap from the start. */
export const playAgainPath = ({ id, format }: Pick<SessionSummary, "id" | "format">) =>
  format === "single_court" ? (`/quick-start?from=${id}` as const) : (`/new-session?from=${id}` as const);
