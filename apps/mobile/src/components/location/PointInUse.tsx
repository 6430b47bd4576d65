import { useState } from "react";

import { Button, Icon, Row, Text } from "@/components/ui";
import { useHomeLabel } from "@/hooks/venues/useHomeLabel";
import { usePointInUse } from "@/hooks/venues/usePointInUse";

import { PointSheet } from "./PointSheet";

/** One line that says which point is in use, with a way to change it. */
export function PointInUse() {
  const { device, home, point } = usePointInUse();
  const homeLabel = useHomeLabel(home);
  const [isChoosing, setChoosing] = useState(false);

  function describePoint() {
    if (device.status === "found") return `Near your ${device.approximate ? "approximate " : ""}location`;
    if (device.status === "locating") return "Finding your location…";
    return home ? `Near your home point${homeLabel ? `, ${homeLabel}` : ""}` : "No location in use";
  }

  return (
    <Row>
      <Icon name={point && point === home ? "home" : "navigation"} tone="muted" size={16} />
      <Text variant="small" tone="muted" maxFontSizeMultiplier={1.3} grow>
        {describePoint()}
      </Text>
      <Button kind="quiet" label={point ? "Change" : "Near me"} onPress={() => setChoosing(true)} />
      {isChoosing && <PointSheet onClose={() => setChoosing(false)} />}
    </Row>
  );
}
