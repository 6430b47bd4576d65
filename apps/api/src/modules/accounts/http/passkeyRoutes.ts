import {
  idParams,
  newPasskeySchema,
  pageOf,
  passkeyAnswerSchema,
  passkeySchema,
  tokenSchema,
  wholePage
} from "@pickleball/shared";

import { defineRoute, type RouteInput } from "../../../http/route.ts";
import {
  addPasskey,
  listPasskeys,
  offerNewPasskey,
  offerPasskeySignIn,
  removePasskey,
  signInWithPasskey
} from "../application/passkeys.ts";
import { describeAndroidApp, describeAppleApp, findRelyingParty } from "../domain/relyingParty.ts";
import { CLIENT_ALLOWANCE, FAILED_SIGN_INS } from "./signInRoutes.ts";

const CHALLENGES = { name: "passkey-challenges", ...CLIENT_ALLOWANCE };
const partyOf = ({ deps, request }: RouteInput) => findRelyingParty(deps.settings, request.socket.localPort);

export const passkeyRoutes = [
  defineRoute({
    method: "POST",
    path: "/auth/passkey/options",
    summary: "Start signing in with a passkey",
    access: "anyone",
    limits: [CHALLENGES],
    handle: (input) => offerPasskeySignIn(input.deps, partyOf(input))
  }),
  defineRoute({
    method: "POST",
    path: "/auth/passkey",
    summary: "Trade a passkey's answer for a token",
    access: "anyone",
    body: passkeyAnswerSchema,
    response: tokenSchema,
    limits: [FAILED_SIGN_INS],
    handle: (input) => signInWithPasskey(input.deps, partyOf(input), input.body)
  }),
  defineRoute({
    method: "GET",
    path: "/me/passkeys",
    summary: "List my passkeys",
    access: "signedIn",
    response: pageOf(passkeySchema),
    handle: async ({ deps, viewerId }) => wholePage(await listPasskeys(deps, viewerId))
  }),
  defineRoute({
    method: "POST",
    path: "/me/passkeys/options",
    summary: "Start adding a passkey",
    access: "signedIn",
    limits: [CHALLENGES],
    handle: (input) => offerNewPasskey(input.deps, partyOf(input), input.viewerId)
  }),
  defineRoute({
    method: "POST",
    path: "/me/passkeys",
    summary: "Add a passkey",
    access: "signedIn",
    body: newPasskeySchema,
    response: passkeySchema,
    status: 201,
    handle: (input) => addPasskey(input.deps, partyOf(input), input.viewerId, input.body)
  }),
  defineRoute({
    method: "DELETE",
    path: "/me/passkeys/:id",
    summary: "Remove a passkey",
    access: "signedIn",
    params: idParams,
    handle: ({ deps, viewerId, params }) => removePasskey(deps, viewerId, params.id)
  }),
  defineRoute({
    method: "GET",
    path: "/.well-known/apple-app-site-association",
    summary: "Name the iOS app that shares this site's passkeys",
    access: "anyone",
    handle: async ({ deps }) => describeAppleApp(deps.settings)
  }),
  defineRoute({
    method: "GET",
    path: "/.well-known/assetlinks.json",
    summary: "Name the Android app that shares this site's passkeys",
    access: "anyone",
    handle: async ({ deps }) => describeAndroidApp(deps.settings)
  })
];
