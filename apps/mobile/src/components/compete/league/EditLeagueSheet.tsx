import { zodResolver } from "@hookform/resolvers/zod";
import { leagueDetailsSchema, MAX_COURTS, type League, type LeagueDetails } from "@pickleball/shared";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";

import { useChangeLeagueMutation } from "@/api/competeApi";
import { Button, Note, Section, Sheet, Stepper, Unsaved } from "@/components/ui";
import { FormField } from "@/components/ui/FormField";
import { useTask } from "@/hooks/useTask";

import { AdminList } from "./AdminList";

export function EditLeagueSheet({ league, onClose }: { league: League; onClose(): void }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(leagueDetailsSchema),
    defaultValues: league
  });
  const courts = useController({ control, name: "courts" }).field;
  const [admins, setAdmins] = useState(league.admins);
  const [startAdmins] = useState(admins);
  const [changeLeague] = useChangeLeagueMutation();
  const save = useTask(async (details: LeagueDetails) => {
    const adminIds = admins.map((admin) => admin.id);
    await changeLeague({ leagueId: league.id, type: "edit", details: { ...details, adminIds } }).unwrap();
    onClose();
  });

  const footer = (
    <>
      <Note tone="danger" text={save.error} />
      <Button kind="primary" label="Save league" busy={save.busy} onPress={handleSubmit(save.run)} />
    </>
  );
  return (
    <Sheet title="Edit league" footer={footer} onClose={onClose}>
      <FormField control={control} name="name" label="League name" />
      <FormField control={control} name="season" label="Season" />
      <Stepper label="Courts" min={1} max={MAX_COURTS} value={courts.value} onChange={courts.onChange} />
      <Section title="Admins">
        <AdminList admins={admins} onChange={setAdmins} />
      </Section>
      <Unsaved when={formState.isDirty || admins !== startAdmins} />
    </Sheet>
  );
}
