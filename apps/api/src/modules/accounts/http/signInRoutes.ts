import { codeAnswerSchema, codeRequestSchema, tokenSchema } from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { redeemSignInCode, sendSignInCode } from "../application/emailSignIn.ts";

export const signInRoutes = [
  defineRoute({
    method: "POST",
    path: "/auth/email",
    summary: "Email a sign-in code",
    access: "anyone",
    body: codeRequestSchema,
    limits: [{ name: "codes-per-address", max: 5, perSeconds: 900, by: ({ body }) => body.email }],
    async handle({ deps, body }) {
      await sendSignInCode(deps, body.email);
      return { sent: true };
    }
  }),
  defineRoute({
    method: "POST",
    path: "/auth/verify",
    summary: "Trade an emailed code for a token",
    access: "anyone",
    body: codeAnswerSchema,
    response: tokenSchema,
    handle: ({ deps, body }) => redeemSignInCode(deps, body)
  })
];
