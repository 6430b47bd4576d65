import { coarsenPoint, VENUE_QUERY_LENGTH, type GeoPoint } from "@pickleball/shared";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { useChangeProfileMutation } from "@/api/accountApi";
import { explainFailure } from "@/api/failure";
import { usePlacesQuery } from "@/api/venuesApi";
import { Button, Field, ListRow, Note, RowGroup, Text } from "@/components/ui";
import { useSettled } from "@/hooks/useSettled";
import { useTask } from "@/hooks/useTask";
import { useHomeLabel } from "@/hooks/venues/useHomeLabel";
import { usePointInUse } from "@/hooks/venues/usePointInUse";
import { useAppDispatch } from "@/store/hooks";
import { findDevice } from "@/store/locationSlice";

import { LocationTroubleNote } from "./LocationTroubleNote";

/** Sets the home point by town, ZIP code or current position, and clears it. It saves at once. */
export function HomePointFields({ onSaved }: { onSaved(): void }) {
  const dispatch = useAppDispatch();
  const { home } = usePointInUse();
  const label = useHomeLabel(home);
  const [text, setText] = useState("");
  const [located, setLocated] = useState("unasked");
  const q = useSettled(text.trim());
  const places = usePlacesQuery(q.length > 1 ? { q } : skipToken);
  const [changeProfile] = useChangeProfileMutation();

  const save = useTask(async (point: GeoPoint | null) => {
    const coarse = point && coarsenPoint(point);
    await changeProfile({ homeLat: coarse?.lat ?? null, homeLng: coarse?.lng ?? null }).unwrap();
    onSaved();
  });

  async function saveHere() {
    setLocated("locating");
    const outcome = await dispatch(findDevice()).unwrap();
    setLocated(outcome.status);
    if (outcome.status === "found") await save.run(outcome.point);
  }

  return (
    <>
      <Text variant="small" tone="muted">
        Finds courts and events when location is off. It is kept to about half a mile, and only you see it.
      </Text>
      {home && (
        <RowGroup>
          <ListRow
            icon="home"
            title={label ?? "Your home point is set"}
            trailing={
              <Button
                kind="quiet"
                label="Clear"
                aria-label="Clear home point"
                onPress={() => save.run(null)}
              />
            }
          />
        </RowGroup>
      )}
      <Field
        label="Town or ZIP code"
        value={text}
        onChangeText={setText}
        maxLength={VENUE_QUERY_LENGTH}
        autoCorrect={false}
        hint={
          places.currentData?.length === 0 ? "No such town or ZIP code. Try a larger town nearby." : undefined
        }
        error={places.error && explainFailure(places.error)}
      />
      <RowGroup>
        {places.currentData?.map((place) => (
          <ListRow key={place.label} icon="map-pin" title={place.label} onPress={() => save.run(place)} />
        ))}
      </RowGroup>
      <Note tone="danger" text={save.error} />
      <Button icon="crosshair" label="Set to where I am" busy={located === "locating"} onPress={saveHere} />
      <LocationTroubleNote status={located} instead="Type a town instead." />
    </>
  );
}
