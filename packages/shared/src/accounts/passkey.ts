import * as z from "zod";

import { idSchema, instantSchema, typedText } from "../common/index.ts";

export const passkeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable()
});
export type Passkey = z.infer<typeof passkeySchema>;

const encoded = z.string().regex(/^[\w-]+=*$/, "That is not a passkey's answer");
const credential = z.object({ id: encoded.max(1400), rawId: encoded, type: z.literal("public-key") });

/** What WebAuthn's `create` gave, as JSON. */
export const newPasskeySchema = credential.extend({
  name: typedText("The passkey's name", 1, 40).default("Passkey"),
  response: z.object({ clientDataJSON: encoded, attestationObject: encoded })
});
export type NewPasskey = z.infer<typeof newPasskeySchema>;

/** What WebAuthn's `get` gave, as JSON. */
export const passkeyAnswerSchema = credential.extend({
  response: z.object({ clientDataJSON: encoded, authenticatorData: encoded, signature: encoded })
});
export type PasskeyAnswer = z.infer<typeof passkeyAnswerSchema>;
