import type { Duty } from "@pickleball/shared";
import { useState } from "react";

import { Card, ChoiceCards, ListRow, Sheet, Text } from "@/components/ui";

interface Props {
  duty: Duty;
  /** A session that is posted goes by its event's title. */
  eventTitle: string | undefined;
  successorId: string | undefined;
  onChoose(successorId: string): void;
}

export function DutyCard({ duty, eventTitle, successorId, onChoose }: Props) {
  const { kind, title, candidates, withoutSuccessor } = duty;
  const [isChoosing, setChoosing] = useState(false);
  const successor = candidates.find(({ id }) => id === successorId) ?? candidates[0];

  function choose(id: string) {
    onChoose(id);
    setChoosing(false);
  }

  return (
    <Card style={{ gap: 0, paddingBottom: 4 }}>
      <Text variant="label" tone="muted">
        {eventTitle ? "event" : kind}
      </Text>
      <Text variant="heading">{eventTitle ?? title}</Text>
      {successor ? (
        <ListRow
          icon="user-check"
          title={`${successor.displayName} takes over`}
          detail={candidates.length > 1 ? "Tap to choose someone else" : undefined}
          onPress={candidates.length > 1 ? () => setChoosing(true) : undefined}
        />
      ) : (
        <ListRow icon="user-x" title="Nobody can take over" detail={withoutSuccessor} />
      )}
      {isChoosing && successor && (
        <Sheet title="Who takes over" onClose={() => setChoosing(false)}>
          <ChoiceCards
            label="Who takes over"
            options={candidates.map(({ id, displayName }) => ({ value: id, label: displayName }))}
            value={successor.id}
            onChange={choose}
          />
        </Sheet>
      )}
    </Card>
  );
}
