import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { PixelRatio, View } from "react-native";

import { findHighestDensity } from "@/platform/pictureSize";

interface Props {
  width: number;
  children: ReactNode;
  onReady(view: View): void;
}

/** Lays its children out off the screen, shrunk if need be, and hands over the view to photograph. */
export function OffscreenPicture({ width, children, onReady }: Props) {
  const frame = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const isMeasured = height > 0;
  const scale = Math.min(1, findHighestDensity(width, height) / PixelRatio.get());

  const handOver = useEffectEvent(() => frame.current && onReady(frame.current));
  useEffect(() => {
    if (!isMeasured) return;
    const nextFrame = requestAnimationFrame(() => handOver());
    return () => cancelAnimationFrame(nextFrame);
  }, [isMeasured]);

  // The library's own width and height would not do: iOS crops to them, and Android draws at full size first.
  return (
    <View aria-hidden style={{ position: "absolute", top: 0, left: -2 * width }}>
      <View
        ref={frame}
        collapsable={false}
        style={{ width: width * scale, height: height * scale, overflow: "hidden" }}
      >
        <View
          testID="poster"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={{ position: "absolute", width, transformOrigin: "top left", transform: [{ scale }] }}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
