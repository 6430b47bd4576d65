import type { SocketMessage } from "@pickleball/shared";

/** What sync needs of the app's HTTP client and its socket. */
export interface ServerLink {
  /** Rejects with a Refusal when the server says no. It must give up on a request that hangs. */
  call<Reply>(method: "GET" | "POST", path: string, body?: unknown): Promise<Reply>;
  /** Stays subscribed across reconnections, until the function that it returns is called. */
  subscribe(topic: string): () => void;
  /** Every message, "ready" and "subscribed" included. */
  onMessage(listener: (message: SocketMessage) => void): () => void;
}
