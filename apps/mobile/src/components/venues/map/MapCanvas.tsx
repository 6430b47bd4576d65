import Constants from "expo-constants";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import NativeMap, { Marker, PROVIDER_GOOGLE } from "react-native-maps";

import { labelMarker, type CanvasProps } from "./canvas";
import { OutlineCanvas } from "./OutlineCanvas";
import { OriginDot, Pin } from "./Pin";

function GoogleCanvas({ view, map, origin, chosenId, onMove, onPressMarker }: CanvasProps) {
  const native = useRef<NativeMap>(null);
  const wasDragged = useRef(false);
  const { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta } = view;

  useEffect(() => {
    if (!wasDragged.current)
      native.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    wasDragged.current = false;
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <NativeMap
      ref={native}
      style={{ flex: 1 }}
      provider={PROVIDER_GOOGLE}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (!isGesture) return;
        wasDragged.current = true;
        onMove({
          lat: region.latitude,
          lng: region.longitude,
          latSpan: region.latitudeDelta,
          lngSpan: region.longitudeDelta
        });
      }}
    >
      {origin && (
        <Marker
          coordinate={{ latitude: origin.lat, longitude: origin.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          tappable={false}
        >
          <OriginDot />
        </Marker>
      )}
      {map?.markers.map((marker) => (
        <Marker
          key={`${marker.venue.id}:${marker.count}:${marker.venue.id === chosenId}`}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={labelMarker(marker)}
          onPress={() => onPressMarker(marker)}
        >
          <Pin count={marker.count} chosen={marker.venue.id === chosenId} />
        </Marker>
      ))}
    </NativeMap>
  );
}

/** Google's map crashes an app that was built without a key. */
export const MapCanvas = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]
  ? GoogleCanvas
  : OutlineCanvas;
