import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";

import { SERVER_URL } from "@/platform/serverUrl";
import { tokenRefused, type AccountState } from "@/store/account";
import { reachabilityChanged } from "@/store/connection";

import { CACHE_TAGS } from "./cacheTags";
import { callServer, type ServerCall } from "./callServer";
import type { Failure } from "./failure";

export interface StoreAccess {
  dispatch(action: { type: string }): unknown;
  getState(): unknown;
}

/** Calls the server as whoever is signed in, and tells the store what the answer says of the token and the signal. */
export async function callAsViewer<Data>({ dispatch, getState }: StoreAccess, call: ServerCall) {
  const readToken = () => (getState() as { account: AccountState }).account.token;
  const token = readToken();
  const answer = await callServer<Data>(SERVER_URL, token, call);
  dispatch(reachabilityChanged(answer.error?.status !== 0));
  if (token && answer.error?.code === "signed_out" && token === readToken()) dispatch(tokenRefused());
  return answer;
}

const RETRY_WAITS_MS = [1000, 2000];

/** A busy server has done nothing. One that lost its database may have saved a change, so only reads go again. */
const isWorthRetrying = ({ method = "GET" }: ServerCall, error?: Failure) =>
  error?.status === 503 && (error.code === "busy" || method === "GET");

const baseQuery: BaseQueryFn<string | ServerCall, unknown, Failure> = async (given, store) => {
  const call = typeof given === "string" ? { path: given } : given;
  for (const waitMs of RETRY_WAITS_MS) {
    const answer = await callAsViewer(store, call);
    if (!isWorthRetrying(call, answer.error)) return answer;
    // The jitter keeps a club's phones from all returning at once.
    await new Promise((resolve) => setTimeout(resolve, waitMs * (1 + Math.random() / 2)));
  }
  return callAsViewer(store, call);
};

/** Each feature adds its endpoints in a file of its own. */
export const api = createApi({
  baseQuery,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  tagTypes: CACHE_TAGS,
  endpoints: () => ({})
});

/** Infinite-query options for any list that the server pages by cursor. */
export const byCursor = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor
};
