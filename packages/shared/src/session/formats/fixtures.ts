export interface Fixture {
  teamA: string;
  teamB: string;
}

/**
 * Every pair once, by the circle method. In this order no team comes up again until nearly all the others
 * have, so cutting the list into slots books nobody twice and spreads the rests evenly.
 */
function listRoundRobin(teamIds: string[]): Fixture[] {
  const circle = teamIds.length % 2 === 0 ? teamIds.slice(1) : teamIds;
  const hub = teamIds.length % 2 === 0 ? teamIds[0] : undefined;
  const at = (index: number) => circle[(index + circle.length) % circle.length] as string;
  return circle.flatMap((facingHub, turn) => [
    ...(hub ? [{ teamA: hub, teamB: facingHub }] : []),
    ...Array.from({ length: (circle.length - 1) / 2 }, (_, step) => ({
      teamA: at(turn + step + 1),
      teamB: at(turn - step - 1)
    }))
  ]);
}

type Drawn = Record<keyof Fixture, string | null>;
const pairKey = ({ teamA, teamB }: Drawn) => [teamA, teamB].sort().join();

export function listUndrawn(teamIds: string[], drawn: Drawn[]): Fixture[] {
  const keys = new Set(drawn.map(pairKey));
  return listRoundRobin(teamIds).filter((fixture) => !keys.has(pairKey(fixture)));
}

/** The earliest fixtures that can be played at once. */
export function takeSlot<Item extends Fixture>(fixtures: Item[], courts: number): Item[] {
  const slot: Item[] = [];
  const busy = new Set<string>();
  for (const fixture of fixtures) {
    if (slot.length === courts) break;
    if (busy.has(fixture.teamA) || busy.has(fixture.teamB)) continue;
    slot.push(fixture);
    busy.add(fixture.teamA).add(fixture.teamB);
  }
  return slot;
}

/** A round robin in the fewest slots, each listed from court 1. A session draws these same slots as its rounds. */
export function scheduleRoundRobin(teamIds: string[], courts: number, drawn: Drawn[] = []): Fixture[][] {
  const slots: Fixture[][] = [];
  for (let left = listUndrawn(teamIds, drawn); left.length > 0;) {
    const slot = takeSlot(left, courts);
    slots.push(slot);
    left = left.filter((fixture) => !slot.includes(fixture));
  }
  return slots;
}
