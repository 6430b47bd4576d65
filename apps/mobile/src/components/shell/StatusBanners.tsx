import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/store/hooks";
import { usePalette } from "@/theme";

/** The strips above every screen's title. */
export function StatusBanners() {
  const palette = usePalette();
  const online = useAppSelector((state) => state.connection.online);
  if (online) return null;
  return (
    <Row
      role="status"
      style={{
        justifyContent: "center",
        padding: 8,
        backgroundColor: palette.card,
        borderBottomWidth: 1,
        borderColor: palette.next
      }}
    >
      <Icon name="wifi-off" tone="next" size={16} />
      <Text variant="small">You're offline. Scores are kept on this phone.</Text>
    </Row>
  );
}
