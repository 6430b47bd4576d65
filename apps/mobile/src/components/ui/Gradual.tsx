import { Children, startTransition, useEffect, useState, type ReactNode } from "react";

const ROWS_AT_ONCE = 10;

/**
 * A list's first screenful at once, and the rest in steps between frames, so that a long list doesn't hold up
 * the tap that opened it. Give it elements: React skips those that it has already drawn.
 */
export function useGradual(children: ReactNode, first = ROWS_AT_ONCE) {
  const rows = Children.toArray(children);
  const [count, setCount] = useState(first);
  const hasMore = count < rows.length;
  useEffect(() => {
    if (hasMore) startTransition(() => setCount(count + first * 2));
  }, [hasMore, count, first]);
  return rows.slice(0, count);
}

/** `first` is how many of its children fill a phone's screen. */
export const Gradual = ({ first, children }: { first?: number; children: ReactNode }) =>
  useGradual(children, first);
