import { useMemo, type ReactNode } from "react";
import { Provider, useStore } from "react-redux";

interface Props {
  navigation: { isFocused(): boolean; addListener(event: "focus", listener: () => void): () => void };
  children: ReactNode;
}

/** A page behind another stays mounted. It hears nothing from the store until it is in front again. */
function HiddenPause({ navigation, children }: Props) {
  const store = useStore();
  const paused = useMemo(
    () => ({
      ...store,
      subscribe(listener: () => void) {
        const stops = [
          store.subscribe(() => navigation.isFocused() && listener()),
          // After the frame that brings it back, so that the tap is answered first.
          navigation.addListener("focus", () => requestAnimationFrame(() => setTimeout(listener)))
        ];
        return () => stops.forEach((stop) => stop());
      }
    }),
    [store, navigation]
  );
  return <Provider store={paused}>{children}</Provider>;
}

/** A navigator's `screenLayout`. */
export const pauseWhenHidden = ({ navigation, children }: Props) => (
  <HiddenPause navigation={navigation}>{children}</HiddenPause>
);
