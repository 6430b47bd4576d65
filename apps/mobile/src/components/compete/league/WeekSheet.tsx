import { Refusal, type LeagueWeek } from "@pickleball/shared";
import { useState } from "react";

import { useChangeLeagueMutation } from "@/api/competeApi";
import { Button, ConfirmSheet, Note, Sheet, Unsaved } from "@/components/ui";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { useTask } from "@/hooks/useTask";

export function WeekSheet({ week: shown, onClose }: { week: LeagueWeek; onClose(): void }) {
  const { leagueId, week, status } = shown;
  const [startsAt, setStartsAt] = useState(shown.startsAt);
  const [changeLeague] = useChangeLeagueMutation();
  const task = useTask(async (type: "moveWeek" | "cancelWeek") => {
    if (type === "moveWeek" && !startsAt) throw new Refusal("invalid", "Choose a date and a time");
    await changeLeague({ leagueId, type, week, startsAt }).unwrap();
    onClose();
  });

  if (status === "live") {
    return (
      <ConfirmSheet
        title={`Cancel week ${week}?`}
        message="It is being played. Its scores will count nowhere, and this can't be undone."
        confirmLabel="Cancel this week"
        destructive
        busy={task.busy}
        error={task.error}
        onConfirm={() => task.run("cancelWeek")}
        onClose={onClose}
      />
    );
  }
  const isCancelled = status === "cancelled";
  const footer = (
    <>
      <Note tone="danger" text={task.error} />
      <Button
        kind="primary"
        label={isCancelled ? "Put back on the schedule" : "Move week"}
        busy={task.busy}
        onPress={() => task.run("moveWeek")}
      />
      {!isCancelled && (
        <Button kind="danger" label="Cancel this week" onPress={() => task.run("cancelWeek")} />
      )}
    </>
  );
  return (
    <Sheet title={`Week ${week}`} footer={footer} onClose={onClose}>
      <DateTimeField label="Starts" value={startsAt} onChange={setStartsAt} />
      <Unsaved when={startsAt !== shown.startsAt} />
    </Sheet>
  );
}
