import type { Session } from "@pickleball/shared";
import type { ReactNode } from "react";

import { NO_CONNECTION } from "@/api/failure";
import { Failed, Loading, Screen } from "@/components/ui";
import { useSession } from "@/hooks/session/useSession";

interface Props {
  sessionId: string;
  title: string;
  children(session: Session, ownId?: string): ReactNode;
}

/** Stands in for a screen until its session is on the phone. */
export function SessionGate({ sessionId, title, children }: Props) {
  const { session, status, me, reload } = useSession(sessionId);
  if (session) return children(session, me?.teamId ?? me?.id);
  return (
    <Screen title={title}>
      {status === "missing" && <Failed error="This session doesn't exist, or you are not in it" />}
      {status === "offline" && <Failed error={NO_CONNECTION} onRetry={reload} />}
      {status === "loading" && <Loading />}
    </Screen>
  );
}
