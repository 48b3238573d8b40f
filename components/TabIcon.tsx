import Svg, { Path } from "react-native-svg";

import type { TabParamList } from "@/app/routes";
import { useTheme } from "@/contexts/ThemeContext";

// MaterialIcons has no hollow form of these glyphs. `body` is filled on the active tab, `detail`
// is drawn over it, and `outline` is never filled.
const ICON_PATHS: Record<keyof TabParamList, { body: string; detail: string; outline?: string }> = {
  Sessions: {
    body: "M9.5 2.5h9a2.5 2.5 0 0 1 2.5 2.5v10a2.5 2.5 0 0 1-2.5 2.5h-9A2.5 2.5 0 0 1 7 15V5a2.5 2.5 0 0 1 2.5-2.5z",
    detail: "M11 8h6M11 12h3.5",
    outline: "M3 7.5v10a4 4 0 0 0 4 4h9",
  },
  Uploads: {
    body: "M6.5 19.5a5.3 5.3 0 0 1-.7-10.5 6.5 6.5 0 0 1 12.6 1.3 4.6 4.6 0 0 1-.4 9.2z",
    detail: "M12 16v-6M9.3 12.5 12 9.8l2.7 2.7",
  },
  Account: {
    body: "M12 2.2a9.8 9.8 0 1 1 0 19.6 9.8 9.8 0 0 1 0-19.6z",
    detail: "M12 6.7a2.8 2.8 0 1 1 0 5.6 2.8 2.8 0 0 1 0-5.6zM7.5 17.2a6.7 6.7 0 0 1 9 0",
  },
};

export function TabIcon({ name, isActive }: { name: keyof TabParamList; isActive: boolean }) {
  const { colors } = useTheme();
  const { body, detail, outline } = ICON_PATHS[name];
  const color = isActive ? colors["accent-text"] : colors.muted;
  return (
    <Svg
      width={28}
      height={28}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={body} fill={isActive ? color : "none"} />
      <Path d={detail} stroke={isActive ? colors.page : color} />
      {outline !== undefined && <Path d={outline} />}
    </Svg>
  );
}
