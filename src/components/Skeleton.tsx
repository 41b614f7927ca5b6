import { useEffect, type ReactElement } from "react";
import type { DimensionValue } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/ThemeContext";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

/** Stands where content is loading. Reanimated skips the pulse when the system asks for reduced motion. */
export function Skeleton({ width = "100%", height }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: RADII.tab, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
