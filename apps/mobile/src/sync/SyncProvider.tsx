import "../platform/randomness";

import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { useStore } from "react-redux";

import { toastNews } from "@/components/ui/Toasts";

import { askToNotify, onNotificationOpened, raiseNotification } from "../platform/notifications";
import { syncStorage } from "../platform/syncStorage";
import { connectSync, type ConnectedSync } from "./connectSync";
import { createServerLink } from "./createServerLink";
import { openLedger, type Ledger } from "./ledger";
import { eraseSync } from "./savedSync";
import { SyncContext } from "./SyncContext";
import type { SyncRoot } from "./syncSlice";

/** Opening waits for the last closing, so that it reads what that wrote. */
let latest: Promise<Ledger | void> = Promise.resolve();

function closeLatest() {
  return (latest = latest.then((ledger) => ledger?.close()).catch(() => {}));
}

/** For signing out on purpose and for deletion. After an expired token the outbox must be kept instead. */
export async function forgetSyncData(profileId: string) {
  await closeLatest();
  await eraseSync(syncStorage, profileId);
}

interface SyncProviderProps {
  profileId: string;
  children: ReactNode;
}

/** Wraps the signed-in screens, and shows them once this person's outbox and cache are read. */
export function SyncProvider({ profileId, children }: SyncProviderProps) {
  const store = useStore<SyncRoot>();
  const [opened, setOpened] = useState<{ ledger: Ledger; client: ConnectedSync } | Error | null>(null);

  useEffect(() => {
    const ledger = closeLatest().then(() => openLedger(store, syncStorage, profileId));
    latest = ledger;
    const connecting = ledger.then((ledger) => {
      const client = connectSync(ledger, createServerLink(store), {
        askPermission: askToNotify,
        raise: raiseNotification
      });
      client.notifier.onReceive(({ title, body }) => toastNews(`${title}\n${body}`));
      const appState = AppState.addEventListener("change", (state) => {
        void (state === "active" ? client.refresh() : ledger.save());
      });
      setOpened({ ledger, client });
      void client.refresh();
      return () => {
        appState.remove();
        client.disconnect();
      };
    }, setOpened);
    return () => {
      void connecting.then((disconnect) => disconnect?.());
      void closeLatest();
    };
  }, [store, profileId]);

  useEffect(() => onNotificationOpened((page) => router.navigate(page)), []);

  // Carrying on with an empty outbox would overwrite the one that couldn't be read.
  if (opened instanceof Error) throw opened;
  if (opened?.ledger.profileId !== profileId) return null;
  return <SyncContext value={opened.client}>{children}</SyncContext>;
}
