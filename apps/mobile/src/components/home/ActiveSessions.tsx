import { useState } from "react";

import { Button, Section } from "@/components/ui";
import type { useSessionList } from "@/hooks/session/useSessionList";

import { ActiveSessionCard } from "./SessionRows";

const FEW_DRAFTS = 2;

type List = ReturnType<typeof useSessionList>;

/** Every posted event has a draft, so a season of them must not bury tonight's session or the buttons below. */
export function ActiveSessions({ live, drafts }: { live: List; drafts: List }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = [...live.items, ...drafts.items.slice(0, showsAll ? undefined : FEW_DRAFTS)];
  const isFolded = !showsAll && drafts.items.length > FEW_DRAFTS;
  if (shown.length === 0) return null;

  function showMore() {
    live.loadMore();
    if (showsAll) drafts.loadMore();
    setShowsAll(true);
  }
  return (
    <Section title="Active sessions">
      {shown.map((session) => (
        <ActiveSessionCard key={session.id} session={session} />
      ))}
      {(isFolded || live.hasMore || drafts.hasMore) && (
        <Button kind="quiet" label="More sessions" onPress={showMore} />
      )}
    </Section>
  );
}
