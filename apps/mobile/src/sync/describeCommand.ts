import {
  findGame,
  indexSessionNames,
  newPlayersIn,
  type OutboxCommand,
  type Session
} from "@pickleball/shared";

const PLAIN_LABELS: Partial<Record<OutboxCommand["type"], string>> = {
  create: "New session",
  configure: "Change of settings",
  setTeams: "Change of teams",
  removePlayer: "Removal of a player",
  editPlayer: "Change to a player",
  start: "Start of play",
  redraw: "Redraw",
  chooseRound: "Choice between two draws",
  forfeit: "Forfeit",
  voidGame: "Void game",
  substitute: "Substitution",
  swap: "Swap of two players",
  reassignCourt: "Change of court",
  finish: "End of the session",
  cancel: "Cancellation"
};

/** Enough of an entry to enter it again. Names are looked up now, so a deleted person's is never kept. */
export function describeCommand(command: OutboxCommand, session: Session | undefined): string {
  const nameOf = indexSessionNames(session ?? { players: [], teams: [] });
  const found = session && "gameId" in command ? findGame(session, command.gameId) : undefined;
  const place = found ? ` (round ${found.round.number}, court ${found.game.court})` : "";
  switch (command.type) {
    case "score": {
      const { scoreA, scoreB, lineup, status } = command;
      const [a, b] = [lineup?.sideA, lineup?.sideB].map((side) => side?.map(nameOf).join(" & "));
      const score = session && lineup ? `${a} ${scoreA}–${scoreB} ${b}` : `${scoreA}–${scoreB}`;
      return `${status === "playing" ? "Running score" : "Final"}: ${score}${place}`;
    }
    case "advance":
      return `Round ${command.afterRound + 1}`;
    case "addPlayers":
      return `Adding ${newPlayersIn(command)
        .map((player) => player.guestName ?? "a player")
        .join(", ")}`;
    case "setPresence":
      return `${nameOf(command.playerId)} marked as ${command.presence === "left" ? "having left" : command.presence}`;
    default:
      return `${PLAIN_LABELS[command.type]}${place}`;
  }
}
