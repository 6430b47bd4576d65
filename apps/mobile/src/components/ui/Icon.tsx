import Feather from "@expo/vector-icons/Feather";

import { usePalette, type Tone } from "@/theme";

export type IconName = keyof typeof Feather.glyphMap;

export function Icon({ name, tone = "text", size = 20 }: { name: IconName; tone?: Tone; size?: number }) {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
