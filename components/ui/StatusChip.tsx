import { View } from "react-native";

import type { StudentStatus } from "@/rules/status";
import { STATUS_LABELS } from "@/utils/studentText";

import { AppText } from "./AppText";
import { type Tone, TONES } from "./tones";

const STATUS_TONES: Record<StudentStatus, Tone> = {
  pending: "neutral",
  in_progress: "accent",
  complete: "complete",
  absent: "absent",
};

export function StatusChip({ status }: { status: StudentStatus }) {
  const { tintClass, textColor } = TONES[STATUS_TONES[status]];
  return (
    <View className={`rounded-full px-3 py-1 ${tintClass}`}>
      <AppText size="sm" font="semibold" color={textColor}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}
