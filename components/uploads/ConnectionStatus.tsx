import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TONES } from "@/components/ui/tones";
import { useAccountState } from "@/contexts/AccountContext";
import { formatTimeLeft } from "@/utils/timeText";

export function ConnectionStatus() {
  const isOnline = useAccountState((state) => state.isOnline);
  const timeLeft = useAccountState(({ queue: { estimatedSecondsLeft } }) =>
    estimatedSecondsLeft === null || estimatedSecondsLeft === 0
      ? null
      : formatTimeLeft(estimatedSecondsLeft),
  );
  const { fillClass, textColor } = TONES[isOnline ? "complete" : "flagged"];

  return (
    <View accessible role="status" className="flex-row items-center gap-2">
      <View className={`h-3 w-3 rounded-full ${fillClass}`} />
      <AppText size="lg" className="shrink">
        <AppText size="inherit" font="semibold" color={textColor}>
          {isOnline ? "Online" : "Offline"}
        </AppText>
        {timeLeft !== null && ` · ${timeLeft}`}
      </AppText>
    </View>
  );
}
