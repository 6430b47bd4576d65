import { router } from "expo-router";
import { useState } from "react";

import { useGroupsQuery } from "@/api/groupApi";
import { Button, Empty, IconButton, ListRow, Loaded, Screen, TabStrip } from "@/components/ui";
import { PagedList } from "@/components/ui/PagedList";
import { useChats } from "@/hooks/chat/useChats";

import { ChatRow } from "./ChatRow";
import { countMembers } from "./chatWords";

const VIEWS = [
  { value: "chats", label: "Chats" },
  { value: "groups", label: "Groups" }
];

function ChatList() {
  const { query, chats } = useChats();
  return (
    <Loaded query={query}>
      {() => (
        <PagedList
          data={chats}
          renderItem={({ item }) => <ChatRow chat={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          ListEmptyComponent={
            <Empty
              icon="message-circle"
              title="No chats yet"
              hint="Message a player, or start a group for your regulars."
            />
          }
        />
      )}
    </Loaded>
  );
}

function GroupList() {
  const query = useGroupsQuery();
  return (
    <Loaded query={query}>
      {({ items }) => (
        <PagedList
          data={items}
          renderItem={({ item }) => (
            <ListRow
              icon="users"
              title={item.name}
              detail={countMembers(item.members)}
              onPress={() => router.push(`/group/${item.id}`)}
            />
          )}
          ListEmptyComponent={
            <Empty
              icon="users"
              title="No groups yet"
              hint="A group has its own chat, and fills a session with one tap."
            />
          }
        />
      )}
    </Loaded>
  );
}

export function ChatsScreen() {
  const [view, setView] = useState("chats");
  const showsChats = view === "chats";
  return (
    <Screen
      place="tab"
      title="Messages"
      scrolls={false}
      actions={
        <IconButton
          icon="user-x"
          label="Blocked players"
          tone="muted"
          onPress={() => router.push("/blocked")}
        />
      }
      pinned={<TabStrip label="Messages" options={VIEWS} value={view} onChange={setView} />}
      footer={
        <Button
          kind="primary"
          icon="plus"
          label={showsChats ? "New chat" : "New group"}
          onPress={() => router.push(showsChats ? "/new-chat" : "/new-group")}
        />
      }
    >
      {showsChats ? <ChatList /> : <GroupList />}
    </Screen>
  );
}
