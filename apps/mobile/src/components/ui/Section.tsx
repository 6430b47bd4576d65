import type { ReactNode } from "react";

import { Gradual } from "./Gradual";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export function Section({
  title,
  action,
  children
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column gap={8}>
      <Row>
        <Text role="heading" aria-level={2} variant="label" tone="muted" grow>
          {title}
        </Text>
        {action}
      </Row>
      <Gradual first={4}>{children}</Gradual>
    </Column>
  );
}
