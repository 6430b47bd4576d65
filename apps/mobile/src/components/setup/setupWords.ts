import type { SessionEstimate, SessionSettings } from "@pickleball/shared";

import { countOf } from "@/components/live/wording";

export function describeMinutes(minutes: number) {
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(" ");
}

export function describeLimit({ format, roundLimit, timeLimitMin }: SessionSettings) {
  const limits = [roundLimit && countOf(roundLimit, "round"), timeLimitMin && describeMinutes(timeLimitMin)];
  const unlimited = format === "team_rally" ? "Until the schedule is played" : "Until you end it";
  return limits.filter(Boolean).join(" or ") || unlimited;
}

export function describeGamesEach({ gamesEach }: SessionEstimate) {
  if (!gamesEach) return null;
  const { fewest, most } = gamesEach;
  return fewest === most ? `${countOf(most, "game")} each` : `${fewest} or ${most} games each`;
}
