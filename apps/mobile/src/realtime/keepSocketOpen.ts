import type { ChangedMessage } from "@pickleball/shared";
import { AppState } from "react-native";

import { api } from "@/api/api";
import { watchNetwork } from "@/platform/watchNetwork";
import { tokenRefused } from "@/store/account";
import { reachabilityChanged, socketHeard } from "@/store/connection";
import type { AppDispatch, StartListening } from "@/store/createStore";

import { socket } from "./socket";

export function keepSocketOpen(listen: StartListening) {
  listen({
    predicate: (_action, now, before) => now.account.token !== before.account.token,
    effect: (_action, { getState }) => socket.setToken(getState().account.token)
  });
  listen({
    predicate: (_action, now, before) => now.connection.online && !before.connection.online,
    effect: (_action, { dispatch }) => void dispatch(api.internalActions.onOnline())
  });
  // After a request fails, only a fresh answer on the socket shows that the signal is back.
  listen({
    predicate: (action, now, before) =>
      reachabilityChanged.match(action) && before.connection.online && !now.connection.online,
    effect: () => socket.nudge()
  });
}

/** Feeds the store with what the socket hears and what the device knows. Returns the function that stops it. */
export function watchConnection(dispatch: AppDispatch) {
  let missedSomething = false;
  const stopSocket = socket.listen((event) => {
    if (event.kind === "refused") return dispatch(tokenRefused());
    dispatch(reachabilityChanged(event.kind === "message"));
    if (event.kind === "lost") return (missedSomething = true);
    const { message } = event;
    dispatch(socketHeard(message));
    if (message.type === "changed") dispatch(api.util.invalidateTags((message as ChangedMessage).tags));
    if (message.type === "ready" && missedSomething) dispatch(api.internalActions.onOnline());
  });
  const stopNetwork = watchNetwork((connected) => (connected ? socket.nudge() : socket.drop()));
  const foreground = AppState.addEventListener("change", (state) => state === "active" && socket.nudge());

  return () => {
    stopSocket();
    stopNetwork();
    foreground.remove();
    socket.setToken(null);
  };
}
