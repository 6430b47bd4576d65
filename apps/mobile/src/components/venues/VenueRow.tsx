import {
  describeVenueCourts,
  describeVenueTown,
  greatCircleKm,
  VENUE_CREDIT,
  type GeoPoint,
  type Venue
} from "@pickleball/shared";
import { router } from "expo-router";

import { Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { useRoom } from "@/theme/useRoom";

import { showDistance } from "./distance";

export const openVenue = ({ id }: Venue) => router.push(`/venue/${id}`);

export const VENUE_TRAITS = [
  ["indoor", "Indoor"],
  ["lit", "Lit"],
  ["membersOnly", "Members only"]
] as const;

export const listTraits = (venue: Venue) =>
  VENUE_TRAITS.filter(([trait]) => venue[trait]).map(([, label]) => label);

interface Props {
  venue: Venue;
  from?: GeoPoint;
  onPress(venue: Venue): void;
}

export function VenueRow({ venue, from, onPress }: Props) {
  const facts = [describeVenueTown(venue), describeVenueCourts(venue), ...listTraits(venue)];
  const { isCramped } = useRoom();
  const distance = from && (
    <Text variant="strong" tone="accentText">
      {showDistance(greatCircleKm(from, venue))}
    </Text>
  );
  return (
    <Touchable onPress={() => onPress(venue)}>
      <Row style={{ paddingVertical: 12 }}>
        <Column gap={0} grow>
          <Text variant="strong">{venue.name}</Text>
          <Text variant="small" tone="muted">
            {facts.filter(Boolean).join(" · ")}
          </Text>
          {isCramped && distance}
        </Column>
        {!isCramped && distance}
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Touchable>
  );
}

export const VenueCredit = () => (
  <Text
    variant="small"
    tone="muted"
    center
    maxFontSizeMultiplier={1.1}
    style={{ fontSize: 11, lineHeight: 14, padding: 4 }}
  >
    {VENUE_CREDIT}
  </Text>
);
