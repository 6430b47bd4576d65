import type { PersonalData } from "../../../feature.ts";
import { listGroups } from "./groups.ts";
import { dropMember, lockChats } from "./membership.ts";

export const chatPersonalData: PersonalData = {
  async listDuties(deps, profileId) {
    const owned = (await listGroups(deps, profileId)).filter(({ ownerId }) => ownerId === profileId);
    return owned.map(({ id, name, members }) => ({
      id,
      kind: "group",
      title: name,
      candidates: members.flatMap(({ id, displayName }) => (id === profileId ? [] : { id, displayName })),
      withoutSuccessor: "The group is deleted"
    }));
  },

  async gather({ stores }, profileId) {
    const groups = await stores.conversations.listGroups(profileId);
    return {
      groups: groups.map(({ id, name, ownerId }) => ({ id, name, isOwner: ownerId === profileId })),
      messages: await stores.messages.listSent(profileId),
      blocked: (await stores.safety.listBlocked(profileId)).map(({ id, displayName }) => ({
        id,
        displayName
      })),
      reports: await stores.safety.listReportsBy(profileId)
    };
  },

  // Blocks and reports go with the profile's row. Chats are locked in id order, so two deletions can't deadlock.
  async erase(tx, profileId, chosen) {
    const ids = (await tx.stores.conversations.listJoined(profileId)).map(({ id }) => id);
    await dropMember(tx, await lockChats(tx, ids), profileId, chosen);
    await tx.stores.messages.removeSent(profileId);
  }
};
