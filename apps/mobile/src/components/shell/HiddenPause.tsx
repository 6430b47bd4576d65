import type { Store } from "@reduxjs/toolkit";
import { useMemo, type ReactNode } from "react";
import { Provider, useStore } from "react-redux";

import { afterPaint } from "@/hooks/afterPaint";

interface Props {
  navigation: {
    isFocused(): boolean;
    addListener(event: "focus" | "blur", listener: () => void): () => void;
  };
  children: ReactNode;
}

function subscribeInFront(store: Store, navigation: Props["navigation"], listener: () => void) {
  let isAwake = true;
  function wake() {
    isAwake = true;
    listener();
  }
  const stops = [
    store.subscribe(() => isAwake && navigation.isFocused() && listener()),
    navigation.addListener("blur", () => (isAwake = false)),
    navigation.addListener("focus", () => afterPaint(wake))
  ];
  return () => stops.forEach((stop) => stop());
}

/** A page behind another stays mounted. It hears nothing from the store until it is in front again. */
function HiddenPause({ navigation, children }: Props) {
  const store = useStore();
  const paused = useMemo(
    () => ({ ...store, subscribe: (listener: () => void) => subscribeInFront(store, navigation, listener) }),
    [store, navigation]
  );
  return <Provider store={paused}>{children}</Provider>;
}

/** A navigator's `screenLayout`. */
export const pauseWhenHidden = ({ navigation, children }: Props) => (
  <HiddenPause navigation={navigation}>{children}</HiddenPause>
);
