import { judgeFinal } from "../session/model/scoreRule.ts";
import type { GameRules } from "../session/model/round.ts";
import type { RallyRecord, SideIndex } from "./rallyRecord.ts";

export interface ServeRules extends Pick<GameRules, "target" | "winBy" | "rally"> {
  sideSizes: [number, number];
}

interface Positions {
  score: [number, number];
  serving: SideIndex;
  /** The server's place in their side's list. */
  server: number;
  serverNumber: 1 | 2;
  /** Which of each side's players stands on the right. */
  onRight: [number, number];
}

const otherSide = (side: SideIndex) => (side === 0 ? 1 : 0);
const hasTwoServers = ({ rally, sideSizes }: ServeRules) => !rally && sideSizes.includes(2);
const isOver = (rules: ServeRules, { score }: Positions) => judgeFinal(rules, ...score).kind !== "invalid";

function playRally(rules: ServeRules, before: Positions, winner: SideIndex): Positions {
  const next: Positions = { ...before, score: [...before.score], onRight: [...before.onRight] };
  const partnerOf = (side: SideIndex, player: number) => (player + 1) % rules.sideSizes[side];
  const held = winner === before.serving;
  if (held || rules.rally) next.score[winner]++;
  if (held) {
    next.onRight[winner] = partnerOf(winner, before.onRight[winner]);
    return next;
  }
  if (hasTwoServers(rules) && before.serverNumber === 1)
    return { ...next, serverNumber: 2, server: partnerOf(before.serving, before.server) };
  const right = next.onRight[winner];
  const fromLeft = rules.rally && next.score[winner] % 2 === 1;
  return { ...next, serving: winner, serverNumber: 1, server: fromLeft ? partnerOf(winner, right) : right };
}

/** What the scoreboard shows after the recorded rallies. */
export function followServe(rules: ServeRules, { firstServe, opening, winners }: RallyRecord) {
  let now: Positions = { score: opening, serving: firstServe, server: 0, serverNumber: 2, onRight: [0, 0] };
  let before = now;
  for (const winner of winners) if (!isOver(rules, now)) [before, now] = [now, playRally(rules, now, winner)];

  const { score, serving, server } = now;
  const over = isOver(rules, now);
  const goesByScore = rules.rally || rules.sideSizes[serving] === 1;
  const fromRight = goesByScore ? score[serving] % 2 === 0 : now.onRight[serving] === server;
  const halfway = Math.ceil(rules.target / 2);
  return {
    score,
    serving,
    server,
    from: fromRight ? "right" : "left",
    call: [
      score[serving],
      score[otherSide(serving)],
      ...(hasTwoServers(rules) ? [now.serverNumber] : [])
    ].join("-"),
    over,
    gamePoint: !over && ([0, 1] as const).some((side) => isOver(rules, playRally(rules, now, side))),
    changeEnds: Math.max(...before.score) < halfway && Math.max(...score) === halfway
  };
}
