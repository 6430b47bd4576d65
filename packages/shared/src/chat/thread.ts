import type { ChatMessage, ThreadPage } from "./conversation.ts";

/**
 * Joins fetched pages and messages heard live into one thread, oldest first. Up to their `lastSeq` the pages
 * are the truth, so a message that has been deleted or blocked since it was heard drops out.
 */
export function mergeThread(pages: ThreadPage[], heard: ChatMessage[]) {
  const fetchedTo = pages[0]?.lastSeq ?? 0;
  const newer = new Map(heard.filter(({ seq }) => seq > fetchedTo).map((each) => [each.seq, each]));
  const messages = [...pages.flatMap(({ items }) => items), ...newer.values()].sort((a, b) => a.seq - b.seq);
  const lastSeq = Math.max(fetchedTo, messages.at(-1)?.seq ?? 0);
  return { messages, lastSeq, hasGap: lastSeq - fetchedTo > newer.size };
}
