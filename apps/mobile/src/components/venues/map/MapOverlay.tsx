import type { GeoPoint } from "@pickleball/shared";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui";

import { labelMarker, type CanvasProps } from "./canvas";
import { ORIGIN_SIZE, OriginDot, Pin, PIN_SIZE } from "./Pin";
import { LABEL_HEIGHT, placeLabels } from "./placeLabels";
import { toPixel, type Pixel } from "./projection";

const centredOn = ({ x, y }: Pixel, width: number, height = width) =>
  ({ position: "absolute", left: x - width / 2, top: y - height / 2, width }) as const;

/** The names and pins over the outlines. */
export function MapOverlay({ view, size, map, origin, chosenId, onPressMarker }: CanvasProps) {
  if (!map) return null;
  const locate = (point: GeoPoint) => toPixel(view, size, point);
  // A browser would scroll the map to a focused pin that hangs over the right or bottom edge.
  const markers = map.markers.filter((marker) => {
    const { x, y } = locate(marker);
    return x > 0 && y > 0 && x < size.width - PIN_SIZE / 2 && y < size.height - PIN_SIZE / 2;
  });
  const start = origin && { ...locate(origin), width: ORIGIN_SIZE, height: ORIGIN_SIZE };
  const scaleBar = { x: 52, y: size.height - 20, width: 104, height: 32 };
  const zoomButtons = { x: size.width - 32, y: 58, width: 48, height: 100 };

  return (
    <>
      {placeLabels({ ...map, markers }, locate, size, [scaleBar, zoomButtons, ...(start ? [start] : [])]).map(
        (label, at) => (
          <Text
            key={at}
            aria-hidden
            center
            tone={label.isVenue ? "text" : "muted"}
            selectable={false}
            allowFontScaling={false}
            numberOfLines={1}
            style={[
              centredOn(label, label.width + 8, LABEL_HEIGHT),
              { fontSize: 12, lineHeight: LABEL_HEIGHT }
            ]}
          >
            {label.text}
          </Text>
        )
      )}
      {start && (
        <View style={centredOn(start, ORIGIN_SIZE)}>
          <OriginDot />
        </View>
      )}
      {markers.map((marker) => (
        <Pressable
          key={marker.venue.id}
          role="button"
          aria-label={labelMarker(marker)}
          onPress={() => onPressMarker(marker)}
          style={centredOn(locate(marker), PIN_SIZE)}
        >
          <Pin count={marker.count} chosen={marker.venue.id === chosenId} />
        </Pressable>
      ))}
    </>
  );
}
