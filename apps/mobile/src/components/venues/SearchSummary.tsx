import type { VenuePage } from "@pickleball/shared";
import { useState } from "react";

import { Button, Icon, ListRow, Row, RowGroup, Sheet, Text } from "@/components/ui";
import { target } from "@/theme";

interface Props {
  answer: VenuePage;
  onSearch(text: string): void;
}

/** Says which place the text was taken to mean, or that the map's area was searched, and offers a way out. */
export function SearchSummary({ answer: { place, otherPlaces, unmatched, total }, onSearch }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const where = place
    ? `${place.kind === "state" ? "in" : "around"} ${place.label}`
    : "from the middle of the map";

  function choose(label: string) {
    setChoosing(false);
    onSearch(label);
  }

  return (
    <Row style={{ minHeight: target.other }}>
      <Icon name="map-pin" tone="muted" size={16} />
      <Text role="status" variant="small" tone="muted" maxFontSizeMultiplier={1.3} grow>
        {`${unmatched ? `No “${unmatched}” there. ` : ""}${total} ${total === 1 ? "venue" : "venues"}${place ? "" : ", measured"} ${where}`}
      </Text>
      {!place && <Button kind="quiet" label="Clear" onPress={() => onSearch("")} />}
      {otherPlaces.length > 0 && (
        <Button
          kind="quiet"
          label="Others"
          aria-label="Others of this name"
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <Sheet title="Did you mean" onClose={() => setChoosing(false)}>
          <RowGroup>
            {otherPlaces.map(({ label }) => (
              <ListRow key={label} icon="map-pin" title={label} onPress={() => choose(label)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Row>
  );
}
