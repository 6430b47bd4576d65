import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, type ViewStyle } from "react-native";

const PAGE_MS = 8000;
const OVERLAP = 64;

/** Turns its own pages when it overflows, for a screen that nobody can touch. A scroll by hand restarts the wait. */
export function SelfScrolling({
  isOn,
  style,
  children
}: {
  isOn: boolean;
  style: ViewStyle;
  children: ReactNode;
}) {
  const list = useRef<ScrollView>(null);
  const place = useRef({ top: 0, height: 0, contentHeight: 0, movedAt: 0 });

  useEffect(() => {
    if (!isOn) return;
    place.current.movedAt = Date.now();
    const timer = setInterval(() => {
      const { top, height, contentHeight, movedAt } = place.current;
      if (Date.now() - movedAt < PAGE_MS) return;
      list.current?.scrollTo({ y: top + height < contentHeight - 1 ? top + height - OVERLAP : 0 });
    }, 1000);
    return () => clearInterval(timer);
  }, [isOn]);

  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      style={style}
      contentContainerStyle={{ gap: 12, paddingBottom: 16 }}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => void (place.current.height = nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => void (place.current.contentHeight = height)}
      onScroll={({ nativeEvent }) =>
        Object.assign(place.current, { top: nativeEvent.contentOffset.y, movedAt: Date.now() })
      }
    >
      {children}
    </ScrollView>
  );
}
