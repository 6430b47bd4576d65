import { useEffect, useEffectEvent, type RefObject } from "react";

import type { WheelTurn } from "./useWheel";

const PIXELS_TO_DOUBLE = { wheel: 200, trackpadPinch: 60 };

/** Takes over the wheel, and a trackpad's pinch, which a browser sends as the wheel with Ctrl held. */
export function useWheel(view: RefObject<HTMLElement | null>, onTurn: (turn: WheelTurn) => void) {
  const turn = useEffectEvent(onTurn);
  useEffect(() => {
    const element = view.current;
    if (!element) return;
    const listening = new AbortController();
    element.style.touchAction = "none";
    element.addEventListener(
      "wheel",
      (event) => {
        event.preventDefault();
        const { left, top } = element.getBoundingClientRect();
        const doublings = -event.deltaY / PIXELS_TO_DOUBLE[event.ctrlKey ? "trackpadPinch" : "wheel"];
        turn({ x: event.clientX - left, y: event.clientY - top, factor: 2 ** doublings });
      },
      { passive: false, signal: listening.signal }
    );
    return () => listening.abort();
  }, [view]);
}
