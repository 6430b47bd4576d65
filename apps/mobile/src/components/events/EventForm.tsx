import { zodResolver } from "@hookform/resolvers/zod";
import { eventDetailsSchema, type EventDetails, type PostedEvent } from "@pickleball/shared";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { Button, ChoiceCards, Note, Screen, Stepper, Unsaved } from "@/components/ui";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { FormField } from "@/components/ui/FormField";
import { VenuePicker } from "@/components/venues/VenuePicker";
import { useTask } from "@/hooks/useTask";

const VISIBILITIES = [
  { value: "public", label: "Public", detail: "Listed at its venue and to players nearby.", icon: "globe" },
  {
    value: "code",
    label: "Code only",
    detail: "Only people with the code or the QR can find it.",
    icon: "lock"
  }
] as const;

interface Props {
  title: string;
  saveLabel: string;
  start: EventDetails & Pick<PostedEvent, "venue">;
  places: { min: number; max: number };
  onSave(details: EventDetails): unknown;
  children?: ReactNode;
}

export function EventForm({ title, saveLabel, start, places, onSave, children }: Props) {
  const [venue, setVenue] = useState(start.venue);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(eventDetailsSchema),
    defaultValues: start
  });
  const save = useTask(onSave);

  return (
    <Screen
      title={title}
      footer={
        <>
          <Note tone="danger" text={save.error} />
          <Button
            kind="primary"
            label={saveLabel}
            busy={save.busy}
            onPress={handleSubmit((details) => save.run(details))}
          />
        </>
      }
    >
      <Unsaved when={formState.isDirty} />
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
            {...places}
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
      {children}
    </Screen>
  );
}
