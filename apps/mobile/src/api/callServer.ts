import { NO_CONNECTION, type Failure } from "./failure";

const TIMEOUT_MS = 12_000;

export interface ServerCall {
  path: string;
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

type Answer<Data> = { data: Data; error?: undefined } | { data?: undefined; error: Failure };

export async function callServer<Data>(
  serverUrl: string,
  token: string | null,
  { path, method = "GET", query = {}, body }: ServerCall
): Promise<Answer<Data>> {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null ? [] : [[name, String(value)]]
  );
  const search = pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : "";
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(serverUrl + path + search, {
      method,
      signal: timeout.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" })
      },
      body: JSON.stringify(body)
    });
    // What is not JSON comes from a proxy or a Wi-Fi portal, not from our server: that counts as no answer.
    const json = response.status === 204 ? null : await response.json();
    return response.ok ? { data: json } : { error: { ...json, status: response.status } };
  } catch {
    return { error: NO_CONNECTION };
  } finally {
    clearTimeout(timer);
  }
}
