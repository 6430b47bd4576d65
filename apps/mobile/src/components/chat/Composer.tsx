import type { ChatMessage } from "@pickleball/shared";

import { Field, IconButton } from "@/components/ui";
import { useDraft } from "@/hooks/chat/useDraft";
import { usePalette } from "@/theme";

export function Composer({ chatId, thread }: { chatId: string; thread: ChatMessage[] }) {
  const palette = usePalette();
  const draft = useDraft(chatId, thread);
  return (
    <Field
      label="Message"
      hideLabel
      placeholder="Message"
      multiline
      value={draft.text}
      onChangeText={draft.write}
      error={draft.error}
      style={{ maxHeight: 132 }}
      trailing={
        <IconButton
          icon="send"
          label="Send"
          tone="onAccent"
          disabled={draft.busy || !draft.text.trim()}
          onPress={() => draft.send()}
          style={{ backgroundColor: palette.accent }}
        />
      }
    />
  );
}
