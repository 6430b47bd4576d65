import type { ReactNode } from "react";

import { useAnnouncement } from "@/platform/useAnnouncement";
import { corner, usePalette } from "@/theme";
import { useRoom } from "@/theme/useRoom";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

const ICONS = {
  muted: "info",
  next: "alert-triangle",
  danger: "alert-circle",
  done: "check-circle"
} as const;

interface Props {
  /** With no text there is no note. */
  text: string | null | undefined;
  tone?: keyof typeof ICONS;
  action?: ReactNode;
}

/** A message that stays beside what it is about, such as why a save failed. */
export function Note({ text, tone = "muted", action }: Props) {
  const palette = usePalette();
  useAnnouncement(tone === "danger" ? text : null);
  const { isCramped } = useRoom();
  if (!text) return null;
  const borderColor = tone === "muted" ? palette.border : palette[tone];
  return (
    <Row
      wrap={isCramped}
      role={tone === "danger" ? "alert" : "status"}
      style={{
        justifyContent: "flex-end",
        padding: 12,
        borderWidth: 1,
        borderColor,
        borderRadius: corner.medium,
        backgroundColor: palette.card
      }}
    >
      <Icon name={ICONS[tone]} tone={tone} size={18} />
      <Text variant="small" style={{ flexGrow: 1, flexBasis: isCramped ? "80%" : 0 }}>
        {text}
      </Text>
      {action}
    </Row>
  );
}
