import { zodResolver } from "@hookform/resolvers/zod";
import {
  greatCircleKm,
  readTypedPoint,
  SAME_VENUE_KM,
  toNearParam,
  venueDraftSchema,
  type GeoPoint,
  type Venue
} from "@pickleball/shared";
import { skipToken } from "@reduxjs/toolkit/query";
import { router, useLocalSearchParams } from "expo-router";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { useSaveVenueMutation, useVenueQuery, useVenuesInfiniteQuery } from "@/api/venuesApi";
import { Button, Chip, Failed, goBack, Loading, Note, Row, RowGroup, Screen, Unsaved } from "@/components/ui";
import { FormField } from "@/components/ui/FormField";
import { useTask } from "@/hooks/useTask";

import { AtTheCourtsButton } from "./AtTheCourtsButton";
import { openVenue, VENUE_TRAITS, VenueRow } from "./VenueRow";

const formSchema = venueDraftSchema.omit({ lat: true, lng: true }).extend({
  position: z
    .string()
    .refine(readTypedPoint, "Paste the coordinates from a maps app, such as 26.1095, -81.7632"),
  courtCount: z
    .string()
    .transform((typed): number | null | undefined => (typed.trim() ? Number(typed) : null))
    .pipe(venueDraftSchema.shape.courtCount)
});

/** The search is made from a coarse point, so it looks a kilometre further and is narrowed here. */
function useVenuesBeside(point: GeoPoint | null, exceptId?: string): Venue[] {
  const { currentData } = useVenuesInfiniteQuery(
    point ? { near: toNearParam(point, SAME_VENUE_KM + 1) } : skipToken
  );
  return (
    currentData?.pages[0]?.items.filter(
      (venue) => point && venue.id !== exceptId && greatCircleKm(point, venue) <= SAME_VENUE_KM
    ) ?? []
  );
}

function VenueForm({ venue }: { venue?: Venue }) {
  const {
    name = "",
    courtCount,
    sharedCourtCount,
    indoor = false,
    lit = false,
    membersOnly = false
  } = venue ?? {};
  const position = venue ? `${venue.lat}, ${venue.lng}` : "";
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty }
  } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name,
      position,
      courtCount: `${courtCount ?? ""}`,
      sharedCourtCount,
      indoor,
      lit,
      membersOnly
    }
  });
  const values = useWatch({ control });
  const point = readTypedPoint(values.position ?? "");
  const beside = useVenuesBeside(point, venue?.id);
  const [saveVenue] = useSaveVenueMutation();
  const save = useTask(async (fields: z.output<typeof formSchema>) => {
    const saved = await saveVenue({
      id: venue?.id,
      draft: venueDraftSchema.parse({ ...fields, ...point })
    }).unwrap();
    if (venue) goBack();
    else router.replace(`/venue/${saved.id}`);
  });

  return (
    <Screen
      title={venue ? "Edit venue" : "Add a venue"}
      footer={
        <>
          <Note tone="danger" text={save.error} />
          <Button
            kind="primary"
            label={venue ? "Save" : beside.length > 0 ? "Add it anyway" : "Add venue"}
            busy={save.busy}
            onPress={() => handleSubmit(save.run)()}
          />
        </>
      }
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField
        control={control}
        name="position"
        label="Coordinates or map link"
        placeholder="26.1095, -81.7632"
        hint="Everyone will see this position. If you are at the courts, your location can fill it in."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AtTheCourtsButton
        onFound={(text) => setValue("position", text, { shouldDirty: true, shouldValidate: true })}
      />
      {beside.length > 0 && <Note tone="next" text="Already listed nearby. Is it one of these?" />}
      <RowGroup>
        {beside.map((other) => (
          <VenueRow key={other.id} venue={other} from={point ?? undefined} onPress={openVenue} />
        ))}
      </RowGroup>
      <FormField
        control={control}
        name="courtCount"
        label="Number of courts, if you know"
        keyboardType="number-pad"
      />
      <Row wrap>
        {VENUE_TRAITS.map(([trait, label]) => (
          <Chip
            key={trait}
            label={label}
            chosen={Boolean(values[trait])}
            onPress={() => setValue(trait, !values[trait], { shouldDirty: true })}
          />
        ))}
      </Row>
      <Unsaved when={isDirty} />
    </Screen>
  );
}

export function VenueFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { data: venue, error, refetch } = useVenueQuery(id ? { id } : skipToken);
  if (!id || venue) return <VenueForm venue={venue} />;
  return (
    <Screen title="Edit venue">{error ? <Failed error={error} onRetry={refetch} /> : <Loading />}</Screen>
  );
}
