import { randomUUID } from "node:crypto";
import { personTopic, wholePage, type NewNotice, type NoticeMessage } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";

/** Tells people now if they are connected, and keeps each notice until they have seen it. */
export async function sendNotices(deps: Deps, notices: NewNotice[]) {
  if (notices.length === 0) return;
  const createdAt = deps.now().toISOString();
  const rows = notices.map((notice) => ({ ...notice, id: randomUUID(), createdAt }));
  for (const { profileId, ...notice } of await deps.stores.notices.add(rows)) {
    deps.publish<NoticeMessage>(personTopic(profileId), { type: "notice", notice });
  }
}

export const listNotices = async (deps: Deps, profileId: string) =>
  wholePage(await deps.stores.notices.list(profileId));

export const markNoticesSeen = (deps: Deps, profileId: string, ids: string[]) =>
  deps.stores.notices.remove(profileId, ids);
