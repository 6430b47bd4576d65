import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

interface Hold {
  href: string;
  state: unknown;
  answer(): void;
}

const pageHolds: Hold[] = [];
const sheetHolds: Hold[] = [];

// A browser's Back can't be refused, so it is hidden from the router and the address is put back.
addEventListener(
  "popstate",
  (event) => {
    const hold = sheetHolds.at(-1) ?? pageHolds.at(-1);
    if (!hold || hold.href === location.href) return;
    event.stopImmediatePropagation();
    history.pushState(hold.state, "", hold.href);
    hold.answer();
  },
  { capture: true }
);

function useHold(holds: Hold[], isActive: boolean, onBack: () => void) {
  const [place] = useState(() => ({ href: location.href, state: history.state as unknown }));
  const answer = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const hold = { ...place, answer: () => answer() };
    holds.push(hold);
    return () => void holds.splice(holds.indexOf(hold), 1);
  }, [holds, isActive, place]);
}

export const useSystemBack = (onBack: () => void) => useHold(pageHolds, useIsFocused(), onBack);
export const useBackInSheet = (onBack: () => void) => useHold(sheetHolds, true, onBack);

export function useAskBeforeClosing(when: boolean) {
  useEffect(() => {
    if (!when) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  }, [when]);
}
