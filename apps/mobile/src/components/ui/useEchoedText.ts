import { useLayoutEffect, useState } from "react";
import type { TextInputProps } from "react-native";

/**
 * Holds what was typed until its owner's value arrives, which on iOS is one render late in a sheet over a sheet.
 * TextInput would meanwhile put the old text back and lose the cursor.
 */
export function useEchoedText({ value, onChangeText }: TextInputProps) {
  const [typed, setTyped] = useState<string | null>(null);
  useLayoutEffect(() => setTyped(null), [typed]);
  return {
    value: value === undefined ? undefined : (typed ?? value),
    onChangeText(text: string) {
      setTyped(text);
      onChangeText?.(text);
    }
  };
}
