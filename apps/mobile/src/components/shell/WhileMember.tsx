import type { ReactNode } from "react";

import type { Failure } from "@/api/failure";
import { Failed, Loading, Screen } from "@/components/ui";

interface Props<Data> {
  title: string;
  query: { currentData?: Data; error?: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** What was loaded stays through a loss of signal, but not once the person has been removed. */
export function WhileMember<Data>({ title, query: { currentData, error, refetch }, children }: Props<Data>) {
  const isOut = (error as Failure | undefined)?.status === 404;
  if (currentData && !isOut) return children(currentData);
  return (
    <Screen title={title}>
      {error ? <Failed error={error} onRetry={isOut ? undefined : refetch} /> : <Loading />}
    </Screen>
  );
}
