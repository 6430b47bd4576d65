import { checkInOpensAt } from "@pickleball/shared";
import { useEffect, useState } from "react";

const TICK_MS = 5000;

/** Whether check-in is open. It turns true by itself on a screen that was opened early. */
export function useCheckInWindow(startsAt: string) {
  const [now, setNow] = useState(Date.now);
  const isOpen = now >= checkInOpensAt(startsAt);
  useEffect(() => {
    if (isOpen) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isOpen]);
  return isOpen;
}
