import { mergeThread, type ChatMessage, type ChatSocketMessage } from "@pickleball/shared";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";

import { api } from "@/api/api";
import { useMarkChatReadMutation, useThreadInfiniteQuery } from "@/api/chatApi";
import { useSocketMessages } from "@/realtime/useTopic";
import { useAppDispatch } from "@/store/hooks";

function useReadMark(id: string, seq: number) {
  const [markRead] = useMarkChatReadMutation();
  useFocusEffect(
    useCallback(() => {
      const mark = () => void (seq > 0 && AppState.currentState !== "background" && markRead({ id, seq }));
      mark();
      const watch = AppState.addEventListener("change", mark);
      return () => watch?.remove();
    }, [id, seq, markRead])
  );
}

/** A chat's messages, oldest first: live, caught up after a reconnect, and marked as read while in view. */
export function useThread(id: string) {
  const dispatch = useAppDispatch();
  const query = useThreadInfiniteQuery(id);
  const [heard, setHeard] = useState<ChatMessage[]>([]);
  const pages = query.currentData?.pages;
  const { messages, lastSeq, hasGap } = useMemo(() => mergeThread(pages ?? [], heard), [pages, heard]);

  // Unlike a refetch, this waits for a request that is under way, whose answer may be too old.
  const catchUp = useCallback(() => void dispatch(api.util.invalidateTags(["Thread"])), [dispatch]);
  useSocketMessages((message) => {
    if (message.type === "ready") catchUp();
    if (message.type !== "message" && message.type !== "sent") return;
    const arrived = message as ChatSocketMessage;
    if (arrived.conversationId === id) setHeard((before) => [...before, arrived]);
  });
  useEffect(() => {
    if (hasGap) catchUp();
  }, [hasGap, lastSeq, catchUp]);

  useReadMark(id, hasGap ? 0 : lastSeq);
  return { messages, query };
}
