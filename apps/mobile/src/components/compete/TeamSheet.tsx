import { zodResolver } from "@hookform/resolvers/zod";
import { findRosterClash, MAX_TEAM_MEMBERS, Refusal, rosterSchema, type Roster } from "@pickleball/shared";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";

import type { PickedPlayer } from "@/components/players/pickedPlayer";
import { PlayerPicker, type PlayerPickerHandle } from "@/components/players/PlayerPicker";
import { Button, ConfirmSheet, Note, Row, Sheet, Unsaved } from "@/components/ui";
import { FormField } from "@/components/ui/FormField";
import { useTask } from "@/hooks/useTask";
import { newId } from "@/platform/newId";

export const listMembers = ({ members }: Roster) =>
  members.map((member) => member.name).join(", ") || "No players named";

export const makeEmptyTeam = (): Roster => ({ id: newId(), name: "", members: [] });

const findTeamLimit = (count: number) =>
  count > MAX_TEAM_MEMBERS ? `A team holds at most ${MAX_TEAM_MEMBERS} players` : null;

const listIds = (people: { id: string }[]) => people.map(({ id }) => id).join();

interface Props {
  team: Roster;
  /** The teams so far. A new one is not among them. */
  teams: Roster[];
  onSave(team: Roster): unknown;
  onRemove(): unknown;
  onClose(): void;
}

export function TeamSheet({ team, teams, onSave, onRemove, onClose }: Props) {
  const form = useForm({ resolver: zodResolver(rosterSchema), defaultValues: team });
  const [players, setPlayers] = useState<PickedPlayer[]>(team.members.map((it) => ({ ...it, skill: null })));
  const [isRemoving, setRemoving] = useState(false);
  const picker = useRef<PlayerPickerHandle>(null);
  const others = teams.filter((it) => it.id !== team.id);
  const isNew = others.length === teams.length;
  const save = useTask(async ({ name }: Roster) => {
    const members = picker.current?.settle();
    if (!members) return;
    const edited = { id: team.id, name, members };
    const clash = findRosterClash([...others, edited]);
    if (clash) throw new Refusal("invalid", clash);
    await onSave(edited);
    onClose();
  });
  const remove = useTask(async () => {
    await onRemove();
    onClose();
  });

  if (isRemoving) {
    return (
      <ConfirmSheet
        title={`Remove ${team.name}?`}
        message="It plays no further part. Any results that it has stay."
        confirmLabel="Remove team"
        destructive
        busy={remove.busy}
        error={remove.error}
        onConfirm={remove.run}
        onClose={() => setRemoving(false)}
      />
    );
  }
  const footer = (
    <>
      <Note tone="danger" text={save.error} />
      <Row>
        {!isNew && <Button grow kind="danger" label="Remove team" onPress={() => setRemoving(true)} />}
        <Button
          grow
          kind="primary"
          label="Save team"
          busy={save.busy}
          onPress={form.handleSubmit(save.run)}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={isNew ? "New team" : team.name} footer={footer} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="Team name"
        autoCapitalize="words"
        autoFocus={isNew}
        onSubmitEditing={form.handleSubmit(save.run)}
      />
      <Unsaved when={form.formState.isDirty || listIds(players) !== listIds(team.members)} />
      <PlayerPicker
        ref={picker}
        players={players}
        present={others.flatMap((it) => it.members)}
        findLimit={findTeamLimit}
        onChange={setPlayers}
      />
    </Sheet>
  );
}
