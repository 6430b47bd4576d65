import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

export interface SheetPanelProps {
  style: ViewStyle;
  backdrop: ReactNode;
  header: ReactNode;
  children: ReactNode;
  onClose(): void;
}

const CLOSE_AFTER_PX = 96;

/** Follows a finger that drags its header, and closes when it is pulled far enough. */
export function SheetPanel({ style, backdrop, header, children, onClose }: SheetPanelProps) {
  const pulled = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.value }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      pulled.set(withTiming(0));
      if (translationY > CLOSE_AFTER_PX) onClose();
    });

  // A Modal is a window of its own, so gestures in it need their own root.
  return (
    <GestureHandlerRootView style={{ flex: 1, justifyContent: "flex-end" }}>
      {backdrop}
      <Animated.View style={[style, motion]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{header}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}
