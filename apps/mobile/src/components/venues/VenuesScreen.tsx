import { toNearParam, VENUE_QUERY_LENGTH, type MapView } from "@pickleball/shared";
import { useState } from "react";

import { PointInUse } from "@/components/location/PointInUse";
import { Column, Field, IconButton, Row, Screen, TabStrip } from "@/components/ui";
import { useSettled } from "@/hooks/useSettled";
import { usePointInUse } from "@/hooks/venues/usePointInUse";
import { useVenueSearch } from "@/hooks/venues/useVenueSearch";
import { PAGE_PADDING } from "@/theme";
import { useRoom } from "@/theme/useRoom";

import { COUNTRY_VIEW, radiusOfView, viewOfPoints } from "./map/projection";
import { VenueMapPane } from "./map/VenueMapPane";
import { SearchSummary } from "./SearchSummary";
import { VenueFilters, type Filters } from "./VenueFilters";
import { addVenue, FoundVenues, MyVenues } from "./VenueList";
import { VenueCredit } from "./VenueRow";

const PANES = [
  { value: "list", label: "List" },
  { value: "map", label: "Map" },
  { value: "mine", label: "My venues" }
] as const;

const WIDE_PANES = [{ value: "list", label: "List and map" }, PANES[2]] as const;

const FIRST_IN_VIEW = 10;

export function VenuesScreen() {
  const { fitsTwoColumns } = useRoom();
  const [chosenPane, setPane] = useState<(typeof PANES)[number]["value"]>("list");
  const panes = fitsTwoColumns ? WIDE_PANES : PANES;
  const pane = fitsTwoColumns && chosenPane === "map" ? "list" : chosenPane;
  const [text, setText] = useState("");
  const [area, setArea] = useState<MapView>();
  const [filters, setFilters] = useState<Filters>({});
  const settled = useSettled(text.trim());
  const q = text ? settled : "";
  const { point } = usePointInUse();

  const { withinKm, ...traits } = filters;
  const params = { ...traits, q, near: point && toNearParam(point, area ? undefined : withinKm) };
  const found = useVenueSearch(area ? { ...params, near: toNearParam(area, radiusOfView(area)) } : params);
  const { answer, data: venues = [] } = found;
  const isState = answer?.place?.kind === "state";
  const origin = (isState ? undefined : answer?.place) ?? area ?? point;
  const shownFirst = isState ? venues : venues.slice(0, FIRST_IN_VIEW);
  const framed = q ? shownFirst : point ? [point, ...shownFirst] : [];
  const start = area ?? viewOfPoints(framed) ?? COUNTRY_VIEW;

  function search(nextText: string, nextArea?: MapView) {
    setText(nextText);
    setArea(nextArea);
    if (nextArea) setPane("list");
  }

  const controls = (
    <Column gap={0} style={{ paddingHorizontal: PAGE_PADDING }}>
      {pane !== "mine" && (
        <Column gap={8} style={{ paddingTop: 12 }}>
          <Field
            hideLabel
            label="Venue, town, state or ZIP"
            placeholder="Venue, town, state or ZIP"
            value={text}
            onChangeText={(typed) => search(typed)}
            maxLength={VENUE_QUERY_LENGTH}
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              text !== "" && <IconButton outlined icon="x" label="Clear search" onPress={() => search("")} />
            }
          />
          <VenueFilters filters={filters} hasPoint={Boolean(point) && !area} onChange={setFilters} />
        </Column>
      )}
      {pane !== "mine" && answer && (answer.place || area) ? (
        <SearchSummary answer={answer} onSearch={search} />
      ) : (
        <PointInUse />
      )}
    </Column>
  );

  return (
    <Screen
      wide
      place="tab"
      title="Venues"
      scrolls={false}
      actions={<IconButton icon="plus" label="Add a venue" onPress={addVenue} />}
      pinned={<TabStrip label="View" options={panes} value={pane} onChange={setPane} />}
    >
      {controls}
      <Row grow gap={0} style={{ alignItems: "stretch" }}>
        {pane === "list" && <FoundVenues found={found} from={origin} onShowMine={() => setPane("mine")} />}
        {(pane === "map" || (pane === "list" && fitsTwoColumns)) && (
          <VenueMapPane
            start={start}
            origin={origin}
            params={params}
            onSearchArea={(view) => search("", view)}
          />
        )}
        {pane === "mine" && <MyVenues from={point} />}
      </Row>
      <VenueCredit />
    </Screen>
  );
}
