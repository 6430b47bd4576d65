import { eventPath } from "@pickleball/shared";
import { Redirect, useLocalSearchParams } from "expo-router";

import { useEventsInfiniteQuery } from "@/api/eventsApi";
import { Empty, Loading, Screen } from "@/components/ui";
import { useSession } from "@/hooks/session/useSession";

import { PostEventForm } from "./PostEventForm";

/** A session's event if it has one, else the form that posts it. */
export function PostEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { session, status, isHost } = useSession(id);
  const { currentData, isLoading } = useEventsInfiniteQuery({ sessionId: id });
  const posted = currentData?.pages[0]?.items[0];
  if (posted) return <Redirect href={eventPath(posted.code)} />;
  if (session && isHost && !isLoading) return <PostEventForm session={session} />;
  return (
    <Screen title="Post as event">
      {isLoading || status === "loading" ? (
        <Loading />
      ) : (
        <Empty icon="calendar" title="Only a session's host can post it" />
      )}
    </Screen>
  );
}
