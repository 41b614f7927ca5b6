import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Makes Android's back button call `onPress`. The caller that was enabled last takes precedence. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
