import type { Passkey } from "@pickleball/shared";
import { useState } from "react";

import {
  useAddPasskeyMutation,
  useNewPasskeyOptionsMutation,
  usePasskeysQuery,
  useRemovePasskeyMutation
} from "@/api/passkeyApi";
import {
  Button,
  ConfirmSheet,
  Empty,
  IconButton,
  ListRow,
  Loaded,
  Note,
  RowGroup,
  Screen
} from "@/components/ui";
import { useTask } from "@/hooks/useTask";
import { makePasskey, supportsPasskeys } from "@/platform/passkeys";

const toDay = (instant: string) => new Date(instant).toLocaleDateString(undefined, { dateStyle: "medium" });

function PasskeyRow({ passkey: { id, name, createdAt, lastUsedAt } }: { passkey: Passkey }) {
  const [removePasskey] = useRemovePasskeyMutation();
  const [isAsking, setAsking] = useState(false);
  const remove = useTask(() => removePasskey(id).unwrap());
  return (
    <>
      <ListRow
        icon="key"
        title={name}
        detail={`Added ${toDay(createdAt)}\n${lastUsedAt ? `Last used ${toDay(lastUsedAt)}` : "Not used yet"}`}
        trailing={
          <IconButton icon="trash-2" tone="muted" label={`Remove ${name}`} onPress={() => setAsking(true)} />
        }
      />
      {isAsking && (
        <ConfirmSheet
          destructive
          title="Remove this passkey?"
          message="You can still sign in by email."
          confirmLabel="Remove"
          busy={remove.busy}
          error={remove.error}
          onConfirm={remove.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function PasskeysScreen() {
  const passkeys = usePasskeysQuery();
  const [askForOptions] = useNewPasskeyOptionsMutation();
  const [addPasskey] = useAddPasskeyMutation();
  const add = useTask(async () => addPasskey(await makePasskey(await askForOptions().unwrap())).unwrap());
  const footer = supportsPasskeys() ? (
    <>
      <Note tone="danger" text={add.error} />
      <Button kind="primary" label="Add a passkey" busy={add.busy} onPress={add.run} />
    </>
  ) : (
    <Note text="This device can't make passkeys." />
  );
  return (
    <Screen title="Passkeys" footer={footer}>
      <Loaded query={passkeys}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="key"
              title="No passkeys yet"
              hint="Add one to sign in with your face, fingerprint or screen lock instead of a code."
            />
          ) : (
            <RowGroup>
              {items.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
