import { randomUUID } from "node:crypto";

import { GROUP_SIZE_RULE, MOST_GROUP_MEMBERS, Refusal, type Group, type NewGroup } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { dropMember, findOwnChat, loadMembers, lockOwnChat, noSuchChat, tellChanged } from "./membership.ts";

type Chat = Awaited<ReturnType<typeof findOwnChat>>;

async function describeGroups(deps: Deps, chats: Chat[]): Promise<Group[]> {
  const membersOf = await loadMembers(deps, chats);
  return chats.flatMap(({ id, name, ownerId }) => {
    if (name === null || ownerId === null) return [];
    const members = membersOf(id);
    return { id, conversationId: id, name, ownerId, members, memberIds: members.map((each) => each.id) };
  });
}

export const listGroups = async (deps: Deps, viewerId: string) =>
  describeGroups(deps, await deps.stores.conversations.listGroups(viewerId));

export async function readGroup(deps: Deps, viewerId: string, id: string) {
  const [group] = await describeGroups(deps, [await findOwnChat(deps, viewerId, id)]);
  if (!group) throw noSuchChat();
  return group;
}

async function lockGroup(tx: Deps, viewerId: string, id: string, who: "owner" | "member" = "owner") {
  const chat = await lockOwnChat(tx, viewerId, id);
  if (chat.name === null) throw noSuchChat();
  if (who === "owner" && chat.ownerId !== viewerId)
    throw new Refusal("forbidden", "Only the group's owner can do that");
  return chat;
}

export const addGroupMembers = (deps: Deps, viewerId: string, id: string, profileIds: string[]) =>
  deps.transaction(async (tx) => {
    const chat = await lockGroup(tx, viewerId, id);
    const newIds = [...new Set(profileIds)].filter((each) => !chat.memberIds.includes(each));
    if (chat.memberIds.length + newIds.length > MOST_GROUP_MEMBERS)
      throw new Refusal("invalid", GROUP_SIZE_RULE);
    const people = await tx.stores.profiles.findPeople(newIds);
    if (people.length < newIds.length) throw new Refusal("invalid", "One of those players has no account");
    const blockers = await tx.stores.safety.listBlockers(viewerId, newIds);
    const blocker = people.find((person) => blockers.includes(person.id));
    if (blocker) throw new Refusal("forbidden", `You can't add ${blocker.displayName} to a group`);

    await tx.stores.conversations.addMembers(id, newIds, chat.lastSeq);
    tellChanged(tx, [...chat.memberIds, ...newIds]);
    return readGroup(tx, viewerId, id);
  });

export const createGroup = (deps: Deps, ownerId: string, { id = randomUUID(), name, memberIds }: NewGroup) =>
  deps.transaction(async (tx) => {
    const { conversations } = tx.stores;
    if (await conversations.addGroup({ id, name, ownerId, activeAt: tx.now().toISOString() }))
      await conversations.addMembers(id, [ownerId], 0);
    else await renameGroup(tx, ownerId, id, name);
    return addGroupMembers(tx, ownerId, id, memberIds);
  });

export const renameGroup = (deps: Deps, viewerId: string, id: string, name: string) =>
  deps.transaction(async (tx) => {
    const { memberIds } = await lockGroup(tx, viewerId, id);
    await tx.stores.conversations.change(id, { name });
    tellChanged(tx, memberIds, ["Chats", "Groups"]);
    return readGroup(tx, viewerId, id);
  });

/** Anyone may remove themselves. */
export const removeGroupMember = (deps: Deps, viewerId: string, id: string, profileId: string) =>
  deps.transaction(async (tx) => {
    const chat = await lockGroup(tx, viewerId, id, profileId === viewerId ? "member" : "owner");
    await dropMember(tx, [chat], profileId);
  });
