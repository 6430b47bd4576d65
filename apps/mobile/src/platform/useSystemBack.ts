import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While its page is in front, Android's Back calls `onBack` instead of leaving, and iOS's swipe is off. */
export function useSystemBack(onBack: () => void) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const answer = useEffectEvent(onBack);
  useEffect(() => {
    if (!isFocused) return;
    navigation.setOptions({ gestureEnabled: false });
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      answer();
      return true;
    });
    return () => {
      listener.remove();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [isFocused, navigation]);
}

/** A phone's Modal takes Back by itself. */
export function useBackInSheet(_onBack: () => void) {}

/** Only a browser can be closed or reloaded with a question first. */
export function useAskBeforeClosing(_when: boolean) {}
