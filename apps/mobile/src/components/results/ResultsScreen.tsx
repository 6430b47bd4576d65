import { explainRanking, indexSessionNames, rankSession, type Session } from "@pickleball/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import type { View } from "react-native";

import { dayOf, titleOf } from "@/components/home/sessionWords";
import { playAgainPath } from "@/components/setup/playAgainPath";
import { SessionGate } from "@/components/setup/SessionGate";
import { StandingsTable } from "@/components/standings/StandingsTable";
import { Button, Columns, Empty, IconButton, Note, Row, Screen, toastFailure } from "@/components/ui";
import { Gradual } from "@/components/ui/Gradual";
import { shareImage } from "@/platform/shareImage";
import { corner } from "@/theme";

import { ResultsHead } from "./ResultsHead";
import { ResultsPoster } from "./ResultsPoster";
import { RoundResults } from "./RoundResults";

function Results({ session, ownId }: { session: Session; ownId?: string }) {
  const [isSharing, setIsSharing] = useState(false);
  const rows = useMemo(() => rankSession(session), [session]);
  const nameOf = indexSessionNames(session);
  const isCancelled = session.status === "cancelled";
  const canShare = !isCancelled && session.rounds.length > 0;

  const share = (view: View) =>
    shareImage(view, `${titleOf(session)}, ${dayOf(session)}`)
      .catch(toastFailure)
      .finally(() => setIsSharing(false));

  return (
    <Screen
      wide
      title="Results"
      actions={
        <>
          <IconButton
            icon="edit-2"
            label="Open the session"
            onPress={() => router.dismissTo(`/session/${session.id}`)}
          />
          <IconButton icon="home" label="Home" onPress={() => router.dismissTo("/")} />
        </>
      }
      footer={
        <Row>
          {session.endedAt !== null && (
            <Button
              grow
              icon="repeat"
              label="Play again"
              onPress={() => router.push(playAgainPath(session))}
              style={{ borderRadius: corner.large }}
            />
          )}
          <Button
            grow
            kind="primary"
            icon="share"
            label="Share"
            disabled={!canShare}
            busy={isSharing}
            onPress={() => setIsSharing(true)}
          />
        </Row>
      }
    >
      <Columns>
        <>
          <ResultsHead session={session} rows={rows} />
          {isCancelled && <Note tone="next" text="This session was cancelled, so its games count nowhere." />}
          {canShare && (
            <StandingsTable
              rows={rows}
              explanation={explainRanking(session.format, session.teamSchedule)}
              ownId={ownId}
            />
          )}
        </>
        <>
          {session.rounds.length === 0 && <Empty icon="file-text" title="No games were played" />}
          <Gradual first={1}>
            {session.rounds.map((round) => (
              <RoundResults key={round.id} round={round} nameOf={nameOf} />
            ))}
          </Gradual>
        </>
      </Columns>
      {isSharing && <ResultsPoster session={session} onReady={share} />}
    </Screen>
  );
}

export function ResultsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionGate sessionId={id} title="Results">
      {(session, ownId) => <Results session={session} ownId={ownId} />}
    </SessionGate>
  );
}
