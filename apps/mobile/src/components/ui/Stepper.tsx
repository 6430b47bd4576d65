import { IconButton } from "./Button";
import { ListRow } from "./ListRow";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({ label, detail, value, min, max, step = 1, format = String, onChange }: Props) {
  const move = (by: number) => () => onChange(Math.min(max, Math.max(min, value + by)));
  return (
    <ListRow
      title={label}
      detail={detail}
      trailing={
        <Row gap={4}>
          <IconButton
            outlined
            icon="minus"
            label={`${label}: less`}
            disabled={value <= min}
            onPress={move(-step)}
          />
          <Text aria-live="polite" variant="heading" center style={{ minWidth: 44 }}>
            {format(value)}
          </Text>
          <IconButton
            outlined
            icon="plus"
            label={`${label}: more`}
            disabled={value >= max}
            onPress={move(step)}
          />
        </Row>
      }
    />
  );
}
