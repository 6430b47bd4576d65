import { randomUUID } from "node:crypto";

import type { Conversation, Page } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { findOtherPerson, findOwnChat, loadMembers, noSuchChat, tellChanged } from "./membership.ts";

type InboxRow = Awaited<ReturnType<Deps["stores"]["messages"]["pageInbox"]>>[number];

async function describeChats(deps: Deps, viewerId: string, rows: InboxRow[]): Promise<Conversation[]> {
  const membersOf = await loadMembers(deps, rows);
  return rows.map(({ name, ...row }) => {
    const members = membersOf(row.id);
    const partner = name === null ? (members.find(({ id }) => id !== viewerId) ?? null) : null;
    return {
      ...row,
      groupId: name === null ? null : row.id,
      title: name ?? partner?.displayName ?? "Former player",
      memberIds: members.map(({ id }) => id),
      partner
    };
  });
}

export async function listConversations(
  deps: Deps,
  viewerId: string,
  { cursor, limit }: { cursor?: [activeAt: string, id: string]; limit: number }
): Promise<Page<Conversation>> {
  const rows = await deps.stores.messages.pageInbox(viewerId, cursor, limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: await describeChats(deps, viewerId, rows.slice(0, limit)),
    nextCursor: last ? `${last.activeAt}_${last.id}` : null
  };
}

export async function readConversation(deps: Deps, viewerId: string, id: string) {
  const [chat] = await describeChats(deps, viewerId, await deps.stores.messages.findInInbox(viewerId, id));
  if (!chat) throw noSuchChat();
  return chat;
}

/** Two people have one direct chat, whoever opens it. */
export const openDirectChat = (deps: Deps, viewerId: string, profileId: string) =>
  deps.transaction(async (tx) => {
    await findOtherPerson(tx, viewerId, profileId);
    const both = [viewerId, profileId].sort();
    const fresh = { id: randomUUID(), pair: both.join(), activeAt: tx.now().toISOString() };
    const id = await tx.stores.conversations.ensurePair(fresh);
    await tx.stores.conversations.addMembers(id, both, 0);
    return readConversation(tx, viewerId, id);
  });

export async function markRead(deps: Deps, viewerId: string, id: string, seq: number) {
  const { lastSeq } = await findOwnChat(deps, viewerId, id);
  await deps.stores.conversations.markRead(id, viewerId, Math.min(seq, lastSeq));
  tellChanged(deps, [viewerId], ["Chats"]);
}
