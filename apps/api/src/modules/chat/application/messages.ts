import { randomUUID } from "node:crypto";

import { cutPage, personTopic, Refusal, type SendMessage, type ThreadPage } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { findOwnChat, lockOwnChat, type LockedChat } from "./membership.ts";

/** Who is told of a message. A block silences the sender in a group, and closes a direct chat both ways. */
async function listHearers({ stores }: Deps, chat: LockedChat, senderId: string) {
  const blockers = await stores.safety.listBlockers(senderId, chat.memberIds);
  if (chat.name === null) {
    const partnerId = chat.memberIds.find((id) => id !== senderId);
    if (!partnerId) throw new Refusal("gone", "This player has deleted their account");
    if ((await stores.safety.listBlockers(partnerId, [senderId])).length > 0)
      throw new Refusal("forbidden", "You blocked this player. Unblock them to send a message.");
    if (blockers.length > 0) throw new Refusal("forbidden", "You can't message this player");
  }
  return chat.memberIds.filter((id) => !blockers.includes(id));
}

export const sendMessage = (
  deps: Deps,
  senderId: string,
  { id = randomUUID(), conversationId, body }: SendMessage
) =>
  deps.transaction(async (tx) => {
    const { conversations, messages } = tx.stores;
    const chat = await lockOwnChat(tx, senderId, conversationId);
    const [seq, sentAt] = [chat.lastSeq + 1, tx.now().toISOString()];
    const isNew = await messages.add({ id, conversationId, seq, senderId, body, sentAt });
    const message = await messages.find(id);
    if (message?.senderId !== senderId || message.conversationId !== conversationId || message.body !== body)
      throw new Refusal("conflict", "That id belongs to another message");
    if (!isNew) return message;

    const hearers = await listHearers(tx, chat, senderId);
    await conversations.change(conversationId, { lastSeq: seq, activeAt: sentAt });
    await conversations.markRead(conversationId, senderId, seq);
    for (const hearer of hearers) tx.publish(personTopic(hearer), { type: "message", ...message });
    return message;
  });

export async function readThread(
  deps: Deps,
  viewerId: string,
  id: string,
  { cursor, limit }: { cursor?: number; limit: number }
): Promise<ThreadPage> {
  const { lastSeq } = await findOwnChat(deps, viewerId, id);
  const rows = await deps.stores.messages.listBefore(viewerId, id, cursor ?? lastSeq + 1, limit + 1);
  return { ...cutPage(rows, limit, (last) => String(last.seq)), lastSeq };
}
