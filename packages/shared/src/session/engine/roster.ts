import { Refusal } from "../../common/index.ts";
import type { CommandOf } from "../contract/commands.ts";
import type { NewPlayer, NewTeam } from "../contract/newSession.ts";
import type { Session, SessionPlayer } from "../model/session.ts";
import { MAX_SESSION_PLAYERS, MAX_SINGLE_COURT_PLAYERS, type SessionFormat } from "../model/settings.ts";
import { isSessionHost, type CommandContext } from "./context.ts";
import { asFormerPlayer } from "./forget.ts";
import { requirePlayer, withFields, withPlayer } from "./lookup.ts";

/** Why a session of this format can't have so many players, if so. */
export function findPlayerLimit(format: SessionFormat, count: number): string | null {
  if (format === "single_court" && count > MAX_SINGLE_COURT_PLAYERS) {
    return `A single-court session is limited to ${MAX_SINGLE_COURT_PLAYERS} players`;
  }
  return count > MAX_SESSION_PLAYERS ? `A session is limited to ${MAX_SESSION_PLAYERS} players` : null;
}

/** Someone who has left a single court frees their place on it. */
export function requireRoom(session: Session): Session {
  const { format, players } = session;
  const counted = format === "single_court" ? players.filter((it) => it.presence !== "left") : players;
  const limit = findPlayerLimit(format, counted.length) ?? findPlayerLimit("smart_open", players.length);
  if (limit) throw new Refusal("invalid", limit, "player_limit");
  return session;
}

function requireTeam(session: Session, teamId: string | null | undefined) {
  if (teamId && !session.teams.some((team) => team.id === teamId)) {
    throw new Refusal("invalid", "That team is not in this session", "unknown_team");
  }
}

function admit(
  players: SessionPlayer[],
  input: NewPlayer,
  at: string,
  context: CommandContext
): SessionPlayer {
  const { id, profileId = null, teamId = null } = input;
  const person = profileId ? context.findPerson?.(profileId) : null;
  const name = person?.displayName || (input.guestName ?? "Player");
  const skill = input.skill ?? person?.skill ?? null;
  const player = {
    id,
    profileId,
    name,
    skill,
    teamId,
    presence: "active" as const,
    arrivedAt: at,
    former: false
  };
  if (profileId && context.findPerson && !person) return asFormerPlayer(player, players);
  // A queued add may have been drawn into rounds already, so it stands even if a check-in got there first.
  if (profileId && !context.queued && players.some((it) => it.profileId === profileId)) {
    throw new Refusal("conflict", `${name} is already in this session`, "already_added");
  }
  return player;
}

/** Someone whose id is there already is left as they are, so a replay can't undo a rename or a deletion. */
export function addPlayers(session: Session, inputs: NewPlayer[], at: string, context: CommandContext) {
  if (new Set(inputs.map((input) => input.id)).size < inputs.length) {
    throw new Refusal("invalid", "Each player needs an id of their own", "repeated_id");
  }
  const players = [...session.players];
  for (const input of inputs) {
    requireTeam(session, input.teamId);
    if (!players.some((player) => player.id === input.id)) players.push(admit(players, input, at, context));
  }
  return players.length === session.players.length ? session : requireRoom({ ...session, players });
}

export function removePlayer(session: Session, { playerId }: CommandOf<"removePlayer">): Session {
  if (session.status !== "draft") {
    throw new Refusal("conflict", "Play has started, so mark them as having left instead", "already_started");
  }
  const players = session.players.filter((player) => player.id !== playerId);
  return players.length === session.players.length ? session : { ...session, players };
}

export function editPlayer(session: Session, { playerId, name, skill, teamId }: CommandOf<"editPlayer">) {
  const player = requirePlayer(session, playerId);
  requireTeam(session, teamId);
  if (name !== undefined && player.profileId) {
    throw new Refusal("forbidden", "Only a guest can be renamed", "not_a_guest");
  }
  const edited = withFields(player, player.former ? { teamId } : { name, skill, teamId });
  return edited === player ? session : withPlayer(session, edited);
}

export function setPresence(
  session: Session,
  command: CommandOf<"setPresence">,
  { actorId }: CommandContext
) {
  const player = requirePlayer(session, command.playerId);
  const { presence, at } = command;
  if (player.presence === presence) return session;
  if (!isSessionHost(session, actorId) && (player.profileId !== actorId || player.presence === "left")) {
    throw new Refusal("forbidden", "Ask the host to do that");
  }
  const arrivedAt = presence === "active" ? at : player.arrivedAt;
  return requireRoom(withPlayer(session, { ...player, presence, arrivedAt }));
}

/** Once play has started, teams can be renamed and their members changed, but the list of teams is fixed. */
export function setTeams(session: Session, inputs: NewTeam[]): Session {
  const ids = inputs.map((team) => team.id);
  if (new Set(ids).size < ids.length) throw new Refusal("invalid", "Each team needs an id of its own");
  if (session.status !== "draft" && ids.join() !== session.teams.map((team) => team.id).join()) {
    throw new Refusal("conflict", "Teams can't be added or removed once play has started", "already_started");
  }
  for (const id of inputs.flatMap((team) => team.memberIds ?? [])) requirePlayer(session, id);
  const players = session.players.map((player) => {
    const [named, ...others] = inputs.filter((team) => team.memberIds?.includes(player.id));
    if (others.length > 0) throw new Refusal("invalid", `${player.name} can be in only one team`);
    const kept = inputs.find((team) => team.id === player.teamId && !team.memberIds);
    return withFields(player, { teamId: (named ?? kept)?.id ?? null });
  });
  return { ...session, teams: inputs.map(({ id, name }) => ({ id, name })), players };
}
