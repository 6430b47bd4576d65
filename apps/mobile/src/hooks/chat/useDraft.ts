import { messageBodySchema, type ChatMessage } from "@pickleball/shared";
import { useEffect } from "react";

import { useRemembered } from "@/hooks/useRemembered";
import { useTask } from "@/hooks/useTask";
import { newId } from "@/platform/newId";

import { deliverMessage } from "./deliverMessage";

/** What is typed in a chat. It keeps its message id, so that sending it again never makes a second message. */
export function useDraft(conversationId: string, thread: ChatMessage[]) {
  const [draft, setDraft] = useRemembered<{ id: string; text: string }>(`draft:${conversationId}`);

  // The text goes only when it shows in the thread, also if the answer to its sending was lost.
  const hasArrived = thread.some(({ id }) => id === draft?.id);
  useEffect(() => {
    if (hasArrived) setDraft(undefined);
  }, [hasArrived, setDraft]);

  const sending = useTask(async () => {
    if (!draft) return;
    const { data: body, error } = messageBodySchema.safeParse(draft.text);
    if (error) throw error.issues[0];
    await deliverMessage({ id: draft.id, conversationId, body });
  });

  return {
    text: draft?.text ?? "",
    write: (text: string) => setDraft(text ? { id: newId(), text } : undefined),
    send: sending.run,
    busy: sending.busy,
    error: draft && sending.error ? `Not sent. ${sending.error}` : null
  };
}
