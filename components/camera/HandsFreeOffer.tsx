import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";

/** Shown until it is answered or the shutter is used. It never blocks the shutter. */
export function HandsFreeOffer({ onAnswer }: { onAnswer(isHandsFree: boolean): void }) {
  return (
    <View className="w-full max-w-dialog gap-3 self-center rounded-xl bg-card p-4">
      <View>
        <AppText size="lg" font="bold">
          Try Hands-free
        </AppText>
        <AppText size="sm" color="muted">
          You turn the pages. Sheaf takes each one and buzzes.
        </AppText>
      </View>
      <View className="flex-row gap-2">
        <Button
          isCompact
          label="Not now"
          variant="secondary"
          className="flex-1"
          onPress={() => onAnswer(false)}
        />
        <Button isCompact label="Turn on" className="flex-1" onPress={() => onAnswer(true)} />
      </View>
    </View>
  );
}
