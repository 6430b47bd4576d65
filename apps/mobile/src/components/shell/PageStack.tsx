import { Stack } from "expo-router";
import type { ComponentProps } from "react";

import { usePalette } from "@/theme";

/** Each Screen draws its own title, so that it is the same on every platform. */
export function PageStack(props: Pick<ComponentProps<typeof Stack>, "screenLayout">) {
  const contentStyle = { backgroundColor: usePalette().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} {...props} />;
}
