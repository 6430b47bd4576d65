import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useSyncReport } from "@/hooks/session/useSyncReport";

import { StatusStrip } from "./StatusStrip";

// A night of rallies with no signal is hundreds of entries.
const WAITING_SHOWN = 20;
const countEntries = (count: number) => (count === 1 ? "1 entry" : `${count} entries`);

/** What the server doesn't have yet. A refused entry stays here until its owner dismisses it. */
export function SyncBanner() {
  const { waiting, refused, isUnsaved, describe, retry, dismiss } = useSyncReport();
  const [isOpen, setOpen] = useState(false);
  const hasEntries = waiting.length + refused.length > 0;
  if (isOpen && !hasEntries) setOpen(false);
  return (
    <>
      {isUnsaved && (
        <StatusStrip
          icon="hard-drive"
          tone="danger"
          text="This phone's storage is full. Keep the app open until it syncs."
        />
      )}
      {hasEntries &&
        (refused.length > 0 ? (
          <StatusStrip
            icon="alert-circle"
            tone="danger"
            text={`${countEntries(refused.length)} couldn't be saved. See why`}
            onPress={() => setOpen(true)}
          />
        ) : (
          <StatusStrip
            icon="upload-cloud"
            tone="next"
            text={`${countEntries(waiting.length)} waiting to sync`}
            onPress={() => setOpen(true)}
          />
        ))}
      {isOpen && (
        <Sheet
          title="Not on the server"
          onClose={() => setOpen(false)}
          footer={waiting.length > 0 && <Button label="Try now" icon="refresh-cw" onPress={() => retry()} />}
        >
          <RowGroup>
            {refused.map(({ command, refusal }) => (
              <ListRow
                key={command.id}
                title={describe(command)}
                detail={refusal.message}
                trailing={<Button kind="quiet" label="Dismiss" onPress={() => dismiss([command.id])} />}
              />
            ))}
            {waiting.slice(-WAITING_SHOWN).map((command) => (
              <ListRow key={command.id} icon="clock" title={describe(command)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
