import type { MapView } from "@pickleball/shared";
import { useRef, useState } from "react";
import { PanResponder, type GestureResponderEvent, type View } from "react-native";

import { useWheel } from "@/platform/useWheel";

import type { CanvasProps } from "./canvas";
import { grabView, type Pixel } from "./projection";

const WHEEL_REST_MS = 150;
const TAP_SLOP = 6;

/** The middle of the first two fingers, and how far apart they are. */
function readGrip({ nativeEvent: { touches } }: GestureResponderEvent) {
  const [one, other = one] = touches;
  if (!one || !other) return undefined;
  const spread = Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
  return { x: (one.pageX + other.pageX) / 2, y: (one.pageY + other.pageY) / 2, spread };
}

/** Dragging, pinching and the wheel. The view follows at once, and `onMove` hears of it when it comes to rest. */
export function useMapGestures(props: CanvasProps) {
  const ref = useRef<View>(null);
  const [moving, setMoving] = useState<MapView>();
  const latest = useRef(props);
  latest.current = props;

  const [{ panHandlers, turnWheel }] = useState(() => {
    let view: MapView | undefined;
    let grip: ReturnType<typeof readGrip>;
    let corner = { x: 0, y: 0 };
    let wheelTimer: ReturnType<typeof setTimeout> | undefined;
    const within = ({ x, y }: Pixel) => ({ x: x - corner.x, y: y - corner.y });
    const takeGrip = (event: GestureResponderEvent) => void (grip = readGrip(event));

    function grab(from: Pixel, to: Pixel, factor: number) {
      view = grabView(view ?? latest.current.view, latest.current.size, from, to, factor);
      setMoving(view);
    }
    function rest() {
      if (view) latest.current.onMove(view);
      setMoving((view = undefined));
    }
    const responder = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy, numberActiveTouches }) =>
        numberActiveTouches > 1 || Math.hypot(dx, dy) > TAP_SLOP,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant(event) {
        ref.current?.measure((_x, _y, _width, _height, x, y) => (corner = { x, y }));
        takeGrip(event);
      },
      onPanResponderStart: takeGrip,
      onPanResponderEnd: takeGrip,
      onPanResponderMove(event) {
        const before = grip;
        takeGrip(event);
        if (before && grip)
          grab(within(before), within(grip), before.spread && grip.spread ? grip.spread / before.spread : 1);
      },
      onPanResponderRelease: rest,
      onPanResponderTerminate: rest
    });
    return {
      panHandlers: responder.panHandlers,
      turnWheel({ factor, ...at }: Pixel & { factor: number }) {
        grab(at, at, factor);
        clearTimeout(wheelTimer);
        wheelTimer = setTimeout(rest, WHEEL_REST_MS);
      }
    };
  });
  useWheel(ref, turnWheel);

  return { view: moving ?? props.view, handlers: { ref, ...panHandlers } };
}
