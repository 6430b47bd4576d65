import type { Person } from "@pickleball/shared";
import { router } from "expo-router";

import { useOpenDirectChatMutation } from "@/api/chatApi";
import { ListRow, Note, RowGroup, Screen } from "@/components/ui";
import { useTask } from "@/hooks/useTask";

import { PersonSearch } from "./PersonSearch";

export function NewChatScreen() {
  const [openDirectChat] = useOpenDirectChatMutation();
  const open = useTask(async ({ id }: Person) =>
    router.replace(`/chat/${(await openDirectChat(id).unwrap()).id}`)
  );
  return (
    <Screen title="New chat">
      <RowGroup>
        <ListRow icon="users" title="New group" onPress={() => router.replace("/new-group")} />
      </RowGroup>
      <Note tone="danger" text={open.error} />
      <PersonSearch onPick={open.run} />
    </Screen>
  );
}
