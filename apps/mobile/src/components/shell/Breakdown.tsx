import { SplashScreen, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ComponentProps } from "react";

import { Button, Column, Empty } from "@/components/ui";
import { reportCrash } from "@/platform/crashReports";
import { usePalette } from "@/theme";

/** Stands in for the whole app, so it relies on neither the store nor the navigator. */
export function Breakdown(props: Omit<ComponentProps<typeof Empty>, "icon">) {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Column grow style={{ justifyContent: "center", backgroundColor: usePalette().background }}>
      <Empty icon="alert-triangle" {...props} />
    </Column>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => void reportCrash(error), [error]);
  return (
    <Breakdown title="Something went wrong" hint="The scores that you saved are safe.">
      <Button label="Try again" icon="refresh-cw" onPress={retry} />
    </Breakdown>
  );
}
