import { Refusal } from "@pickleball/shared";
import type * as z from "zod";

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join(".");
  throw new Refusal("malformed", field ? `${issue?.message} (${field})` : `${issue?.message}`);
}
