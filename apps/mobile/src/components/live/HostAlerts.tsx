import { currentRound, isLadderOutdated, listDisputedFinals, listRoundConflicts } from "@pickleball/shared";

import { Button, Note } from "@/components/ui";

import { useLive } from "./LiveContext";
import { RedrawSheet } from "./sheets/Confirmations";
import { DisputeSheet, RivalRoundsSheet } from "./sheets/Disputes";
import { SettingsSheet } from "./sheets/SettingsSheet";

/** What only the host can settle. Each stays until it is settled. */
export function HostAlerts() {
  const { session, open } = useLive();
  const round = currentRound(session);
  return (
    <>
      {session.endedByLimit && (session.roundLimit ?? session.timeLimitMin) !== null && (
        <Note
          text={session.rounds.length === session.roundLimit ? "That was the last round." : "Time ran out."}
          action={<Button label="Play on" onPress={() => open(<SettingsSheet />)} />}
        />
      )}
      {listRoundConflicts(session).map((conflict) => (
        <Note
          key={conflict.other.id}
          tone="next"
          text={`Round ${conflict.other.number} was drawn twice, and both draws have scores.`}
          action={<Button label="Choose" onPress={() => open(<RivalRoundsSheet {...conflict} />)} />}
        />
      ))}
      {session.rounds.flatMap(({ number, games }) =>
        games
          .filter((game) => listDisputedFinals(game).length > 0)
          .map((game) => (
            <Note
              key={game.id}
              tone="next"
              text={`Different results were entered for round ${number}, court ${game.court}.`}
              action={<Button label="Review" onPress={() => open(<DisputeSheet game={game} />)} />}
            />
          ))
      )}
      {round && isLadderOutdated(session) && (
        <Note
          tone="next"
          text="A correction changed who moves up and down."
          action={<Button label="Redraw" onPress={() => open(<RedrawSheet round={round} />)} />}
        />
      )}
    </>
  );
}
