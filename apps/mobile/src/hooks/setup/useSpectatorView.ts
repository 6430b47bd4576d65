import {
  spectatorTopic,
  type SpectatorCourtsMessage,
  type SpectatorMessage,
  type SpectatorView
} from "@pickleball/shared";
import { useState } from "react";

import type { Failure } from "@/api/failure";
import { useSpectateQuery } from "@/api/setupApi";
import { useSocketMessages, useTopic } from "@/realtime/useTopic";

/** What a spectator link shows now: the newer of what was fetched and what the socket sent. */
export function useSpectatorView(token: string) {
  const { currentData: fetched, error, refetch } = useSpectateQuery(token);
  const [heard, setHeard] = useState<SpectatorMessage>();
  const [rally, setRally] = useState<SpectatorCourtsMessage>();
  useTopic(spectatorTopic(token), refetch);
  useSocketMessages((message) => {
    const update = message as SpectatorMessage | SpectatorCourtsMessage;
    if (update.type === "spectator" && update.token === token) setHeard(update);
    if (update.type === "spectatorCourts" && update.token === token) setRally(update);
  });

  const sent = heard?.token === token ? heard.view : undefined;
  const isGone = sent === null || [400, 404, 410, 422].includes((error as Failure | undefined)?.status ?? 0);
  const view: SpectatorView | undefined = sent && sent.version > (fetched?.version ?? -1) ? sent : fetched;
  const courts = rally?.token === token ? rally.courts : undefined;
  const isNewer = view && courts?.roundNumber === view.roundNumber && courts.version > view.version;
  const data = isNewer ? { ...view, ...courts } : view;
  return { data: isGone ? undefined : data, isGone, error, refetch };
}
