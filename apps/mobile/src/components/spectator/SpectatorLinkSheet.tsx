import { setStringAsync } from "expo-clipboard";

import { useChangeSpectatorLinkMutation, useSpectatorLinkQuery } from "@/api/setupApi";
import { Button, Loaded, Note, Sheet, Text, toastDone, toastFailure } from "@/components/ui";
import { QrCode } from "@/components/ui/QrCode";
import { useTask } from "@/hooks/useTask";
import { SERVER_URL } from "@/platform/serverUrl";

function SharedLink({ url }: { url: string }) {
  const copy = () =>
    setStringAsync(url).then(
      (isCopied) => (isCopied ? toastDone("Link copied") : toastFailure("Select the link to copy it")),
      toastFailure
    );
  return (
    <>
      <QrCode value={url} label="QR code of the spectator link" />
      <Text selectable variant="small" center>
        {url}
      </Text>
      <Button kind="primary" icon="copy" label="Copy link" onPress={copy} />
    </>
  );
}

export function SpectatorLinkSheet({ sessionId, onClose }: { sessionId: string; onClose(): void }) {
  const link = useSpectatorLinkQuery(sessionId);
  const [changeLink] = useChangeSpectatorLinkMutation();
  const change = useTask((isShared: boolean) => changeLink({ sessionId, isShared }).unwrap());
  const busy = change.busy || link.isFetching;
  return (
    <Sheet title="Spectator link" onClose={onClose}>
      <Text tone="muted">Anyone with the link sees the names and the scores, live, with no account.</Text>
      <Loaded query={link}>
        {({ token }) =>
          token ? (
            <>
              <SharedLink url={`${SERVER_URL}/watch/${token}`} />
              <Button kind="danger" label="Revoke link" busy={busy} onPress={() => change.run(false)} />
            </>
          ) : (
            <Button
              kind="primary"
              icon="link"
              label="Make a link"
              busy={busy}
              onPress={() => change.run(true)}
            />
          )
        }
      </Loaded>
      <Note tone="danger" text={change.error} />
    </Sheet>
  );
}
