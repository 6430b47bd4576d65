import { setStringAsync } from "expo-clipboard";

import { useChangeSpectatorLinkMutation, useSpectatorLinkQuery } from "@/api/setupApi";
import { Button, Loaded, Note, Row, Sheet, Text, toastDone, toastFailure } from "@/components/ui";
import { QrCode } from "@/components/ui/QrCode";
import { useTask } from "@/hooks/useTask";
import { SERVER_URL } from "@/platform/serverUrl";

const copy = (url: string) =>
  setStringAsync(url).then(
    (isCopied) => (isCopied ? toastDone("Link copied") : toastFailure("Select the link to copy it")),
    toastFailure
  );

export function SpectatorLinkSheet({ sessionId, onClose }: { sessionId: string; onClose(): void }) {
  const link = useSpectatorLinkQuery(sessionId);
  const [changeLink] = useChangeSpectatorLinkMutation();
  const change = useTask((isShared: boolean) => changeLink({ sessionId, isShared }).unwrap());
  const busy = change.busy || link.isFetching;
  const url = link.data?.token && `${SERVER_URL}/watch/${link.data.token}`;
  const buttons = url ? (
    <Row>
      <Button grow kind="danger" label="Revoke link" busy={busy} onPress={() => change.run(false)} />
      <Button grow kind="primary" icon="copy" label="Copy link" onPress={() => copy(url)} />
    </Row>
  ) : (
    <Button kind="primary" icon="link" label="Make a link" busy={busy} onPress={() => change.run(true)} />
  );
  return (
    <Sheet title="Spectator link" onClose={onClose} footer={link.data && buttons}>
      <Text tone="muted">Anyone with the link sees the names and the scores, live, with no account.</Text>
      <Loaded query={link}>
        {() =>
          url && (
            <>
              <QrCode value={url} label="QR code of the spectator link" />
              <Text selectable variant="small" center>
                {url}
              </Text>
            </>
          )
        }
      </Loaded>
      <Note tone="danger" text={change.error} />
    </Sheet>
  );
}
