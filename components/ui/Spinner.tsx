import { ActivityIndicator } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";
import type { ColorRole } from "@/theme/palette";

interface SpinnerProps {
  size?: "small" | "large";
  color?: ColorRole;
}

export function Spinner({ size = "small", color = "accent-text" }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size={size} color={colors[color]} />;
}
