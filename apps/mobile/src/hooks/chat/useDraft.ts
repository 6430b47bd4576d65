import { messageBodySchema, type ChatMessage } from "@pickleball/shared";
import { useEffect, useState } from "react";

import { useRemembered } from "@/hooks/useRemembered";
import { useTask } from "@/hooks/useTask";
import { newId } from "@/platform/newId";

import { deliverMessage } from "./deliverMessage";

interface Draft {
  text: string;
  /** The last try to send. The same text keeps its id, so a retry never makes a second message. */
  tried?: { id: string; text: string };
}

/** What is typed in a chat. It stays until the server is known to have it. */
export function useDraft(conversationId: string, thread: ChatMessage[]) {
  const [draft, setDraft] = useRemembered<Draft>(`draft:${conversationId}`);
  const [confirmedId, setConfirmedId] = useState<string>();
  const { text = "", tried } = draft ?? {};

  // If the answer was lost, the thread is the proof. What was typed since the tap starts the next message.
  const hasArrived = tried && (tried.id === confirmedId || thread.some(({ id }) => id === tried.id));
  useEffect(() => {
    if (!hasArrived) return;
    const rest = text.startsWith(tried.text) ? text.slice(tried.text.length) : text;
    setDraft(rest ? { text: rest } : undefined);
  }, [hasArrived, text, tried, setDraft]);

  const sending = useTask(async () => {
    const id = tried?.text === text ? tried.id : newId();
    setDraft({ text, tried: { id, text } });
    const { data: body, error } = messageBodySchema.safeParse(text);
    if (error) throw error.issues[0];
    await deliverMessage({ id, conversationId, body });
    setConfirmedId(id);
  });

  return {
    text,
    write: (typed: string) => setDraft(typed ? { text: typed, tried } : undefined),
    send: sending.run,
    busy: sending.busy,
    error: tried && sending.error ? `Not sent. ${sending.error}` : null
  };
}
