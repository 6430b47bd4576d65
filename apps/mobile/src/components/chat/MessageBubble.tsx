import type { ChatMessage } from "@pickleball/shared";
import { memo } from "react";

import { Column, Text, Touchable } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { corner, usePalette } from "@/theme";

import { isSameDay, showClock, showDay } from "./chatWords";

interface Props {
  message: ChatMessage;
  previous: ChatMessage | undefined;
  inGroup: boolean;
  onOpen(message: ChatMessage): void;
}

export const MessageBubble = memo(function MessageBubble({ message, previous, inGroup, onOpen }: Props) {
  const palette = usePalette();
  const isMine = message.senderId === useMe().id;
  const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
  const startsRun = startsDay || previous.senderId !== message.senderId;
  const style = {
    alignSelf: isMine ? "flex-end" : "flex-start",
    maxWidth: "85%",
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: corner.large,
    borderColor: isMine ? palette.accent : palette.border,
    backgroundColor: isMine ? palette.accentWash : palette.card
  } as const;
  const content = (
    <>
      {inGroup && startsRun && !isMine && (
        <Text variant="small" tone="accentText">
          {message.senderName}
        </Text>
      )}
      <Text selectable={isMine}>{message.body}</Text>
      <Text variant="small" tone="muted" style={{ alignSelf: "flex-end", fontSize: 12 }}>
        {showClock(message.sentAt)}
      </Text>
    </>
  );

  return (
    <Column style={{ paddingTop: startsRun ? 12 : 4 }}>
      {startsDay && (
        <Text variant="label" tone="muted" center>
          {showDay(message.sentAt)}
        </Text>
      )}
      {isMine ? (
        <Column gap={0} style={style}>
          {content}
        </Column>
      ) : (
        <Touchable style={style} accessibilityHint="Copy, report or block" onPress={() => onOpen(message)}>
          {content}
        </Touchable>
      )}
    </Column>
  );
});
