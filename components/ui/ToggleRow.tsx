import { View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ToggleRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ label, description, isOn, onChange }: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      className="flex-row items-center gap-3 rounded-xl bg-card px-4 py-3"
      onPress={() => onChange(!isOn)}
    >
      <View className="flex-1">
        <AppText font="semibold">{label}</AppText>
        <AppText size="sm" color="muted">
          {description}
        </AppText>
      </View>
      <View
        className={`w-14 rounded-full p-1 ${isOn ? "items-end bg-accent" : "items-start bg-muted"}`}
      >
        <View className="h-6 w-6 rounded-full bg-page" />
      </View>
    </Touchable>
  );
}
