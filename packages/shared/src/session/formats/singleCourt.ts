import type { RoundDraw } from "../contract/commands.ts";
import { countedGames } from "../engine/tally.ts";
import type { Lineup } from "../model/round.ts";
import type { CourtStyle } from "../model/settings.ts";
import { needsPlayers, type DrawInput, type Format } from "./format.ts";
import { drawRotation } from "./rotation.ts";
import { countRepeatedSides, listSplits, pickCheapest } from "./splitFour.ts";

/** The ways that so many people can share a court. The first is what they get without choosing. */
export function listCourtStyles(playerCount: number): CourtStyle[] {
  if (playerCount === 3) return ["rotate", "two_on_one"];
  return playerCount === 4 ? ["rotate", "fixed_partners", "singles"] : ["rotate"];
}

const oneGame = (lineup: Lineup): RoundDraw => ({ games: [lineup], bench: [] });

/** The pairs that played longest ago or, to keep partners, most lately, so that a swap carries on. */
function drawDoubles({ earlier, players, rejected }: DrawInput, keepsPartners: boolean) {
  const latestFirst = earlier.map((round) => (keepsPartners ? round.games : countedGames(round))).reverse();
  return oneGame(
    pickCheapest(listSplits(players), (split) => [
      countRepeatedSides(split, rejected?.games ?? []),
      ...latestFirst.map((games) => countRepeatedSides(split, games) * (keepsPartners ? -1 : 1))
    ])
  );
}

/** Whoever has played alone least often, and then longest ago, plays alone. */
function drawTwoOnOne({ earlier, players, rejected }: DrawInput) {
  const ids = players.map((player) => player.id);
  const loners = earlier.flatMap(countedGames).map((game) => game.sideB.length > 1 && game.sideA.join());
  const alone = pickCheapest(ids, (id) => [
    Number(rejected?.games[0]?.sideA.join() === id),
    loners.filter((loner) => loner === id).length,
    loners.lastIndexOf(id)
  ]);
  return oneGame({ sideA: [alone], sideB: ids.filter((id) => id !== alone) });
}

export const singleCourt: Format = {
  label: "Single court",
  ranking: "wins",
  findObstacle: needsPlayers(2),
  draw(input) {
    const { session, players } = input;
    const style = listCourtStyles(players.length).find((it) => it === session.courtStyle);
    if (style === "two_on_one") return drawTwoOnOne(input);
    if (players.length < 4) return drawRotation(input, 1);
    if (style !== "singles") return drawDoubles(input, style === "fixed_partners");
    // If the two who sat always came on together, each would only ever meet one opponent.
    return drawRotation({ ...input, players: players.map((it) => ({ ...it, satLastRound: false })) }, 1);
  }
};
