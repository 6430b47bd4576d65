import { SOCKET_SIGNED_OUT, type SocketControlReply, type SocketMessage } from "@pickleball/shared";

const PING_EVERY_MS = 15_000;
const ANSWER_WITHIN_MS = 6_000;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 8_000;

type SocketEvent = { kind: "message"; message: SocketMessage } | { kind: "lost" } | { kind: "refused" };

/** One socket that comes back by itself. It is open while someone is signed in or a topic is followed. */
export function createSocket(url: string) {
  const listeners = new Set<(event: SocketEvent) => void>();
  const followers = new Map<string, number>();
  let token: string | null = null;
  let line: WebSocket | null = null;
  let ready = false;
  let failures = 0;
  // One timer serves in turn for the next ping, the wait for its answer, and the next attempt.
  let timer: ReturnType<typeof setTimeout> | undefined;

  const tell = (event: SocketEvent) => [...listeners].forEach((listener) => listener(event));
  const write = (message: object) => line?.send(JSON.stringify(message));

  function after(ms: number, step: () => void) {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    if (line) Object.assign(line, { onopen: null, onmessage: null, onclose: null }).close();
    [line, ready] = [null, false];
  }

  function retryLater() {
    hangUp();
    // The jitter keeps a club's phones from all returning at once.
    after(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++) * (0.5 + Math.random() / 2), dial);
    tell({ kind: "lost" });
  }

  function ping() {
    write({ type: "ping" });
    after(ANSWER_WITHIN_MS, retryLater);
  }

  function hear(message: SocketControlReply) {
    if (message.type === "ready") {
      [ready, failures] = [true, 0];
      for (const topic of followers.keys()) write({ type: "subscribe", topic });
    }
    if (ready) after(PING_EVERY_MS, ping);
    tell({ kind: "message", message });
  }

  function dial() {
    hangUp();
    if (!token && followers.size === 0) return;
    line = new WebSocket(url);
    line.onopen = () => write({ type: "hello", token });
    line.onmessage = ({ data }) => hear(JSON.parse(data));
    line.onclose = ({ code }) => {
      retryLater();
      if (code === SOCKET_SIGNED_OUT) tell({ kind: "refused" });
    };
    after(ANSWER_WITHIN_MS, retryLater);
  }

  return {
    listen(listener: (event: SocketEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setToken(next: string | null) {
      [token, failures] = [next, 0];
      dial();
    },
    /** Checks the line now, or dials at once if there is none. */
    nudge() {
      failures = 0;
      if (ready) ping();
      else dial();
    },
    /** For when the network is known to be gone. */
    drop: () => void (line && retryLater()),
    /** Each follower hears `subscribed` now and after every reconnect: that is the moment to catch up. */
    follow(topic: string) {
      followers.set(topic, (followers.get(topic) ?? 0) + 1);
      if (ready) write({ type: "subscribe", topic });
      else if (!line) dial();
      return () => {
        const left = (followers.get(topic) ?? 1) - 1;
        if (left > 0) return void followers.set(topic, left);
        followers.delete(topic);
        if (!token && followers.size === 0) hangUp();
        else if (ready) write({ type: "unsubscribe", topic });
      };
    },
    /** False when there is no line to send it on. */
    send<Message extends SocketMessage>(message: Message) {
      if (ready) write(message);
      return ready;
    }
  };
}
