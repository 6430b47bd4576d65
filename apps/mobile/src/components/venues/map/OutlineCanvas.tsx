import type { StateOutline } from "@pickleball/shared";
import { useMemo, useRef, useState } from "react";
import { PanResponder, Pressable, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useOutlinesQuery } from "@/api/venuesApi";
import { Text } from "@/components/ui";
import { usePalette } from "@/theme";

import { labelMarker, type CanvasProps } from "./canvas";
import { ORIGIN_SIZE, OriginDot, Pin, PIN_SIZE } from "./Pin";
import { dragView, toNorthing, toPixel } from "./projection";

const LABEL_WIDTH = 120;

function toPath(outlines: StateOutline[]): string {
  const trace = (ring: number[]) =>
    `M${ring.map((value, at) => (at % 2 ? -toNorthing(value).toFixed(3) : value)).join(" ")}Z`;
  return outlines.flatMap(({ rings }) => rings.map(trace)).join("");
}

/** State outlines and town names from our own server: a map that needs no key and no tiles. */
export function OutlineCanvas(props: CanvasProps) {
  const { size, map, origin, chosenId, onPressMarker } = props;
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
  const start = origin && toPixel(view, size, origin);
  const degrees = view.lngSpan / size.width;
  const west = (view.lng > 0 ? view.lng - 360 : view.lng) - view.lngSpan / 2;
  const viewBox = [
    west,
    -toNorthing(view.lat) - (size.height * degrees) / 2,
    view.lngSpan,
    size.height * degrees
  ];

  return (
    <View {...panHandlers} style={{ flex: 1, backgroundColor: palette.background }}>
      <Svg {...size} viewBox={viewBox.join(" ")} aria-hidden>
        <Path d={path} fill={palette.card} stroke={palette.muted} strokeWidth={degrees * 0.6} />
      </Svg>
      {map?.towns.map((town) => {
        const { x, y } = toPixel(view, size, town);
        return (
          <Text
            key={town.label}
            variant="small"
            tone="muted"
            selectable={false}
            style={{
              position: "absolute",
              left: x - LABEL_WIDTH / 2,
              top: y - 8,
              width: LABEL_WIDTH,
              textAlign: "center"
            }}
          >
            {town.label.split(",")[0]}
          </Text>
        );
      })}
      {start && (
        <View
          style={{ position: "absolute", left: start.x - ORIGIN_SIZE / 2, top: start.y - ORIGIN_SIZE / 2 }}
        >
          <OriginDot />
        </View>
      )}
      {map?.markers.map((marker) => {
        const { x, y } = toPixel(view, size, marker);
        return (
          <Pressable
            key={marker.venue.id}
            role="button"
            aria-label={labelMarker(marker)}
            onPress={() => onPressMarker(marker)}
            style={{ position: "absolute", left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 }}
          >
            <Pin count={marker.count} chosen={marker.venue.id === chosenId} />
          </Pressable>
        );
      })}
    </View>
  );
}
