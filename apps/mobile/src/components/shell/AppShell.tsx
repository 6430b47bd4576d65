import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Provider } from "react-redux";

import { Toasts } from "@/components/ui";
import { SERVER_URL } from "@/platform/serverUrl";
import { warmPages } from "@/platform/warmPages";
import { watchConnection } from "@/realtime/keepSocketOpen";
import { restoreAccount } from "@/store/accountStorage";
import { createStore } from "@/store/createStore";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useBundledFonts } from "@/theme/useBundledFonts";

import { Breakdown } from "./Breakdown";
import { PageStack } from "./PageStack";

void SplashScreen.preventAutoHideAsync();

function Pages() {
  const dispatch = useAppDispatch();
  const restored = useAppSelector((state) => state.account.restored);
  const ready = useBundledFonts() && restored;

  useEffect(() => {
    void dispatch(restoreAccount());
    return watchConnection(dispatch);
  }, [dispatch]);

  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    warmPages();
  }, [ready]);

  return ready && <PageStack />;
}

export function AppShell() {
  const [store] = useState(createStore);
  if (!SERVER_URL)
    return (
      <Breakdown
        title="This build has no secure server"
        hint="Build the app with a SERVER_URL that starts with https://."
      />
    );
  return (
    <Provider store={store}>
      <StatusBar style="auto" />
      <Pages />
      <Toasts />
    </Provider>
  );
}
