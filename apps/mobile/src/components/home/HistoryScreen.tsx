import { NO_CONNECTION } from "@/api/failure";
import { Empty, Failed, Loading, Screen } from "@/components/ui";
import { PagedList } from "@/components/ui/PagedList";
import { useSessionList } from "@/hooks/session/useSessionList";

import { PastSessionRow } from "./SessionRows";

export function HistoryScreen() {
  const { items, isLoading, isError, refetch, loadMore } = useSessionList("past");
  const nothing = isError ? (
    <Failed error={NO_CONNECTION} onRetry={refetch} />
  ) : (
    <Empty icon="award" title="No past sessions" hint="Finish a session, and its score sheet stays here." />
  );
  return (
    <Screen title="Past sessions" scrolls={false}>
      <PagedList
        data={items}
        renderItem={({ item }) => <PastSessionRow session={item} />}
        onEndReached={loadMore}
        ListEmptyComponent={isLoading ? <Loading /> : nothing}
      />
    </Screen>
  );
}
