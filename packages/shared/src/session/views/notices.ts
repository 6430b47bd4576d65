import type { NewNotice } from "../contract/notices.ts";
import { currentRound, everyRound, findGame, isGameOver, lineupIds } from "../engine/lookup.ts";
import { listDisputedFinals } from "../engine/scoring.ts";
import { listRoundConflicts } from "../engine/versions.ts";
import { formatLabel } from "../formats/index.ts";
import type { Game, Round } from "../model/round.ts";
import type { Session } from "../model/session.ts";

type Wording = Pick<NewNotice, "kind" | "title" | "body">;

/** What each player in the current round should be told of it, by player id. */
function describePlaces(session: Session) {
  const round = session.status === "live" ? currentRound(session) : undefined;
  const places = new Map<string, { key: string; isOver: boolean; title: string; body: string }>();
  if (!round) return places;
  const name = session.theme ?? formatLabel(session.format);
  for (const game of round.games) {
    const title = `Round ${round.number}: court ${game.court}`;
    const place = {
      key: game.id + game.court,
      isOver: isGameOver(game),
      title,
      body: `${name}: your game is ready.`
    };
    for (const id of lineupIds(game)) places.set(id, place);
  }
  const title = `Round ${round.number}: you sit this one out`;
  for (const id of round.bench)
    places.set(id, { key: title, isOver: false, title, body: `${name}: take a breather.` });
  return places;
}

function noticeCourts(before: Session, after: Session): NewNotice[] {
  const [old, places] = [describePlaces(before), describePlaces(after)];
  return after.players.flatMap(({ id, profileId }) => {
    const place = places.get(id);
    if (!profileId || !place || place.isOver || place.key === old.get(id)?.key) return [];
    return {
      profileId,
      sessionId: after.id,
      kind: "next_court" as const,
      title: place.title,
      body: place.body
    };
  });
}

function describeDispute(before: Session, round: Round, game: Game): Wording[] {
  const old = findGame(before, game.id)?.game;
  const known = (old ? listDisputedFinals(old) : []).map((final) => final.id);
  const final = listDisputedFinals(game).find((it) => !known.includes(it.id));
  if (!final) return [];
  const stands =
    game.status === "final" ? `The later one, ${game.scoreA}–${game.scoreB}, stands` : "It is void";
  const title = `Two results for round ${round.number}, court ${game.court}`;
  return [
    { kind: "score_conflict", title, body: `${stands}. Someone entered ${final.scoreA}–${final.scoreB}.` }
  ];
}

function describeDisputes(before: Session, after: Session): Wording[] {
  const unchanged = new Set(everyRound(before));
  return everyRound(after)
    .filter((round) => !unchanged.has(round))
    .flatMap((round) =>
      round.games
        .filter((it) => it.otherFinals.length > 0)
        .flatMap((it) => describeDispute(before, round, it))
    );
}

function describeRoundConflicts(before: Session, after: Session): Wording[] {
  const known = new Set(listRoundConflicts(before).map(({ other }) => other.id));
  return listRoundConflicts(after)
    .filter(({ other }) => !known.has(other.id))
    .map(({ other }) => ({
      kind: "round_conflict",
      title: `Round ${other.number} has scores on two different draws`,
      body: "Open the session and choose the one that counts."
    }));
}

/** Who should be told what, after any number of commands. */
export function noticesFor(before: Session, after: Session): NewNotice[] {
  const conflicts = [...describeDisputes(before, after), ...describeRoundConflicts(before, after)];
  const hostIds = new Set([...(after.hostId ? [after.hostId] : []), ...after.coHostIds]);
  return [
    ...noticeCourts(before, after),
    ...[...hostIds].flatMap((profileId) => conflicts.map((it) => ({ ...it, profileId, sessionId: after.id })))
  ];
}
