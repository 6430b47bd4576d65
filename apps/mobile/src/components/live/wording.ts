import type { Game, GameRules, SessionPlayer } from "@pickleball/shared";

import { formatTime } from "@/components/ui/formatTime";

import type { Live } from "./LiveContext";

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? "" : "s"}`;

export const describeRules = ({ target, winBy, rally }: GameRules) =>
  `To ${target}, win by ${winBy}, ${rally ? "rally" : "side-out"} scoring`;

export const describeScore = ({ scoreA, scoreB }: Pick<Game, "scoreA" | "scoreB">) => `${scoreA}–${scoreB}`;

function nameEnterer({ session, profileId }: Live, enteredBy: string | null) {
  if (enteredBy === null) return "a former player";
  if (enteredBy === profileId) return "you";
  return session.players.find((player) => player.profileId === enteredBy)?.name ?? "the host";
}

/** "by Ann at 7:42 PM" */
export function describeEntry(
  live: Live,
  entry: Pick<Game, "enteredBy" | "enteredAt">,
  name?: string | null
) {
  const time = entry.enteredAt && formatTime(entry.enteredAt, { hour: "numeric", minute: "2-digit" });
  return `by ${name ?? nameEnterer(live, entry.enteredBy)}${time ? ` at ${time}` : ""}`;
}

export function describePlayer({ nameOf }: Live, { teamId, skill, profileId }: SessionPlayer) {
  return [
    teamId && nameOf(teamId),
    skill === null ? "Unrated" : `Skill ${skill.toFixed(1)}`,
    !profileId && "Guest"
  ]
    .filter(Boolean)
    .join(" · ");
}
