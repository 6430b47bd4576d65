import {
  Children,
  startTransition,
  use,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactNode
} from "react";

import { FixedTextSize } from "./Text";

const ROWS_AT_ONCE = 10;

/**
 * A list's first screenful at once, and the rest in steps between frames, so that a long list doesn't hold up
 * the tap that opened it. Give it elements: React skips those that it has already drawn.
 */
export function useGradual(children: ReactNode, first = ROWS_AT_ONCE) {
  const rows = Children.toArray(children);
  const [count, setCount] = useState(first);
  // A picture is taken at once. A list that was whole stays so, or a new row would unmount the last.
  const isWhole = useRef(use(FixedTextSize));
  const hasMore = !isWhole.current && count < rows.length;
  const hasRows = rows.length > 0;
  useEffect(() => {
    if (hasMore) startTransition(() => setCount(count + first * 2));
    else isWhole.current ||= hasRows;
  }, [hasMore, hasRows, count, first]);
  return hasMore ? rows.slice(0, count) : rows;
}

/** `first` is how many of its children fill a phone's screen. */
export const Gradual = ({ first, children }: { first?: number; children: ReactNode }) =>
  useGradual(children, first);

/** Mounts its children just after what is around them, in slices that a tap can interrupt. */
export const AfterFrame = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
