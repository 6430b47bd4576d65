import { randomUUID } from "node:crypto";

import { Refusal, type NewReport } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { findOtherPerson, tellChanged } from "./membership.ts";

export const listBlocked = (deps: Deps, viewerId: string) => deps.stores.safety.listBlocked(viewerId);

export async function setBlocked(deps: Deps, viewerId: string, profileId: string, isBlocked: boolean) {
  await findOtherPerson(deps, viewerId, profileId);
  await deps.stores.safety[isBlocked ? "block" : "unblock"](viewerId, profileId);
  tellChanged(deps, [viewerId], ["Blocks", "Chats", "Thread"]);
}

export async function fileReport(
  deps: Deps,
  reporterId: string,
  { messageId, profileId, reason }: NewReport
) {
  const message = messageId ? await deps.stores.messages.findVisible(reporterId, messageId) : undefined;
  const subjectId = message?.senderId ?? profileId;
  if (!subjectId) throw new Refusal("not_found", "That message is gone");
  await findOtherPerson(deps, reporterId, subjectId);
  const [id, createdAt] = [randomUUID(), deps.now().toISOString()];
  await deps.stores.safety.addReport({ id, reporterId, subjectId, reason, quote: message?.body, createdAt });
  return { id };
}
