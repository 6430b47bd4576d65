import { personTopic, Refusal } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { sendNotices } from "../../notices/application/notices.ts";

export const noSuchChat = () => new Refusal("not_found", "This chat is gone, or you are not in it");

export function tellChanged(deps: Deps, profileIds: string[], tags = ["Chats", "Groups", "Thread"]) {
  for (const id of profileIds) deps.publish(personTopic(id), { type: "changed", tags });
}

export async function findOwnChat(deps: Deps, viewerId: string, id: string) {
  const chat = await deps.stores.conversations.findJoined(id, viewerId);
  if (!chat) throw noSuchChat();
  return chat;
}

/** The members are read after the lock is held, so nobody who was removed first is among them. */
export async function lockChat(tx: Deps, id: string) {
  const chat = await tx.stores.conversations.lock(id);
  return chat && { ...chat, memberIds: await tx.stores.conversations.listMemberIds(id) };
}

export type LockedChat = NonNullable<Awaited<ReturnType<typeof lockChat>>>;

export async function lockOwnChat(tx: Deps, viewerId: string, id: string) {
  const chat = await lockChat(tx, id);
  if (!chat?.memberIds.includes(viewerId)) throw noSuchChat();
  return chat;
}

/** Gives a function from a conversation's id to its members, longest-standing first. */
export async function loadMembers(deps: Deps, chats: { id: string }[]) {
  const rows = await deps.stores.conversations.listMemberships(chats.map(({ id }) => id));
  const people = await deps.stores.profiles.findPeople([...new Set(rows.flatMap((row) => row.memberIds))]);
  const byId = new Map(people.map((person) => [person.id, person]));
  const members = new Map(rows.map((row) => [row.id, row.memberIds.flatMap((id) => byId.get(id) ?? [])]));
  return (id: string) => members.get(id) ?? [];
}

export async function findOtherPerson(deps: Deps, viewerId: string, profileId: string) {
  if (profileId === viewerId) throw new Refusal("invalid", "Choose someone other than yourself");
  const [person] = await deps.stores.profiles.findPeople([profileId]);
  if (!person) throw new Refusal("not_found", "There is no such player");
  return person;
}

/** An owner's group passes to `chosenId`, else to the longest-standing member. An empty chat goes. */
export async function dropMember(tx: Deps, chat: LockedChat, profileId: string, chosenId?: string) {
  const { conversations } = tx.stores;
  const staying = chat.memberIds.filter((id) => id !== profileId);
  const successorId = staying.find((id) => id === chosenId) ?? staying[0];
  tellChanged(tx, chat.memberIds);
  if (!successorId) return conversations.remove(chat.id);
  await conversations.removeMember(chat.id, profileId);
  if (chat.pair) await conversations.change(chat.id, { pair: null });
  if (chat.ownerId !== profileId) return;
  await conversations.change(chat.id, { ownerId: successorId });
  const [title, body] = [
    "You now own a group",
    `The owner of ${chat.name} has left, so it has passed to you.`
  ];
  await sendNotices(tx, [{ profileId: successorId, kind: "handover", sessionId: null, title, body }]);
}
