import { zodResolver } from "@hookform/resolvers/zod";
import {
  eventDraftSchema,
  formatLabel,
  MAX_SESSION_PLAYERS,
  MAX_SINGLE_COURT_PLAYERS,
  type EventDraft,
  type Session,
  type Venue
} from "@pickleball/shared";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";

import { usePostEventMutation } from "@/api/eventsApi";
import { Button, ChoiceCards, Note, Screen, Stepper } from "@/components/ui";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { FormField } from "@/components/ui/FormField";
import { VenuePicker } from "@/components/venues/VenuePicker";
import { useTask } from "@/hooks/useTask";

const HALF_HOUR_MS = 30 * 60_000;

const VISIBILITIES = [
  { value: "public", label: "Public", detail: "Listed at its venue and to players nearby.", icon: "globe" },
  {
    value: "code",
    label: "Code only",
    detail: "Only people with the code or the QR can find it.",
    icon: "lock"
  }
] as const;

function countPlaces({ format, players }: Session) {
  if (format !== "single_court") return MAX_SESSION_PLAYERS;
  return Math.max(
    1,
    MAX_SINGLE_COURT_PLAYERS - players.filter((player) => player.presence !== "left").length
  );
}

const suggestDraft = (session: Session): EventDraft => ({
  sessionId: session.id,
  title: session.theme ?? formatLabel(session.format),
  venueId: null,
  startsAt: new Date(Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString(),
  capacity: Math.min(countPlaces(session), Math.max(session.courts * 4, session.teams.length * 2)),
  visibility: "public"
});

export function PostEventForm({ session }: { session: Session }) {
  const [venue, setVenue] = useState<Venue | null>(null);
  const [suggested] = useState(() => suggestDraft(session));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(eventDraftSchema),
    defaultValues: suggested
  });
  const [postEvent] = usePostEventMutation();
  const post = useTask((draft: EventDraft) => postEvent(draft).unwrap());

  return (
    <Screen
      title="Post as event"
      footer={
        <>
          <Note tone="danger" text={post.error} />
          <Button kind="primary" label="Post event" busy={post.busy} onPress={handleSubmit(post.run)} />
        </>
      }
    >
      <FormField control={control} name="title" label="Title" />
      <Controller
        control={control}
        name="venueId"
        render={({ field, fieldState }) => (
          <>
            <VenuePicker
              venue={venue}
              onChange={(picked) => {
                setVenue(picked);
                field.onChange(picked?.id ?? null);
              }}
            />
            <Note tone="danger" text={fieldState.error?.message} />
          </>
        )}
      />
      <Controller
        control={control}
        name="startsAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label="Starts"
            value={field.value}
            error={fieldState.error && "Choose a date and a time"}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="capacity"
        render={({ field }) => (
          <Stepper
            label="Capacity"
            detail="How many can join"
            min={1}
            max={countPlaces(session)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="visibility"
        rules={{ deps: "venueId" }}
        render={({ field }) => (
          <ChoiceCards
            label="Who can find it"
            options={VISIBILITIES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
