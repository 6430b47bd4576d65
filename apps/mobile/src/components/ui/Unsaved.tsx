import { createContext, use, useEffect, useState } from "react";

import { useAskBeforeClosing } from "@/platform/useSystemBack";

export const UnsavedCount = createContext<(change: (count: number) => number) => void>(() => {});

/** While `when` holds, the Screen or Sheet around it asks before the person leaves. Code may still leave. */
export function Unsaved({ when }: { when: boolean }) {
  const count = use(UnsavedCount);
  useAskBeforeClosing(when);
  useEffect(() => {
    if (!when) return;
    count((others) => others + 1);
    return () => count((all) => all - 1);
  }, [when, count]);
  return null;
}

/** The side of a Screen or a Sheet: `tryToLeave` leaves, or opens the question. */
export function useLeaving(leave: () => void) {
  const [unsaved, count] = useState(0);
  const [isAsking, setAsking] = useState(false);
  return {
    count,
    hasUnsaved: unsaved > 0,
    tryToLeave: () => (unsaved > 0 ? setAsking(true) : leave()),
    question: isAsking && {
      title: "Discard your changes?",
      message: "What you entered here is not saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      destructive: true,
      onClose: () => setAsking(false),
      onConfirm() {
        setAsking(false);
        leave();
      }
    }
  };
}
