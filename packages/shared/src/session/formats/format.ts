import type { RotationPlayer } from "../../pairing/index.ts";
import type { RoundDraw } from "../contract/commands.ts";
import type { Round } from "../model/round.ts";
import type { Session, SessionPlayer } from "../model/session.ts";
import type { RankingRule } from "../standings/rank.ts";

/** An active player, with their record so far. An unrated one has the average skill. */
export type Contender = RotationPlayer & Pick<SessionPlayer, "teamId" | "arrivedAt">;

export interface DrawInput {
  session: Session;
  /** The rounds before the one being drawn. */
  earlier: Round[];
  players: Contender[];
  /** The draw that the host has just turned down. */
  rejected?: Round;
}

export interface Format {
  label: string;
  ranking: RankingRule;
  /** Why no round can be drawn from those who are active, if so. */
  findObstacle(session: Session): string | null;
  /** Why the next round must wait for a result, if so. */
  findWait?(session: Session): string | null;
  /** A generator yields between slices of a long search. */
  draw(input: DrawInput): RoundDraw | Generator<void, RoundDraw>;
  /** True once a fixed list of games has all been drawn. */
  isPlayedOut?(session: Session): boolean;
}

export function needsPlayers(minimum: number): Format["findObstacle"] {
  return ({ players }) => {
    const count = players.filter((player) => player.presence === "active").length;
    if (count >= minimum) return null;
    return `A game needs ${minimum} players, and ${count === 0 ? "none is" : count === 1 ? "only 1 is" : `only ${count} are`} available`;
  };
}
