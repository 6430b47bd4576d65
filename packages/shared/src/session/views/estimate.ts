import type { SessionSettings } from "../model/settings.ts";

/** Rules of thumb: a side-out game to 11 takes about 14 minutes, and a rally game about 9. */
const MINUTES_A_POINT = { sideOut: 1.25, rally: 0.8 };
const CHANGEOVER_MINUTES = 2;
const TYPICAL_ROUNDS = 8;

export interface SessionEstimate {
  courtsInUse: number;
  sittingEachRound: number;
  minutesPerRound: number;
  /** These three are null when nothing limits the session. */
  rounds: number | null;
  minutes: number | null;
  gamesEach: { fewest: number; most: number } | null;
  /** The nearest round count at which everyone has played equally often; null where the format can't promise one. */
  equalGamesRounds: number | null;
}

const greatestDivisor = (a: number, b: number): number => (b === 0 ? a : greatestDivisor(b, a % b));

function playersPerGame({ format, courtStyle }: SessionSettings, playerCount: number) {
  if (format !== "single_court") return format === "singles" ? 2 : 4;
  if (playerCount === 3 && courtStyle === "two_on_one") return 3;
  return playerCount >= 4 && courtStyle !== "singles" ? 4 : 2;
}

export function estimateSession(
  settings: SessionSettings,
  playerCount: number,
  teamCount = 4
): SessionEstimate {
  const { format, courts, target, rally, roundLimit, timeLimitMin, teamSchedule } = settings;
  const hasTeams = format === "team_rally";
  const perGame = playersPerGame(settings, playerCount);
  const courtsInUse = Math.min(courts, Math.floor(hasTeams ? teamCount / 2 : playerCount / perGame));
  const playing = Math.min(playerCount, courtsInUse * perGame);
  const pace = MINUTES_A_POINT[rally || (hasTeams && teamSchedule === "four_teams") ? "rally" : "sideOut"];
  const minutesPerRound = Math.round(target * pace) + CHANGEOVER_MINUTES;
  const limits = [
    roundLimit,
    timeLimitMin && Math.ceil(timeLimitMin / minutesPerRound),
    hasTeams && courtsInUse > 0 ? Math.ceil((teamCount * (teamCount - 1)) / 2 / courtsInUse) : null
  ].filter((limit) => limit !== null);
  const rounds = limits.length > 0 ? Math.min(...limits) : null;
  const share = rounds === null || playing === 0 ? null : (rounds * playing) / playerCount;
  const cycle = playerCount / greatestDivisor(playerCount, playing);
  const wanted = rounds ?? Math.min(TYPICAL_ROUNDS, Math.max(3, playerCount - 1));
  const takesTurns = playing > 0 && !hasTeams && format !== "king_court";
  return {
    courtsInUse,
    sittingEachRound: playerCount - playing,
    minutesPerRound,
    rounds,
    minutes: rounds && rounds * minutesPerRound,
    gamesEach: share === null ? null : { fewest: Math.floor(share), most: Math.ceil(share) },
    equalGamesRounds: takesTurns ? cycle * Math.max(1, Math.round(wanted / cycle)) : null
  };
}
