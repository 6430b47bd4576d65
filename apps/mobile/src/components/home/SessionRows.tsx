import type { SessionSummary } from "@pickleball/shared";
import { router } from "expo-router";

import { Badge, Card, ListRow, Row, Text } from "@/components/ui";

import { dayOf, describeRound, listSomeNames, titleOf } from "./sessionWords";

export function ActiveSessionCard({ session }: { session: SessionSummary }) {
  const isLive = session.status === "live";
  return (
    <Card highlighted={isLive} onPress={() => router.push(`/session/${session.id}`)}>
      <Row>
        <Text variant="heading" grow>
          {titleOf(session)}
        </Text>
        <Badge label={isLive ? "Live" : "Draft"} tone={isLive ? "accentText" : "muted"} />
      </Row>
      <Text variant="small" tone="muted">
        {isLive && `${describeRound(session.roundCount, session.roundLimit)} · `}
        {listSomeNames(session)}
      </Text>
    </Card>
  );
}

export function PastSessionRow({ session }: { session: SessionSummary }) {
  const isCancelled = session.status === "cancelled";
  return (
    <ListRow
      icon={isCancelled ? "slash" : "award"}
      title={titleOf(session)}
      detail={`${dayOf(session)} · ${isCancelled ? "Cancelled" : listSomeNames(session)}`}
      onPress={() => router.push(`/session/${session.id}/results`)}
    />
  );
}
