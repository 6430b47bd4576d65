import Constants from "expo-constants";
import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import NativeMap, { Marker, PROVIDER_GOOGLE, type MapMarkerProps } from "react-native-maps";

import { labelMarker, type CanvasProps } from "./canvas";
import { OutlineCanvas } from "./OutlineCanvas";
import { OriginDot, Pin } from "./Pin";

const DRAWING_MS = 500;

/** While it tracks changes, iOS draws a marker's view again at every frame. Its key must change with its look. */
function StillMarker(props: MapMarkerProps) {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} anchor={{ x: 0.5, y: 0.5 }} tracksViewChanges={!isDrawn} />;
}

function GoogleCanvas({ view, map, origin, chosenId, onMove, onPressMarker }: CanvasProps) {
  const native = useRef<NativeMap>(null);
  // Android ignores a move until the map is ready, and the first position often arrives before that.
  const [isReady, setReady] = useState(false);
  const wasDragged = useRef(false);
  const { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta } = view;

  useEffect(() => {
    if (isReady && !wasDragged.current)
      native.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    wasDragged.current = false;
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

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
      onMapReady={() => setReady(true)}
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
        <StillMarker coordinate={{ latitude: origin.lat, longitude: origin.lng }} tappable={false}>
          <OriginDot />
        </StillMarker>
      )}
      {map?.markers.map((marker) => (
        <StillMarker
          key={`${marker.venue.id}:${marker.count}:${marker.venue.id === chosenId}`}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          accessibilityLabel={labelMarker(marker)}
          onPress={() => onPressMarker(marker)}
        >
          <Pin count={marker.count} chosen={marker.venue.id === chosenId} />
        </StillMarker>
      ))}
    </NativeMap>
  );
}

/** Google's map crashes an app that was built without a key. */
export const MapCanvas = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]
  ? GoogleCanvas
  : OutlineCanvas;
