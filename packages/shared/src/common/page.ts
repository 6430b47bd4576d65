import * as z from "zod";

import { typedText } from "./fields.ts";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const pageQuery = z.object({
  cursor: typedText("The cursor", 1, 200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30)
});

/** A list that is short enough to send whole. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
