import * as z from "zod";

import { idSchema, instantSchema, typedText } from "./fields.ts";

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

/** For a list in the order of a running number. */
export const numberedPageQuery = pageQuery.extend({
  cursor: z.coerce.number().pipe(z.int32().min(1)).optional()
});

/** For a list in the order of a time, whose cursor is that time and an id, joined by "_". */
export const timedPageQuery = pageQuery.extend({
  cursor: z
    .string()
    .transform((text): unknown => text.split("_"))
    .pipe(z.tuple([instantSchema, idSchema]))
    .optional()
});
export type TimedPageQuery = z.infer<typeof timedPageQuery>;

/** Makes a page of rows that were read with a limit one higher than the page's. */
export function cutPage<Row>(rows: Row[], limit: number, toCursor: (last: Row) => string): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? toCursor(last) : null };
}

/** A list that is short enough to send whole. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
