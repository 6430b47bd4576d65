import { spectatorTopic, type SpectatorMessage, type SpectatorView } from "@pickleball/shared";
import { useState } from "react";

import type { Failure } from "@/api/failure";
import { useSpectateQuery } from "@/api/setupApi";
import { useSocketMessages, useTopic } from "@/realtime/useTopic";

/** What a spectator link shows now: the newer of what was fetched and what the socket sent. */
export function useSpectatorView(token: string) {
  const { currentData: fetched, error, refetch } = useSpectateQuery(token);
  const [heard, setHeard] = useState<SpectatorMessage>();
  useTopic(spectatorTopic(token), refetch);
  useSocketMessages((message) => {
    if (message.type !== "spectator") return;
    const update = message as SpectatorMessage;
    if (update.token === token) setHeard(update);
  });

  const sent = heard?.token === token ? heard.view : undefined;
  const isGone = sent === null || [400, 404, 410, 422].includes((error as Failure | undefined)?.status ?? 0);
  const data: SpectatorView | undefined = sent && sent.version > (fetched?.version ?? -1) ? sent : fetched;
  return { data: isGone ? undefined : data, isGone, error, refetch };
}
