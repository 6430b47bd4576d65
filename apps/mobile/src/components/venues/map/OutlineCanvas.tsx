import type { StateOutline } from "@pickleball/shared";
import { useMemo, useRef, useState } from "react";
import { PanResponder, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useOutlinesQuery } from "@/api/venuesApi";
import { usePalette } from "@/theme";

import type { CanvasProps } from "./canvas";
import { MapOverlay } from "./MapOverlay";
import { dragView, toNorthing } from "./projection";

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
  const [drag, setDrag] = useState({ dx: 0, dy: 0 });
  const latest = useRef(props);
  latest.current = props;

  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => Math.hypot(dx, dy) > 6,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx, dy }) => setDrag({ dx, dy }),
      onPanResponderEnd(_event, { dx, dy }) {
        setDrag({ dx: 0, dy: 0 });
        if (dx || dy) latest.current.onMove(dragView(latest.current.view, latest.current.size, dx, dy));
      }
    })
  );

  const view = dragView(props.view, size, drag.dx, drag.dy);
  const degrees = view.lngSpan / size.width;
  const west = (view.lng > 0 ? view.lng - 360 : view.lng) - view.lngSpan / 2;
  const viewBox = [
    west,
    -toNorthing(view.lat) - (size.height * degrees) / 2,
    view.lngSpan,
    size.height * degrees
  ];

  return (
    <View {...panHandlers} style={{ flex: 1, backgroundColor: palette.border }}>
      <Svg {...size} viewBox={viewBox.join(" ")} aria-hidden>
        <Path d={path} fill={palette.card} stroke={palette.muted} strokeWidth={degrees * 0.6} />
      </Svg>
      <MapOverlay {...props} view={view} />
    </View>
  );
}
