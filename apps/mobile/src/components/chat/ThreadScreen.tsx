import type { ChatMessage, Conversation } from "@pickleball/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { FlatList } from "react-native";

import { useChatQuery } from "@/api/chatApi";
import { Empty, IconButton, Loaded, Loading, Note, Screen } from "@/components/ui";
import { useThread } from "@/hooks/chat/useThread";
import { PAGE_PADDING } from "@/theme";

import { countMembers } from "./chatWords";
import { Composer } from "./Composer";
import { MessageBubble } from "./MessageBubble";
import { PersonSheet, type Subject } from "./PersonSheet";
import { WhileMember } from "./WhileMember";

function Thread({ chat }: { chat: Conversation }) {
  const { id, groupId, partner } = chat;
  const { messages, query } = useThread(id);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const [subject, setSubject] = useState<Subject | null>(null);
  const openMessage = (message: ChatMessage) =>
    setSubject({ id: message.senderId, displayName: message.senderName, message });

  return (
    <Screen
      title={chat.title}
      subtitle={groupId ? countMembers(chat.memberIds) : undefined}
      scrolls={false}
      actions={
        groupId ? (
          <IconButton icon="users" label="Members" onPress={() => router.push(`/group/${groupId}`)} />
        ) : (
          partner && (
            <IconButton icon="more-vertical" label="Block or report" onPress={() => setSubject(partner)} />
          )
        )
      }
      footer={
        groupId || partner ? (
          <Composer chatId={id} thread={messages} />
        ) : (
          <Note text="This player has deleted their account." />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          messages.length === 0 ? (
            <Empty icon="message-circle" title="No messages yet" hint="Write the first one below." />
          ) : (
            <FlatList
              inverted
              tabIndex={0}
              data={newestFirst}
              renderItem={({ item, index }) => (
                <MessageBubble
                  message={item}
                  previous={newestFirst[index + 1]}
                  inGroup={groupId !== null}
                  onOpen={openMessage}
                />
              )}
              onEndReached={() => query.hasNextPage && query.fetchNextPage()}
              ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
              contentContainerStyle={{ paddingHorizontal: PAGE_PADDING, paddingVertical: 12 }}
            />
          )
        }
      </Loaded>
      {subject && <PersonSheet subject={subject} onClose={() => setSubject(null)} />}
    </Screen>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChatQuery(id);
  return (
    <WhileMember title="Chat" query={query}>
      {(chat) => <Thread key={chat.id} chat={chat} />}
    </WhileMember>
  );
}
