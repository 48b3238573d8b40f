import { View } from "react-native";

/** Dismisses on a tap. It takes no focus, because every modal also has a labelled way out. */
export function Backdrop({ onPress }: { onPress(): void }) {
  return (
    <View
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
    />
  );
}
