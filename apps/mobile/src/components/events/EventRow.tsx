import { eventPath, type PostedEvent } from "@pickleball/shared";
import { router } from "expo-router";
import { memo } from "react";

import { Badge, Column, Row, Text, Touchable } from "@/components/ui";
import { showDistance } from "@/components/venues/distance";

import { describePlaces, describeStanding, describeStart } from "./describeEvent";

export const EventRow = memo(function EventRow({
  event,
  namesVenue
}: {
  event: PostedEvent;
  namesVenue: boolean;
}) {
  const distance = event.distanceKm !== undefined && showDistance(event.distanceKm);
  const where = [distance, namesVenue && event.venue?.name].filter(Boolean).join(" · ");
  return (
    <Touchable onPress={() => router.push(eventPath(event.code))}>
      <Column gap={2} style={{ paddingVertical: 12 }}>
        <Text variant="small" tone="accentText">
          {describeStart(event.startsAt)}
        </Text>
        <Text variant="strong">{event.title}</Text>
        {where ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {where}
          </Text>
        ) : null}
        <Row wrap style={{ justifyContent: "space-between" }}>
          <Text variant="small" tone="muted">
            {describePlaces(event)}
          </Text>
          <Badge {...describeStanding(event)} />
        </Row>
      </Column>
    </Touchable>
  );
});
