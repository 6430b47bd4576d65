import { useSyncExternalStore } from "react";
import { Workbox } from "workbox-window";

const listeners = new Set<() => void>();
let switchRelease: (() => void) | null = null;

function offer(action: () => void) {
  switchRelease = action;
  for (const listener of listeners) listener();
}

function keepAppOnPhone() {
  const worker = new Workbox("/service-worker.js");
  const reload = () => location.reload();
  const takeOver = () => {
    worker.addEventListener("controlling", reload);
    worker.messageSkipWaiting();
  };
  // A page that has only just opened has nothing to lose. One in use is never reloaded under its owner's thumb.
  worker.addEventListener("waiting", (event) =>
    event.wasWaitingBeforeRegister ? takeOver() : offer(takeOver)
  );
  // Another tab has switched.
  navigator.serviceWorker.addEventListener("controllerchange", () => switchRelease && offer(reload));
  // Either fails with no signal, or where the browser forbids storage, and the app runs as it is.
  worker.register().catch(() => {});
  document.addEventListener(
    "visibilitychange",
    () => void (document.hidden || worker.update().catch(() => {}))
  );
}

// Browsers offer service workers only over HTTPS and on localhost.
if (!__DEV__ && "serviceWorker" in navigator) keepAppOnPhone();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useNewRelease = () => useSyncExternalStore(subscribe, () => switchRelease);
