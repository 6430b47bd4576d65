import {
  forgetPerson,
  newPlayersIn,
  patchSession,
  type OutboxCommand,
  type Problem,
  type Session,
  type SessionDelta,
  type SyncReply,
  type SyncRequest
} from "@pickleball/shared";

const MAX_CACHED_SESSIONS = 20;
/** About 2 MB. A browser stores 5 MB and Android 6, and the outbox must always fit. */
const MAX_CACHED_GAMES = 2400;

const countGames = ({ rounds }: Session) => rounds.reduce((sum, round) => sum + round.games.length, 0);

export interface RefusedEntry {
  command: OutboxCommand;
  refusal: Problem;
}

/** What outlives a restart. */
export interface SavedSync {
  /** Oldest first. */
  outbox: OutboxCommand[];
  /** Each stays until the person dismisses it. */
  refused: RefusedEntry[];
  /** The server's last word on each session, least recently changed first. */
  confirmed: Record<string, Session>;
  /** The server's clock minus this device's, or null before they have met. */
  clockOffsetMs: number | null;
}

export interface SyncState extends SavedSync {
  /** Whose state this is. Null until it has been read from storage. */
  profileId: string | null;
  missingIds: string[];
  drawingIds: string[];
  /** The last request failed. */
  isUnreachable: boolean;
  /** The last write to storage failed, so closing the app would lose the outbox. */
  isUnsaved: boolean;
}

export const EMPTY_SYNC: SyncState = {
  profileId: null,
  outbox: [],
  refused: [],
  confirmed: {},
  clockOffsetMs: null,
  missingIds: [],
  drawingIds: [],
  isUnreachable: false,
  isUnsaved: false
};

/** A run of rallies on one game needs only its latest score. */
export function withQueued(state: SyncState, command: OutboxCommand): SyncState {
  const last = state.outbox.at(-1);
  const isOutdated =
    last?.type === "score" &&
    last.status === "playing" &&
    command.type === "score" &&
    command.gameId === last.gameId;
  return { ...state, outbox: [...(isOutdated ? state.outbox.slice(0, -1) : state.outbox), command] };
}

/** The profile id stays, so that the server can tell that the account is gone. */
function withoutName(command: OutboxCommand, profileId: string): OutboxCommand {
  if (!newPlayersIn(command).some((player) => player.profileId === profileId)) return command;
  const copy: OutboxCommand = JSON.parse(JSON.stringify(command));
  for (const player of newPlayersIn(copy)) {
    if (player.profileId === profileId) Object.assign(player, { guestName: "Former player", skill: null });
  }
  return copy;
}

function withoutPerson(state: SyncState, profileId: string): SyncState {
  const sessions = Object.values(state.confirmed).map((session) => forgetPerson(session, profileId));
  return {
    ...state,
    confirmed: Object.fromEntries(sessions.map((session) => [session.id, session])),
    outbox: state.outbox.map((command) => withoutName(command, profileId)),
    refused: state.refused.map((entry) => ({ ...entry, command: withoutName(entry.command, profileId) }))
  };
}

export function withConfirmed(state: SyncState, session: Session): SyncState {
  const { [session.id]: old, ...others } = state.confirmed;
  const idle = Object.values(others).filter(({ id }) => !state.outbox.some((it) => it.sessionId === id));
  let games = countGames(session);
  for (const [newerCount, other] of idle.reverse().entries()) {
    games += countGames(other);
    if (newerCount + 1 >= MAX_CACHED_SESSIONS || games > MAX_CACHED_GAMES) delete others[other.id];
  }
  const formerIds = new Set(session.players.filter((player) => player.former).map((player) => player.id));
  const deletedIds = (old?.players ?? []).flatMap(
    (player) => (formerIds.has(player.id) && player.profileId) || []
  );
  const confirmed = { ...others, [session.id]: session };
  const missingIds = state.missingIds.filter((id) => id !== session.id);
  return deletedIds.reduce(withoutPerson, { ...state, confirmed, missingIds });
}

function withoutCommands(state: SyncState, ids: string[]): SyncState {
  const outbox = state.outbox.filter((command) => !ids.includes(command.id));
  return outbox.length === state.outbox.length ? state : { ...state, outbox };
}

/** Leaves the state alone unless the delta is the very next one. */
export function withDelta(
  state: SyncState,
  { sessionId, version, change, commandIds }: SessionDelta
): SyncState {
  const session = state.confirmed[sessionId];
  if (session?.version !== version - 1) return state;
  return withoutCommands(withConfirmed(state, { ...patchSession(session, change), version }), commandIds);
}

export function withOutcomes(state: SyncState, outcomes: SyncReply["outcomes"]): SyncState {
  const refused = outcomes.flatMap(({ id, refusal }) => {
    const command = state.outbox.find((it) => it.id === id);
    return command && refusal ? [{ command, refusal }] : [];
  });
  const next = refused.length > 0 ? { ...state, refused: [...state.refused, ...refused] } : state;
  return withoutCommands(
    next,
    outcomes.map((outcome) => outcome.id)
  );
}

export function withReply(state: SyncState, { have }: SyncRequest, reply: SyncReply): SyncState {
  let next = reply.deltas.reduce(withDelta, state);
  for (const session of reply.sessions) {
    // The socket may have got further while the reply was on its way. A restored server may be behind.
    const held = next.confirmed[session.id]?.version ?? -1;
    const hasMoved = held !== have.find((it) => it.id === session.id)?.version;
    if (held < session.version || !hasMoved) next = withConfirmed(next, session);
  }
  next = withOutcomes(next, reply.outcomes);
  const goneIds = reply.missingIds.filter((id) => !next.outbox.some((command) => command.sessionId === id));
  if (goneIds.length === 0) return next;
  const confirmed = Object.fromEntries(
    Object.entries(next.confirmed).filter(([id]) => !goneIds.includes(id))
  );
  return { ...next, confirmed, missingIds: [...new Set([...next.missingIds, ...goneIds])] };
}

/** What was queued before the server's clock was known is corrected now. */
export function withClockOffset(state: SyncState, clockOffsetMs: number): SyncState {
  if (state.clockOffsetMs !== null) return { ...state, clockOffsetMs };
  const correct = (at: string) => new Date(Date.parse(at) + clockOffsetMs).toISOString();
  return { ...state, clockOffsetMs, outbox: state.outbox.map((it) => ({ ...it, at: correct(it.at) })) };
}
