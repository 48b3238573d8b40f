import { View } from "react-native";

import { type Tone, TONES } from "./tones";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, accessibilityLabel, tone = "accent" }: ProgressBarProps) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-rule"
    >
      <View
        className={`h-full rounded-full ${TONES[tone].fillClass}`}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
