import type { Conversation } from "@pickleball/shared";
import { router } from "expo-router";

import { Avatar, Badge, Column, Row, Text, Touchable } from "@/components/ui";
import { showUnread } from "@/hooks/chat/useChats";
import { useMe } from "@/hooks/useMe";

import { showWhen } from "./chatWords";

function preview({ lastMessage, groupId }: Conversation, myId: string) {
  if (!lastMessage) return "No messages yet";
  const { senderId, senderName, body } = lastMessage;
  if (senderId === myId) return `You: ${body}`;
  return groupId ? `${senderName}: ${body}` : body;
}

export function ChatRow({ chat }: { chat: Conversation }) {
  const me = useMe();
  return (
    <Touchable onPress={() => router.push(`/chat/${chat.id}`)}>
      <Row gap={12} style={{ paddingVertical: 12 }}>
        <Avatar person={chat.partner ?? { displayName: chat.title, photoUrl: null }} size={44} />
        <Column gap={2} grow>
          <Row>
            <Text variant="strong" numberOfLines={1} grow>
              {chat.title}
            </Text>
            <Text variant="small" tone="muted" maxFontSizeMultiplier={1.2}>
              {showWhen(chat.activeAt)}
            </Text>
          </Row>
          <Row>
            <Text variant="small" tone={chat.unread > 0 ? "text" : "muted"} numberOfLines={1} grow>
              {preview(chat, me.id)}
            </Text>
            {chat.unread > 0 && <Badge tone="accentText" label={`${showUnread(chat.unread)} new`} />}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
