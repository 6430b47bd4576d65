import type { StateOutline } from "@pickleball/shared";
import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useOutlinesQuery } from "@/api/venuesApi";
import { usePalette } from "@/theme";

import type { CanvasProps } from "./canvas";
import { MapOverlay } from "./MapOverlay";
import { toNorthing } from "./projection";
import { ScaleBar } from "./ScaleBar";
import { useMapGestures } from "./useMapGestures";

function toPath(outlines: StateOutline[]): string {
  const trace = (ring: number[]) =>
    `M${ring.map((value, at) => (at % 2 ? -toNorthing(value).toFixed(3) : value)).join(" ")}Z`;
  return outlines.flatMap(({ rings }) => rings.map(trace)).join("");
}

/** State outlines and town names from our own server: a map that needs no key and no tiles. */
export function OutlineCanvas(props: CanvasProps) {
  const { size } = props;
  const palette = usePalette();
  const { data: outlines } = useOutlinesQuery(undefined, { refetchOnMountOrArgChange: false });
  const path = useMemo(() => toPath(outlines ?? []), [outlines]);
  const { view, handlers } = useMapGestures(props);
  const degrees = view.lngSpan / size.width;
  const west = (view.lng > 0 ? view.lng - 360 : view.lng) - view.lngSpan / 2;
  const viewBox = [
    west,
    -toNorthing(view.lat) - (size.height * degrees) / 2,
    view.lngSpan,
    size.height * degrees
  ];

  return (
    <View {...handlers} style={{ flex: 1, backgroundColor: palette.border }}>
      <Svg {...size} viewBox={viewBox.join(" ")} aria-hidden>
        <Path d={path} fill={palette.card} stroke={palette.muted} strokeWidth={degrees * 0.6} />
      </Svg>
      <ScaleBar view={view} size={size} />
      <MapOverlay {...props} view={view} />
    </View>
  );
}
