import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { PINNED_FONT_SCALE, usePalette } from "@/theme";

interface Props {
  icon: IconName;
  tone: "next" | "danger";
  text: string;
  onPress?(): void;
}

export function StatusStrip({ icon, tone, text, onPress }: Props) {
  const palette = usePalette();
  const strip = (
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
      <Text variant="small" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
        {text}
      </Text>
    </Row>
  );
  // A button takes no name from a status inside it.
  return onPress ? (
    <Touchable aria-label={text} onPress={onPress}>
      {strip}
    </Touchable>
  ) : (
    strip
  );
}
