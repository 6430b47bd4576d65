import { zodResolver } from "@hookform/resolvers/zod";
import { groupNameSchema, type Person } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useCreateGroupMutation } from "@/api/groupApi";
import { Button, IconButton, Note, RowGroup, Screen, Section, Unsaved } from "@/components/ui";
import { FormField } from "@/components/ui/FormField";
import { useTask } from "@/hooks/useTask";
import { newId } from "@/platform/newId";

import { PersonRow, PersonSearch } from "./PersonSearch";

export function NewGroupScreen() {
  const [id] = useState(() => newId());
  const [people, setPeople] = useState<Person[]>([]);
  const memberIds = people.map((person) => person.id);
  const [createGroup] = useCreateGroupMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupNameSchema),
    defaultValues: { name: "" }
  });
  const create = useTask(
    handleSubmit(async ({ name }) => {
      await createGroup({ id, name, memberIds }).unwrap();
      router.replace(`/chat/${id}`);
    })
  );

  return (
    <Screen
      title="New group"
      footer={
        <>
          <Note tone="danger" text={create.error} />
          <Button kind="primary" label="Create group" busy={create.busy} onPress={() => create.run()} />
        </>
      }
    >
      <FormField control={control} name="name" label="Group name" placeholder="Such as Tuesday regulars" />
      <PersonSearch except={memberIds} onPick={(person) => setPeople([person, ...people])} />
      {people.length > 0 && (
        <Section title={`You and ${people.length} more`}>
          <RowGroup>
            {people.map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                trailing={
                  <IconButton
                    icon="x"
                    tone="muted"
                    label={`Remove ${person.displayName}`}
                    onPress={() => setPeople(people.filter((each) => each !== person))}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Unsaved when={formState.isDirty || people.length > 0} />
    </Screen>
  );
}
