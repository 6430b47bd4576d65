import * as z from "zod";

export const REFUSAL_STATUS = {
  malformed: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  gone: 410,
  too_large: 413,
  invalid: 422,
  too_many: 429,
  unavailable: 503
} as const;

export type RefusalKind = keyof typeof REFUSAL_STATUS;

/** The product's one error. `kind` picks the HTTP status, `code` is for programs, `message` is for people. */
export class Refusal extends Error {
  readonly kind: RefusalKind;
  readonly code: string;

  constructor(kind: RefusalKind, message: string, code: string = kind) {
    super(message);
    this.name = "Refusal";
    this.kind = kind;
    this.code = code;
  }
}

export const problemSchema = z.object({ code: z.string(), message: z.string() });
export type Problem = z.infer<typeof problemSchema>;
