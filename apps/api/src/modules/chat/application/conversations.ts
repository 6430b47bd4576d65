import { randomUUID } from "node:crypto";

import { cutPage, type Conversation, type TimedPageQuery } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { findOtherPerson, findOwnChat, noSuchChat, tellChanged } from "./membership.ts";

type InboxRow = Awaited<ReturnType<Deps["stores"]["messages"]["pageInbox"]>>[number];

async function describeChats(deps: Deps, viewerId: string, rows: InboxRow[]): Promise<Conversation[]> {
  const partnerIdOf = ({ name, memberIds }: Pick<InboxRow, "name" | "memberIds">) =>
    name === null ? memberIds.find((id) => id !== viewerId) : undefined;
  const partners = await deps.stores.profiles.findPeople(rows.flatMap((row) => partnerIdOf(row) ?? []));
  return rows.map(({ name, ...row }) => {
    const partnerId = partnerIdOf({ name, ...row });
    const partner = partners.find(({ id }) => id === partnerId) ?? null;
    const title = name ?? partner?.displayName ?? "Former player";
    return { ...row, groupId: name === null ? null : row.id, title, partner };
  });
}

export async function listConversations(deps: Deps, viewerId: string, { cursor, limit }: TimedPageQuery) {
  const rows = await deps.stores.messages.pageInbox(viewerId, cursor, limit + 1);
  const { items, nextCursor } = cutPage(rows, limit, (last) => `${last.activeAt}_${last.id}`);
  return { items: await describeChats(deps, viewerId, items), nextCursor };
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
