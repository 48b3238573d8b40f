import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, type PropsWithChildren } from "react";
import { useColorScheme, View, type ViewProps } from "react-native";

import { type ColorRole, PALETTES } from "@/theme/palette";

import { useClientState } from "./PortsContext";
import { useRequiredContext } from "./useRequiredContext";

type ColorScheme = keyof typeof PALETTES;

export interface Theme {
  scheme: ColorScheme;
  /** Hex values, for props that take no class name. */
  colors: Record<ColorRole, string>;
  /** The CSS variables behind the colour classes. Apply them to the root view of a Modal. */
  variables: ViewProps["style"];
}

function formatRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(" ");
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  const entries = Object.entries(colors).map(([role, hexColor]) => [
    `--color-${role}`,
    formatRgbChannels(hexColor),
  ]);
  return { scheme, colors, variables: vars(Object.fromEntries(entries)) };
}

const THEMES = { light: createTheme("light"), dark: createTheme("dark") };

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useClientState((state) => state.deviceSettings.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[appearance === "system" ? systemScheme : appearance];

  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-page" style={theme.variables}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeProvider");
}
