import type { Group, Person } from "@pickleball/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useOpenDirectChatMutation } from "@/api/chatApi";
import { useGroupQuery } from "@/api/groupApi";
import { WhileMember } from "@/components/shell/WhileMember";
import { Badge, Button, IconButton, ListRow, RowGroup, Screen, toastFailure } from "@/components/ui";
import { useMe } from "@/hooks/useMe";

import { countMembers } from "./chatWords";
import { AddMembersSheet, RemoveSheet, RenameSheet } from "./GroupSheets";
import { PersonRow } from "./PersonSearch";
import { PersonSheet } from "./PersonSheet";

type OpenSheet = { kind: "rename" | "add" } | { kind: "member" | "remove"; person: Person };

function GroupDetail({ group }: { group: Group }) {
  const me = useMe();
  const isOwner = group.ownerId === me.id;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const onClose = () => setSheet(null);
  const [openDirectChat] = useOpenDirectChatMutation();

  async function writeTo(person: Person) {
    const chat = await openDirectChat(person.id).unwrap();
    onClose();
    router.push(`/chat/${chat.id}`);
  }

  return (
    <Screen
      title={group.name}
      subtitle={countMembers(group.members)}
      actions={
        isOwner && (
          <IconButton icon="edit-2" label="Rename group" onPress={() => setSheet({ kind: "rename" })} />
        )
      }
      footer={
        <Button
          kind="primary"
          icon="message-circle"
          label="Open chat"
          onPress={() => router.push(`/chat/${group.id}`)}
        />
      }
    >
      {isOwner && <Button icon="user-plus" label="Add members" onPress={() => setSheet({ kind: "add" })} />}
      <RowGroup>
        {group.members.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            trailing={person.id === group.ownerId ? <Badge label="Owner" /> : undefined}
            onPress={person.id === me.id ? undefined : () => setSheet({ kind: "member", person })}
          />
        ))}
      </RowGroup>
      <Button
        kind="danger"
        icon="log-out"
        label="Leave group"
        onPress={() => setSheet({ kind: "remove", person: me })}
      />

      {sheet?.kind === "rename" && <RenameSheet group={group} onClose={onClose} />}
      {sheet?.kind === "add" && <AddMembersSheet group={group} onClose={onClose} />}
      {sheet?.kind === "remove" && <RemoveSheet group={group} person={sheet.person} onClose={onClose} />}
      {sheet?.kind === "member" && (
        <PersonSheet subject={sheet.person} onClose={onClose}>
          <ListRow
            icon="message-circle"
            title="Send a message"
            onPress={() => writeTo(sheet.person).catch(toastFailure)}
          />
          {isOwner && (
            <ListRow
              icon="user-minus"
              title="Remove from group"
              onPress={() => setSheet({ ...sheet, kind: "remove" })}
            />
          )}
        </PersonSheet>
      )}
    </Screen>
  );
}

export function GroupScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroupQuery(id);
  return (
    <WhileMember title="Group" query={query}>
      {(group) => <GroupDetail group={group} />}
    </WhileMember>
  );
}
