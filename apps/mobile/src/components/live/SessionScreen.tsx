import { indexSessionNames } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";
import { memo, useMemo, useState, type ReactNode } from "react";

import { Button, Empty, Loading, Screen } from "@/components/ui";
import { useSession } from "@/hooks/session/useSession";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";

import { LiveContext, type Live } from "./LiveContext";
import { SessionTabs } from "./SessionTabs";

const ABSENCES = {
  missing: { icon: "search", title: "No such session", hint: "Ask its host to add you." },
  offline: { icon: "wifi-off", title: "Not on this phone yet", hint: "It will load when you have a signal." }
} as const;

const SteadyTabs = memo(SessionTabs);

/** Holds the open sheet apart from the session, so that opening one doesn't draw the courts again. */
function LiveSession({ state }: { state: ReturnType<typeof useSession> & Pick<Live, "session"> }) {
  const commands = useSessionCommands(state.session.id);
  const [sheet, open] = useState<ReactNode>(null);
  const live = useMemo((): Live => {
    const close = () => open(null);
    return {
      ...state,
      ...commands,
      nameOf: indexSessionNames(state.session),
      open,
      close,
      submit: async (intent) => void (await commands.attempt(intent, close))
    };
  }, [state, commands]);
  return (
    <LiveContext value={live}>
      <SteadyTabs />
      {sheet}
    </LiveContext>
  );
}

export function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useSession(id);
  const { session, status } = state;

  if (!session) {
    return (
      <Screen title="Session">
        {status === "missing" || status === "offline" ? (
          <Empty {...ABSENCES[status]}>
            <Button label="Try again" icon="refresh-cw" onPress={() => void state.reload()} />
          </Empty>
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  return <LiveSession state={{ ...state, session }} />;
}
