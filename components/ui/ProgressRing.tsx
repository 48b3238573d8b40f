import { View } from "react-native";
import AnimatedProgressWheel from "react-native-progress-wheel";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/contexts/ThemeContext";

import { FixedText } from "./AppText";
import { TONES } from "./tones";

const ANIMATION_DURATION_MS = 450;

export interface ProgressRingProps {
  count: number;
  total: number;
  size: number;
  text: string;
  accessibilityLabel: string;
  tone?: "accent" | "complete";
}

/** Must be placed on a Card, whose colour masks the unfilled part of the wheel. */
export function ProgressRing({
  count,
  total,
  size,
  text,
  accessibilityLabel,
  tone = "accent",
}: ProgressRingProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={Math.max(total, 1)}
      aria-valuenow={count}
    >
      <AnimatedProgressWheel
        rounded
        size={size}
        width={Math.round(size / 10)}
        progress={count}
        max={Math.max(total, 1)}
        rotation="-90deg"
        duration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
        color={colors[tone]}
        backgroundColor={colors.rule}
        containerColor={colors.card}
      />
      <View className="absolute inset-0 items-center justify-center">
        <FixedText
          fontSize={Math.round(size / Math.max(4.5, text.length))}
          font="semibold"
          color={TONES[tone].textColor}
        >
          {text}
        </FixedText>
      </View>
    </View>
  );
}
