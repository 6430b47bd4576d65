import { describeVenueTown, VENUE_QUERY_LENGTH, type Venue } from "@pickleball/shared";
import { useState } from "react";

import { explainFailure } from "@/api/failure";
import { Button, Field, ListRow, RowGroup, Sheet } from "@/components/ui";
import { useSettled } from "@/hooks/useSettled";
import { useMyVenues } from "@/hooks/venues/useMyVenues";
import { usePointInUse } from "@/hooks/venues/usePointInUse";
import { useVenueSearch } from "@/hooks/venues/useVenueSearch";

import { VenueCredit, VenueRow } from "./VenueRow";

const MOST_SHOWN = 12;

function VenueChoices({ onPick }: { onPick(venue: Venue): void }) {
  const [text, setText] = useState("");
  const q = useSettled(text.trim());
  const { point, near } = usePointInUse();
  const { data: mine = [] } = useMyVenues();
  const { data: found, error } = useVenueSearch({ q, near });
  const nearby = (point && found?.filter((venue) => !mine.some(({ id }) => id === venue.id))) ?? [];
  const shown = (q && found ? found : [...mine, ...nearby]).slice(0, MOST_SHOWN);
  return (
    <>
      <Field
        label="Venue, town or ZIP"
        value={text}
        onChangeText={setText}
        maxLength={VENUE_QUERY_LENGTH}
        autoCorrect={false}
        error={error && explainFailure(error)}
        hint={q && found?.length === 0 ? "No venue matches. You can add it on the Venues tab." : undefined}
      />
      <RowGroup>
        {shown.map((venue) => (
          <VenueRow key={venue.id} venue={venue} from={point} onPress={onPick} />
        ))}
      </RowGroup>
      <VenueCredit />
    </>
  );
}

interface Props {
  venue: (Pick<Venue, "name"> & Partial<Pick<Venue, "city" | "region">>) | null;
  onChange(venue: Venue | null): void;
}

/** A form field that offers my venues, then those nearby, then a search. */
export function VenuePicker({ venue, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  function pick(next: Venue | null) {
    setOpen(false);
    onChange(next);
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="map-pin"
          title={venue?.name ?? "Choose a venue"}
          detail={describeVenueTown({ city: "", region: "", ...venue })}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet
          title="Venue"
          onClose={() => setOpen(false)}
          footer={venue && <Button label="No venue" onPress={() => pick(null)} />}
        >
          <VenueChoices onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
