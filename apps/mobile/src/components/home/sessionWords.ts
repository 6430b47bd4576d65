import { formatLabel, type SessionSummary } from "@pickleball/shared";

export const titleOf = ({ theme, format }: Pick<SessionSummary, "theme" | "format">) =>
  theme ?? formatLabel(format);

export const dayOf = ({ startedAt, createdAt }: Pick<SessionSummary, "startedAt" | "createdAt">) =>
  new Date(startedAt ?? createdAt).toLocaleDateString(undefined, { dateStyle: "medium" });

export function listSomeNames({ playerNames, playerCount }: SessionSummary) {
  const others = playerCount - playerNames.length;
  return playerCount === 0
    ? "No players yet"
    : playerNames.join(", ") + (others > 0 ? ` and ${others} more` : "");
}

export const describeRound = (round: number, limit: number | null) =>
  limit ? `Round ${round} of ${limit}` : `Round ${round}`;
