import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import { useTheme } from "@/contexts/ThemeContext";
import type { ColorRole } from "@/theme/palette";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 24, color = "foreground" }: IconProps) {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
