import { countedGames, tallyPlayers, type PlayerTally } from "../engine/tally.ts";
import type { Session, SessionPlayer } from "../model/session.ts";

export interface FairnessRow extends PlayerTally {
  player: SessionPlayer;
  differentPartners: number;
  differentOpponents: number;
  /** Games with someone they had already partnered. */
  repeatedPartners: number;
}

/** What a host needs to answer "why am I sitting again?". The current round is counted. */
export function measureFairness(session: Session): FairnessRow[] {
  const tallyOf = tallyPlayers(session.rounds);
  const met = new Map(
    session.players.map(({ id }) => [id, { with: [] as string[], against: [] as string[] }])
  );
  const meet = (side: string[], opponents: string[]) => {
    for (const id of side) {
      met.get(id)?.with.push(...side.filter((it) => it !== id));
      met.get(id)?.against.push(...opponents);
    }
  };
  for (const { sideA, sideB } of session.rounds.flatMap(countedGames)) {
    meet(sideA, sideB);
    meet(sideB, sideA);
  }
  return session.players.map((player) => {
    const partners = met.get(player.id)?.with ?? [];
    const differentPartners = new Set(partners).size;
    return {
      player,
      ...tallyOf(player.id),
      differentPartners,
      differentOpponents: new Set(met.get(player.id)?.against).size,
      repeatedPartners: partners.length - differentPartners
    };
  });
}
