import { compassWord, describeVenueCourts, describeVenueTown } from "@pickleball/shared";
import { router, useLocalSearchParams } from "expo-router";

import { useSetVenueMembershipMutation, useVenueQuery } from "@/api/venuesApi";
import { VenueEvents } from "@/components/events/VenueEvents";
import { PointInUse } from "@/components/location/PointInUse";
import {
  Badge,
  Button,
  Card,
  Failed,
  IconButton,
  Loading,
  Note,
  Row,
  Screen,
  Text,
  toastFailure
} from "@/components/ui";
import { useTask } from "@/hooks/useTask";
import { useMyVenues } from "@/hooks/venues/useMyVenues";
import { usePointInUse } from "@/hooks/venues/usePointInUse";
import { openDirections } from "@/platform/directions";

import { showDistance } from "./distance";
import { listTraits, VenueCredit } from "./VenueRow";

function describeMembers(count: number): string {
  if (count === 0) return "Join to keep it in My venues.";
  return count === 1 ? "1 player has joined" : `${count} players have joined`;
}

export function VenueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { near } = usePointInUse();
  const { data: detail, error, refetch } = useVenueQuery({ id, near });
  const kept = useMyVenues().data?.find((mine) => mine.id === id);
  const [setMembership] = useSetVenueMembershipMutation();
  const venue = detail ?? kept;
  const joined = detail?.joined ?? Boolean(kept);
  const toggle = useTask(() => setMembership({ id, joined: !joined }).unwrap());

  if (!venue)
    return <Screen title="Venue">{error ? <Failed error={error} onRetry={refetch} /> : <Loading />}</Screen>;

  const traits = listTraits(venue);
  return (
    <Screen
      title={venue.name}
      subtitle={describeVenueTown(venue)}
      actions={
        detail?.addedBy && (
          <IconButton icon="edit-2" label="Edit venue" onPress={() => router.push(`/venue/edit?id=${id}`)} />
        )
      }
      footer={
        <>
          <Note tone="danger" text={toggle.error} />
          <Button
            kind={joined ? "secondary" : "primary"}
            label={joined ? "Leave" : "Join"}
            busy={toggle.busy}
            onPress={() => toggle.run()}
          />
        </>
      }
    >
      <Card>
        <Text variant="title">{describeVenueCourts(venue)}</Text>
        {(joined || traits.length > 0) && (
          <Row wrap>
            {joined && <Badge label="Joined" icon="check" tone="done" />}
            {traits.map((trait) => (
              <Badge key={trait} label={trait} />
            ))}
          </Row>
        )}
        {detail && <Text tone="muted">{describeMembers(detail.memberCount)}</Text>}
      </Card>
      <Card>
        {detail?.distanceKm !== undefined && (
          <Text variant="heading">
            {`${showDistance(detail.distanceKm)} ${compassWord(detail.bearing ?? 0)}`}
            <Text tone="muted"> in a straight line</Text>
          </Text>
        )}
        <PointInUse />
        <Button
          icon="corner-up-right"
          label="Directions"
          onPress={() => openDirections(venue).catch(toastFailure)}
        />
      </Card>
      <VenueEvents venueId={id} />
      <VenueCredit />
    </Screen>
  );
}
