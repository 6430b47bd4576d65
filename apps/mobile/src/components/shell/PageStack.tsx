import { Stack } from "expo-router";

import { usePalette } from "@/theme";

/** Each Screen draws its own title, so that it is the same on every platform. */
export function PageStack() {
  const contentStyle = { backgroundColor: usePalette().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
