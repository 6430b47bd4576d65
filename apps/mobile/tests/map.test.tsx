import { act, render, screen } from "@testing-library/react-native";

import { MapCanvas } from "@/components/venues/map/MapCanvas";

const mockMap = { animateToRegion: jest.fn() };
jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasMapsKey: { ios: true } } } }));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function GoogleMap({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: GoogleMap, Marker: View };
});

const map = { markers: [{ lat: 26, lng: -81, count: 1, venue: { id: "park", name: "Park" } }] };
const drawAt = (lat) => <MapCanvas view={{ lat, lng: -81, latSpan: 1, lngSpan: 1 }} map={map} />;

test("a position that arrives before the map is ready is shown once it is", () => {
  render(drawAt(39));
  screen.rerender(drawAt(26));
  expect(mockMap.animateToRegion).not.toHaveBeenCalled();
  act(() => screen.getByTestId("map").props.onMapReady());
  expect(mockMap.animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: 26 }));
});

test("a marker is drawn, and then left alone", () => {
  jest.useFakeTimers();
  render(drawAt(26));
  expect(screen.getByLabelText("Park").props.tracksViewChanges).toBe(true);
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByLabelText("Park").props.tracksViewChanges).toBe(false);
});
