import type { ChatMessage, Conversation } from "@pickleball/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { FlatList } from "react-native";

import { useChatQuery, useSetBlockedMutation } from "@/api/chatApi";
import { WhileMember } from "@/components/shell/WhileMember";
import { Button, Empty, IconButton, Loaded, Loading, Note, Screen, toastFailure } from "@/components/ui";
import { useIsBlocked } from "@/hooks/chat/useIsBlocked";
import { useThread } from "@/hooks/chat/useThread";
import { PAGE_PADDING } from "@/theme";

import { countMembers } from "./chatWords";
import { Composer } from "./Composer";
import { MessageBubble } from "./MessageBubble";
import { PersonSheet, type Subject } from "./PersonSheet";

function ThreadFooter({
  chat: { id, groupId, partner },
  messages
}: {
  chat: Conversation;
  messages: ChatMessage[];
}) {
  const isBlocked = useIsBlocked(partner?.id);
  const [setBlocked] = useSetBlockedMutation();
  if (!groupId && !partner) return <Note text="This player has deleted their account." />;
  if (!partner || !isBlocked) return <Composer chatId={id} thread={messages} />;
  const unblock = () => setBlocked({ id: partner.id, isBlocked: false }).unwrap().catch(toastFailure);
  return (
    <Note
      text="You have blocked this player."
      action={<Button kind="quiet" label="Unblock" onPress={unblock} />}
    />
  );
}

function Thread({ chat }: { chat: Conversation }) {
  const { id, groupId, partner } = chat;
  const { messages, query } = useThread(id);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const [subject, setSubject] = useState<Subject | null>(null);
  const openMessage = useCallback(
    (message: ChatMessage) => setSubject({ id: message.senderId, displayName: message.senderName, message }),
    []
  );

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
      footer={<ThreadFooter chat={chat} messages={messages} />}
    >
      <Loaded query={query}>
        {() =>
          messages.length === 0 ? (
            <Empty icon="message-circle" title="No messages yet" hint="Write the first one below." />
          ) : (
            <FlatList
              inverted
              windowSize={5}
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
