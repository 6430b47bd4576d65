import { zodResolver } from "@hookform/resolvers/zod";
import { groupNameSchema, type Group, type Person } from "@pickleball/shared";
import { router } from "expo-router";
import { useForm } from "react-hook-form";

import {
  useAddGroupMembersMutation,
  useRemoveGroupMemberMutation,
  useRenameGroupMutation
} from "@/api/groupApi";
import { Button, ConfirmSheet, Note, Sheet, toastDone, Unsaved } from "@/components/ui";
import { FormField } from "@/components/ui/FormField";
import { useMe } from "@/hooks/useMe";
import { useTask } from "@/hooks/useTask";

import { PersonSearch } from "./PersonSearch";

interface Props {
  group: Group;
  onClose(): void;
}

export function RenameSheet({ group: { id, name }, onClose }: Props) {
  const [renameGroup] = useRenameGroupMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupNameSchema),
    defaultValues: { name }
  });
  const save = useTask(
    handleSubmit((change) =>
      renameGroup({ id, ...change })
        .unwrap()
        .then(onClose)
    )
  );
  return (
    <Sheet
      title="Rename group"
      onClose={onClose}
      footer={<Button kind="primary" label="Save" busy={save.busy} onPress={() => save.run()} />}
    >
      <FormField
        control={control}
        name="name"
        label="Group name"
        autoFocus
        onSubmitEditing={() => save.run()}
      />
      <Unsaved when={formState.isDirty} />
      <Note tone="danger" text={save.error} />
    </Sheet>
  );
}

export function AddMembersSheet({ group, onClose }: Props) {
  const [addMembers] = useAddGroupMembersMutation();
  const add = useTask(async ({ id, displayName }: Person) => {
    await addMembers({ id: group.id, memberIds: [id] }).unwrap();
    toastDone(`${displayName} is in the group`);
  });
  return (
    <Sheet title="Add members" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Note tone="danger" text={add.error} />
      <PersonSearch except={group.memberIds} onPick={add.run} />
    </Sheet>
  );
}

function describeLeaving({ ownerId, members }: Group, myId: string) {
  const successor = members.find(({ id }) => id !== myId);
  if (!successor) return "You are its last member, so the group and its messages are deleted.";
  const handover = ownerId === myId ? ` ${successor.displayName} becomes its owner.` : "";
  return `You will no longer see its messages.${handover}`;
}

/** Removing oneself is leaving. */
export function RemoveSheet({ group, person, onClose }: Props & { person: Person }) {
  const isMe = person.id === useMe().id;
  const [removeMember] = useRemoveGroupMemberMutation();
  const remove = useTask(async () => {
    await removeMember({ id: group.id, profileId: person.id }).unwrap();
    onClose();
    if (isMe) router.dismissTo("/chats");
  });
  return (
    <ConfirmSheet
      destructive
      title={isMe ? `Leave ${group.name}?` : `Remove ${person.displayName}?`}
      message={
        isMe ? describeLeaving(group, person.id) : "They will no longer see the group or its messages."
      }
      confirmLabel={isMe ? "Leave" : "Remove"}
      busy={remove.busy}
      error={remove.error}
      onConfirm={remove.run}
      onClose={onClose}
    />
  );
}
