import { codeAnswerSchema, codeRequestSchema, signOutSchema, tokenSchema } from "@pickleball/shared";

import { bearerToken } from "../../../http/mountRoute.ts";
import { defineRoute } from "../../../http/route.ts";
import { redeemSignInCode, sendSignInCode } from "../application/emailSignIn.ts";
import { signOut } from "../application/tokens.ts";

// A club of 100 shares one Wi-Fi address, and each of them may need several tries.
export const CLIENT_ALLOWANCE = { max: 1000, perSeconds: 900 };
export const FAILED_SIGN_INS = { name: "failed-sign-ins", max: 300, perSeconds: 900, onlyFailures: true };

export const signInRoutes = [
  defineRoute({
    method: "POST",
    path: "/auth/email",
    summary: "Email a sign-in code",
    access: "anyone",
    body: codeRequestSchema,
    waitsOutside: true,
    limits: [
      { name: "codes-per-client", ...CLIENT_ALLOWANCE },
      { name: "codes-per-address", max: 5, perSeconds: 900, by: ({ body }) => body.email }
    ],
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
    limits: [FAILED_SIGN_INS],
    handle: ({ deps, body }) => redeemSignInCode(deps, body)
  }),
  defineRoute({
    method: "POST",
    path: "/auth/sign-out",
    summary: "Revoke this token, or all of mine",
    access: "signedIn",
    body: signOutSchema,
    handle: ({ deps, viewerId, request, body }) =>
      signOut(deps, viewerId, bearerToken(request), body.everywhere)
  })
];
