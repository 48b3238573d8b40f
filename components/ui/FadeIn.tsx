import { type PropsWithChildren, useEffect } from "react";
import type { ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 140;
const START_OFFSET = 16;

/** Fades and slides its children in. Reanimated skips this when the system reduces motion. */
export function FadeIn({ style, children }: PropsWithChildren<{ style?: ViewStyle }>) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
