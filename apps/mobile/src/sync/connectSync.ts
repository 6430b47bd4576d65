import {
  sessionTopic,
  type Notice,
  type NoticeMessage,
  type Page,
  type SessionDelta,
  type SocketControlReply,
  type SyncReply
} from "@pickleball/shared";

import { v7 as timeOrderedId } from "uuid";

import type { Ledger } from "./ledger";
import { createLocalNotifier } from "./notifier";
import type { ServerLink } from "./serverLink";
import { createSyncClient } from "./syncClient";

/** About a frame: a draw that paused after every slice would spend its time waiting on timers. */
const DRAW_BURST_MS = 16;

interface DeviceAlerts {
  askPermission(): Promise<void>;
  raise(notice: Notice): Promise<void>;
}

function createPause() {
  let burstStart = 0;
  return async () => {
    if (Date.now() - burstStart < DRAW_BURST_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    burstStart = Date.now();
  };
}

function later(run: () => void, delayMs: number) {
  const timer = setTimeout(run, delayMs);
  return () => clearTimeout(timer);
}

/** Joins one person's outbox and notices to the server, until `disconnect`. */
export function connectSync(ledger: Ledger, link: ServerLink, alerts: DeviceAlerts) {
  const client = createSyncClient(ledger, {
    post: (request) => link.call<SyncReply>("POST", "/sync", request),
    deviceNow: Date.now,
    newId: (msecs) => timeOrderedId({ msecs }),
    pause: createPause(),
    later
  });
  const notifier = createLocalNotifier({
    ...alerts,
    nowMs: client.nowMs,
    listUnseen: async () => (await link.call<Page<Notice>>("GET", "/notices")).items,
    markSeen: (ids) => link.call("POST", "/notices/seen", { ids })
  });
  ledger.whenAdopted(client.flush);
  const refresh = () => Promise.all([client.catchUpAll(), notifier.catchUp()]);

  const disconnect = link.onMessage((received) => {
    const message = received as SessionDelta | NoticeMessage | SocketControlReply;
    if (message.type === "standings" || message.type === "round") client.receive(message);
    else if (message.type === "notice") void notifier.deliver([message.notice]);
    else if (message.type === "ready") void refresh();
    else if (message.type === "subscribed" && message.topic.startsWith(sessionTopic(""))) {
      // Whatever happened before the subscription began was sent to others only.
      void client.catchUp([message.topic.slice(sessionTopic("").length)]);
    }
  });

  return { ...client, link, notifier, refresh, disconnect };
}

export type ConnectedSync = ReturnType<typeof connectSync>;
