import { v5 as derivedId } from "uuid";

import { Refusal } from "../../common/index.ts";
import type { RoundDraw } from "../contract/commands.ts";
import type { Game, Round } from "../model/round.ts";
import type { Session } from "../model/session.ts";
import type { CommandContext } from "./context.ts";
import { lineupIds, roundPlayerIds } from "./lookup.ts";
import { creditArrivals } from "./tally.ts";

const ROUND_NAMESPACE = "7d1f3c52-9a0e-4b6d-8f47-2c5e61b0a9d3";

function fitsFormat({ format, teams }: Session, { games }: RoundDraw) {
  if (format === "team_rally") {
    const drawn = games.flatMap((game) => [game.teamA, game.teamB]);
    return teams.filter((team) => drawn.includes(team.id)).length === drawn.length;
  }
  if (games.some((game) => game.teamA ?? game.teamB)) return false;
  if (format !== "single_court") return games.every((game) => hasSidesOf(game, format === "singles" ? 1 : 2));
  return games.length === 1 && games.every((game) => game.sideA.length * game.sideB.length > 0);
}

const hasSidesOf = (game: RoundDraw["games"][number], size: number) =>
  game.sideA.length === size && game.sideB.length === size;

function findDrawFault(session: Session, draw: RoundDraw, { queued }: CommandContext) {
  const ids = roundPlayerIds(draw);
  const presence = new Map(session.players.map((player) => [player.id, player.presence]));
  if (new Set(ids).size < ids.length) return "has a player in it twice";
  if (ids.some((id) => !presence.has(id))) return "has a player who is not in this session";
  if (!fitsFormat(session, draw)) return "doesn't fit this session's format";
  // Whoever was on court with no signal was on court, whatever the server had heard of them.
  if (queued) return null;
  const isOut = (id: string) => presence.get(id) !== "active";
  return draw.games.flatMap(lineupIds).some(isOut) ? "has a player who is no longer playing" : null;
}

/** Checks a draw and gives it its ids, which only the same draw of the same round can share. */
export function buildRound(
  session: Session,
  number: number,
  draw: RoundDraw,
  context: CommandContext,
  replacedId = ""
): Round {
  const fault = findDrawFault(session, draw, context);
  if (fault) throw new Refusal("invalid", `That draw ${fault}`, "bad_draw");
  const pairings = draw.games.map((game) => [game.sideA, game.sideB, game.teamA, game.teamB].join("/"));
  const id = derivedId([session.id, number, replacedId, ...pairings].join(" "), ROUND_NAMESPACE);
  const games = draw.games.map(({ sideA, sideB, teamA = null, teamB = null }, index): Game => ({
    id: derivedId(String(index), id),
    roundId: id,
    position: index + 1,
    court: index + 1,
    sideA,
    sideB,
    teamA,
    teamB,
    scoreA: 0,
    scoreB: 0,
    status: "scheduled",
    ending: null,
    rallies: null,
    entryId: null,
    enteredBy: null,
    enteredAt: null,
    otherFinals: []
  }));
  const { target, winBy, rally } = session;
  const credits = creditArrivals(session.rounds.slice(0, number - 1), roundPlayerIds(draw));
  const unplayed = { drawnAt: context.now, closedAt: null, aside: null };
  return { id, number, target, winBy, rally, bench: draw.bench, credits, ...unplayed, games };
}
