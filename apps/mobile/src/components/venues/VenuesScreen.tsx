import { toNearParam, VENUE_QUERY_LENGTH, type MapView } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { PointInUse } from "@/components/location/PointInUse";
import { Button, Column, Empty, Field, IconButton, Loaded, Screen, TabStrip } from "@/components/ui";
import { useSettled } from "@/hooks/useSettled";
import { useMyVenues } from "@/hooks/venues/useMyVenues";
import { usePointInUse } from "@/hooks/venues/usePointInUse";
import { useVenueSearch } from "@/hooks/venues/useVenueSearch";
import { PAGE_PADDING } from "@/theme";

import { COUNTRY_VIEW, radiusOfView, viewOfPoints } from "./map/projection";
import { VenueMapPane } from "./map/VenueMapPane";
import { SearchSummary } from "./SearchSummary";
import { VenueFilters, type Filters } from "./VenueFilters";
import { VenueList } from "./VenueList";
import { VenueCredit } from "./VenueRow";

const PANES = [
  { value: "list", label: "List" },
  { value: "map", label: "Map" },
  { value: "mine", label: "My venues" }
] as const;

const FIRST_IN_VIEW = 10;

const addVenue = () => router.push("/venue/edit");

export function VenuesScreen() {
  const [pane, setPane] = useState<(typeof PANES)[number]["value"]>("list");
  const [text, setText] = useState("");
  const [area, setArea] = useState<MapView>();
  const [filters, setFilters] = useState<Filters>({});
  const settled = useSettled(text.trim());
  const q = text ? settled : "";
  const { point } = usePointInUse();
  const mine = useMyVenues();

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

  return (
    <Screen
      place="tab"
      title="Venues"
      scrolls={false}
      actions={<IconButton icon="plus" label="Add a venue" onPress={addVenue} />}
      pinned={<TabStrip label="View" options={PANES} value={pane} onChange={setPane} />}
    >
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
                text !== "" && (
                  <IconButton outlined icon="x" label="Clear search" onPress={() => search("")} />
                )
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
      <Column grow>
        {pane === "list" && (
          <Loaded query={found}>
            {(venues) => (
              <VenueList
                venues={venues}
                from={origin}
                onEnd={found.loadMore}
                empty={
                  <Empty icon="search" title="No courts found" hint="Try a nearby town, or fewer filters.">
                    <Button icon="plus" label="Add a missing venue" onPress={addVenue} />
                  </Empty>
                }
              />
            )}
          </Loaded>
        )}
        {pane === "map" && (
          <VenueMapPane
            start={start}
            origin={origin}
            params={params}
            onSearchArea={(view) => search("", view)}
          />
        )}
        {pane === "mine" && (
          <Loaded query={mine}>
            {(venues) => (
              <VenueList
                venues={venues}
                from={point}
                empty={
                  <Empty
                    icon="map-pin"
                    title="No venues yet"
                    hint="Join the venues where you play to keep them here, even with no signal."
                  />
                }
              />
            )}
          </Loaded>
        )}
      </Column>
      <VenueCredit />
    </Screen>
  );
}
