import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { usePalette } from "@/theme";

export function StatusStrip({ icon, tone, text }: { icon: IconName; tone: "next" | "danger"; text: string }) {
  const palette = usePalette();
  return (
    <Row
      role="status"
      style={{
        flexGrow: 1,
        justifyContent: "center",
        padding: 8,
        backgroundColor: palette.card,
        borderBottomWidth: 1,
        borderColor: palette[tone]
      }}
    >
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="small">{text}</Text>
    </Row>
  );
}
