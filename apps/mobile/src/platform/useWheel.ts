import type { RefObject } from "react";
import type { View } from "react-native";

export interface WheelTurn {
  /** Within the view. */
  x: number;
  y: number;
  /** Above 1 to zoom in. */
  factor: number;
}

/** A phone has no wheel. */
export function useWheel(_view: RefObject<View | null>, _onTurn: (turn: WheelTurn) => void) {}
