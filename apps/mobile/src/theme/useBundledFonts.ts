import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";

import { font } from "@/theme";

/** True once the fonts have loaded or failed: the system's font is better than no app. */
export function useBundledFonts() {
  const [loaded, error] = useFonts({
    [font.regular]: Barlow_500Medium,
    [font.bold]: Barlow_700Bold,
    ...Feather.font
  });
  return loaded || error !== null;
}
