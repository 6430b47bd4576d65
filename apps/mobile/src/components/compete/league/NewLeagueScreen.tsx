import { zodResolver } from "@hookform/resolvers/zod";
import {
  DEFAULT_COMPETITION_RULES,
  MAX_COURTS,
  MAX_LEAGUE_WEEKS,
  newLeagueSchema,
  WEEKDAY_NAMES,
  type NewLeague,
  type League
} from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import type * as z from "zod";

import { useCreateLeagueMutation } from "@/api/competeApi";
import { GameRuleFields } from "@/components/setup/GameRuleFields";
import { Button, Note, Screen, Section, Segments, Stepper, Unsaved } from "@/components/ui";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { FormField } from "@/components/ui/FormField";
import { useTask } from "@/hooks/useTask";
import { newId } from "@/platform/newId";

import { AdminList } from "./AdminList";
import { findNextWeekday } from "../times";

const WEEKDAYS = WEEKDAY_NAMES.map((name, value) => ({ value, label: name.slice(0, 3) }));
const USUAL_PLAY = { ...DEFAULT_COMPETITION_RULES, courts: 2 };

export function NewLeagueScreen() {
  const [defaultValues] = useState<z.input<typeof newLeagueSchema>>(() => ({
    id: newId(),
    name: "",
    season: String(new Date().getFullYear()),
    startsAt: findNextWeekday(2, 18),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    weekCount: 6
  }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newLeagueSchema),
    defaultValues
  });
  const start = useController({ control, name: "startsAt" });
  const weeks = useController({ control, name: "weekCount" }).field;
  const [play, setPlay] = useState(USUAL_PLAY);
  const [admins, setAdmins] = useState<League["admins"]>([]);
  // The date field keeps its own text, so it is made afresh when a weekday moves the date.
  const [dateKey, setDateKey] = useState(0);
  const [createLeague] = useCreateLeagueMutation();
  const create = useTask(async (league: NewLeague) => {
    const adminIds = admins.map((admin) => admin.id);
    await createLeague({ ...league, ...play, adminIds }).unwrap();
    router.replace(`/league/${league.id}`);
  });
  const first = new Date(start.field.value || defaultValues.startsAt);

  function chooseWeekday(weekday: number) {
    start.field.onChange(findNextWeekday(weekday, first.getHours(), first.getMinutes()));
    setDateKey(dateKey + 1);
  }

  const footer = (
    <>
      <Note tone="danger" text={create.error} />
      <Button kind="primary" label="Create league" busy={create.busy} onPress={handleSubmit(create.run)} />
    </>
  );
  return (
    <Screen title="New league" footer={footer}>
      <FormField control={control} name="name" label="League name" autoCapitalize="words" />
      <FormField control={control} name="season" label="Season" autoCapitalize="words" />
      <Segments label="Weekday" options={WEEKDAYS} value={first.getDay()} onChange={chooseWeekday} />
      <DateTimeField
        key={dateKey}
        label="First week"
        value={start.field.value}
        error={start.fieldState.error && "Choose a date and a time"}
        onChange={start.field.onChange}
      />
      <Stepper label="Weeks" min={1} max={MAX_LEAGUE_WEEKS} value={weeks.value} onChange={weeks.onChange} />
      <Stepper
        label="Courts"
        min={1}
        max={MAX_COURTS}
        value={play.courts}
        onChange={(courts) => setPlay({ ...play, courts })}
      />
      <GameRuleFields rules={play} onChange={(change) => setPlay({ ...play, ...change })} />
      {!play.rally && <Note text="A week with exactly four teams is a team rally, with rally scoring." />}
      <Section title="Admins besides you">
        <AdminList admins={admins} onChange={setAdmins} />
      </Section>
      <Unsaved when={formState.isDirty || play !== USUAL_PLAY || admins.length > 0} />
    </Screen>
  );
}
