import { personTopic, Refusal, type NewNotice } from "@pickleball/shared";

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
export async function lockChats(tx: Deps, ids: string[]) {
  const chats = await tx.stores.conversations.lock(ids);
  const rows = await tx.stores.conversations.listMemberships(ids);
  const members = new Map(rows.map(({ id, memberIds }) => [id, memberIds]));
  return chats.map((chat) => ({ ...chat, memberIds: members.get(chat.id) ?? [] }));
}

export type LockedChat = Awaited<ReturnType<typeof lockChats>>[number];

export async function lockOwnChat(tx: Deps, viewerId: string, id: string) {
  const [chat] = await lockChats(tx, [id]);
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

const toHandover = ({ name }: LockedChat, profileId: string): NewNotice => ({
  profileId,
  kind: "handover",
  sessionId: null,
  title: "You now own a group",
  body: `The owner of ${name} has left, so it has passed to you.`
});

/** An owner's group passes to whoever is `chosen` for its id, else to the longest-standing member. An empty chat goes. */
export async function dropMember(
  tx: Deps,
  chats: LockedChat[],
  profileId: string,
  chosen: Record<string, string> = {}
) {
  const { conversations } = tx.stores;
  const notices: NewNotice[] = [];
  const emptyIds = [];
  for (const chat of chats) {
    const staying = chat.memberIds.filter((id) => id !== profileId);
    const successorId = staying.find((id) => id === chosen[chat.id]) ?? staying[0];
    if (!successorId) emptyIds.push(chat.id);
    else if (chat.ownerId === profileId) {
      await conversations.change(chat.id, { ownerId: successorId });
      notices.push(toHandover(chat, successorId));
    }
  }
  await conversations.removeMember(
    chats.map(({ id }) => id),
    profileId
  );
  if (emptyIds.length > 0) await conversations.remove(emptyIds);
  tellChanged(tx, [...new Set(chats.flatMap((chat) => chat.memberIds))]);
  await sendNotices(tx, notices);
}
