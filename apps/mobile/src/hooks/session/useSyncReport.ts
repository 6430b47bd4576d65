import type { OutboxCommand } from "@pickleball/shared";
import { useSelector } from "react-redux";

import { describeCommand } from "../../sync/describeCommand";
import { useSyncClient } from "../../sync/SyncContext";
import type { SyncRoot } from "../../sync/syncSlice";

const NONE: OutboxCommand[] = [];

/** The entries that the server doesn't have. On a good connection none counts as waiting. */
export function useSyncReport() {
  const client = useSyncClient();
  const waiting = useSelector(({ sync }: SyncRoot) => (sync.isUnreachable ? sync.outbox : NONE));
  const refused = useSelector(({ sync }: SyncRoot) => sync.refused);
  const isUnsaved = useSelector(({ sync }: SyncRoot) => sync.isUnsaved);
  return {
    waiting,
    refused,
    isUnsaved,
    describe: (command: OutboxCommand) => describeCommand(command, client.find(command.sessionId)),
    retry: client.flush,
    dismiss: client.dismissRefused
  };
}
