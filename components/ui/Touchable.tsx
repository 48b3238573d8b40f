import { type GestureResponderEvent, Pressable, type PressableProps } from "react-native";

import { useHaptics } from "@/contexts/useHaptics";

/** A Pressable that dims while pressed and plays a haptic tick. */
export function Touchable({
  className = "",
  onPress,
  onLongPress,
  ...pressableProps
}: PressableProps) {
  const playHaptic = useHaptics();

  function addHapticTick(handler: PressableProps["onPress"]) {
    if (!handler) return undefined;
    return (event: GestureResponderEvent) => {
      playHaptic("tap");
      handler(event);
    };
  }

  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${pressableProps.disabled ? "opacity-50" : ""} ${className}`}
      onPress={addHapticTick(onPress)}
      onLongPress={addHapticTick(onLongPress)}
      {...pressableProps}
    />
  );
}
