import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";
import { MARK_PATHS, MARK_VIEW_BOX_SIZE } from "@/theme/mark";

export function SheafMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}`}>
        {MARK_PATHS.map((path) => (
          <Path key={path.d} {...path} fill={colors.accent} fillRule="evenodd" />
        ))}
      </Svg>
    </View>
  );
}
