import { describeVenueTown, eventPath, formatLabel, type PostedEvent } from "@pickleball/shared";
import * as Clipboard from "expo-clipboard";
import { router } from "expo-router";

import {
  Badge,
  Button,
  Card,
  Columns,
  ListRow,
  RowGroup,
  Text,
  toastDone,
  toastFailure
} from "@/components/ui";
import { QrCode } from "@/components/ui/QrCode";
import { SERVER_URL } from "@/platform/serverUrl";

import { describePlaces, describeStanding, describeStart } from "./describeEvent";

export function EventFacts({ event }: { event: PostedEvent }) {
  const { venue, code } = event;
  const link = SERVER_URL + eventPath(code);
  const copyLink = () => Clipboard.setStringAsync(link).then(() => toastDone("Link copied"), toastFailure);
  const facts = (
    <RowGroup key="facts">
      <ListRow icon="calendar" title={describeStart(event.startsAt)} />
      {venue && (
        <ListRow
          icon="map-pin"
          title={venue.name}
          detail={describeVenueTown(venue)}
          onPress={() => router.push(`/venue/${venue.id}`)}
        />
      )}
      <ListRow
        icon="users"
        title={describePlaces(event)}
        detail={`${formatLabel(event.format)} · ${event.visibility === "public" ? "Public" : "Code only"}`}
        trailing={<Badge {...describeStanding(event)} />}
      />
    </RowGroup>
  );
  const poster = (
    <Card key="poster">
      <Text variant="label" tone="muted" center>
        Event code
      </Text>
      <Text variant="score" center selectable style={{ letterSpacing: 6 }}>
        {code}
      </Text>
      <QrCode value={link} label="QR code for this event" />
      <Button kind="quiet" icon="link" label="Copy link" onPress={copyLink} />
    </Card>
  );
  // A host opens this page to hold the QR up, so for them it comes first.
  return <Columns>{event.isHost ? [poster, facts] : [facts, poster]}</Columns>;
}
