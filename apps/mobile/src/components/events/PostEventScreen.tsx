import {
  eventPath,
  formatLabel,
  MAX_SESSION_PLAYERS,
  MAX_SINGLE_COURT_PLAYERS,
  type Session
} from "@pickleball/shared";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useEventsInfiniteQuery, usePostEventMutation } from "@/api/eventsApi";
import { NO_CONNECTION } from "@/api/failure";
import { Empty, Failed, Loading, Screen } from "@/components/ui";
import { useSession } from "@/hooks/session/useSession";

import { EventForm } from "./EventForm";

const HALF_HOUR_MS = 30 * 60_000;

function countPlaces({ format, players }: Session) {
  if (format !== "single_court") return MAX_SESSION_PLAYERS;
  return Math.max(
    1,
    MAX_SINGLE_COURT_PLAYERS - players.filter((player) => player.presence !== "left").length
  );
}

const suggestDetails = (session: Session) =>
  ({
    title: session.theme ?? formatLabel(session.format),
    venueId: null,
    venue: null,
    startsAt: new Date(Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString(),
    capacity: Math.min(countPlaces(session), Math.max(session.courts * 4, session.teams.length * 2)),
    visibility: "public"
  }) as const;

function PostEventForm({ session }: { session: Session }) {
  const [suggested] = useState(() => suggestDetails(session));
  const [postEvent] = usePostEventMutation();
  return (
    <EventForm
      title="Post as event"
      saveLabel="Post event"
      start={suggested}
      places={{ min: 1, max: countPlaces(session) }}
      onSave={(details) => postEvent({ ...details, sessionId: session.id }).unwrap()}
    />
  );
}

/** A session's event if it has one, else the form that posts it. */
export function PostEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { session, status, isHost, reload } = useSession(id);
  const { currentData, isLoading } = useEventsInfiniteQuery({ sessionId: id });
  const posted = currentData?.pages[0]?.items[0];
  if (posted) return <Redirect href={eventPath(posted.code)} />;
  if (session && isHost && !isLoading) return <PostEventForm session={session} />;
  return (
    <Screen title="Post as event">
      {isLoading || status === "loading" ? (
        <Loading />
      ) : status === "offline" ? (
        <Failed error={NO_CONNECTION} onRetry={reload} />
      ) : (
        <Empty icon="calendar" title="Only a session's host can post it" />
      )}
    </Screen>
  );
}
