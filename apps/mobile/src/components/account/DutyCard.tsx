import type { Duty } from "@pickleball/shared";

import { Card, Segments, Text } from "@/components/ui";

interface Props {
  duty: Duty;
  successorId: string | undefined;
  onChoose(successorId: string): void;
}

export function DutyCard({
  duty: { kind, title, candidates, withoutSuccessor },
  successorId,
  onChoose
}: Props) {
  return (
    <Card>
      <Text variant="label" tone="muted">
        {kind}
      </Text>
      <Text variant="strong">{title}</Text>
      {candidates[0] ? (
        <Segments
          label="Who takes over"
          options={candidates.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={successorId ?? candidates[0].id}
          onChange={onChoose}
        />
      ) : (
        <Text variant="small" tone="muted">
          Nobody can take over. {withoutSuccessor}
        </Text>
      )}
    </Card>
  );
}
