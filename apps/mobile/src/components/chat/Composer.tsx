import type { ChatMessage } from "@pickleball/shared";
import { Platform } from "react-native";

import { Field, IconButton } from "@/components/ui";
import { useDraft } from "@/hooks/chat/useDraft";
import { usePalette } from "@/theme";

const LETTERS_A_ROW = 28;

/** A phone's field grows by itself, and a browser's must be told. */
const countRows = (text: string) =>
  text.split("\n").reduce((rows, line) => rows + Math.max(1, Math.ceil(line.length / LETTERS_A_ROW)), 0);

export function Composer({ chatId, thread }: { chatId: string; thread: ChatMessage[] }) {
  const palette = usePalette();
  const draft = useDraft(chatId, thread);
  return (
    <Field
      label="Message"
      hideLabel
      placeholder="Message"
      multiline
      numberOfLines={Platform.OS === "web" ? countRows(draft.text) : undefined}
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
