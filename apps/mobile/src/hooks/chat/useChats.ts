import { MOST_UNREAD } from "@pickleball/shared";

import { useChatsInfiniteQuery } from "@/api/chatApi";

export const showUnread = (count: number) => (count < MOST_UNREAD ? String(count) : `${MOST_UNREAD - 1}+`);

export function useChats() {
  const query = useChatsInfiniteQuery();
  const chats = query.data?.pages.flatMap(({ items }) => items) ?? [];
  return { query, chats, unread: chats.reduce((sum, chat) => sum + chat.unread, 0) };
}
