import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { target, usePalette, type Tone } from "@/theme";
import { useRoom } from "@/theme/useRoom";

import { Card } from "./Card";
import { useGradual } from "./Gradual";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Sits outside the tappable part, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, icon, tone, leading, trailing, onPress }: Props) {
  const { isCramped } = useRoom();
  const content = (
    <Row gap={12} style={{ minHeight: target.primary, paddingVertical: 8 }}>
      {icon ? <Icon name={icon} tone={tone ?? "muted"} /> : leading}
      <Column gap={0} grow>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {onPress && !trailing && <Icon name="chevron-right" tone="muted" />}
    </Row>
  );
  return (
    // Under large text, a wide control drops below the words instead of squeezing them.
    <Row wrap={isCramped} style={{ justifyContent: "flex-end", rowGap: 0 }}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: isCramped ? "60%" : 0 }}>
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
      </Column>
      {trailing}
    </Row>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().border }} />;
}

/** Rows in one card. A list with no end takes a PagedList. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = useGradual(children);
  if (rows.length === 0) return null;
  return (
    <Card style={{ gap: 0, paddingVertical: 0 }}>
      {Children.map(rows, (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
