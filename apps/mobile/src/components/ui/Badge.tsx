import { corner, usePalette, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export function Badge({ label, tone = "muted", icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const borderColor = usePalette()[tone];
  return (
    <Row
      gap={4}
      style={{
        borderWidth: 1,
        borderColor,
        borderRadius: corner.small,
        paddingHorizontal: 6,
        paddingVertical: 2
      }}
    >
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
