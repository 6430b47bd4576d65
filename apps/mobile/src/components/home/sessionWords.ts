import { formatLabel, type SessionSummary } from "@pickleball/shared";

import { formatTime } from "@/components/ui/formatTime";

export const titleOf = ({ theme, format }: Pick<SessionSummary, "theme" | "format">) =>
  theme ?? formatLabel(format);

export const dayOf = ({ startedAt, createdAt }: Pick<SessionSummary, "startedAt" | "createdAt">) =>
  formatTime(startedAt ?? createdAt, { dateStyle: "medium" });

const ROOM_FOR_NAMES = 32;

export function listSomeNames({ playerNames, playerCount }: SessionSummary) {
  if (playerCount === 0) return "No players yet";
  const shown = playerNames.filter(
    (_, index) => index === 0 || playerNames.slice(0, index + 1).join(", ").length <= ROOM_FOR_NAMES
  );
  const others = playerCount - shown.length;
  return shown.join(", ") + (others > 0 ? ` and ${others} more` : "");
}

export const describeRound = (round: number, limit: number | null) =>
  limit ? `Round ${round} of ${limit}` : `Round ${round}`;
