import type { OutboxCommand } from "@pickleball/shared";
import { useSelector } from "react-redux";

import { describeCommand } from "../../sync/describeCommand";
import { projectSession } from "../../sync/projection";
import { useSyncClient } from "../../sync/SyncContext";
import type { SyncRoot } from "../../sync/syncSlice";

/** The entries that the server doesn't have, in words. */
export function useSyncReport() {
  const client = useSyncClient();
  const sync = useSelector((root: SyncRoot) => root.sync);
  const describe = (command: OutboxCommand) => ({
    id: command.id,
    sessionId: command.sessionId,
    text: describeCommand(command, projectSession(sync, command.sessionId))
  });
  return {
    waiting: sync.isUnreachable ? sync.outbox.map(describe) : [],
    refused: sync.refused.map(({ command, refusal }) => ({ ...describe(command), reason: refusal.message })),
    isUnsaved: sync.isUnsaved,
    retry: client.flush,
    dismiss: client.dismissRefused
  };
}
