import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenProps extends PropsWithChildren {
  testID: string;
  /** For a screen above the tab bar, or a list that scrolls under the home bar and pads itself. */
  ignoresBottomInset?: boolean;
}

/** The root of a screen: the page colour, the safe area and a centred column on tablets. */
export function Screen({ testID, ignoresBottomInset = false, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      role="main"
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: ignoresBottomInset ? 0 : insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}
