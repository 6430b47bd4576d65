import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

// React Native for Web's own hook listens to a media query once for every piece of text.
const listeners = new Set<() => void>();
let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

const readScheme = () => scheme;

export const useColorScheme = () => useSyncExternalStore(subscribe, readScheme);
