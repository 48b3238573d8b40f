import { Text, type TextProps } from "react-native";

const SIZE_CLASSES = {
  xs: "text-xs",
  sm: "text-sm",
  base: "text-base",
  lg: "text-lg",
  xl: "text-xl",
  "2xl": "text-2xl",
  "5xl": "text-5xl tracking-[-1px]",
  /** For a span nested in another AppText, or a size that `style` sets. */
  inherit: "",
};

const FONT_CLASSES = {
  regular: "font-sans",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
  mono: "font-mono",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  muted: "text-muted",
  page: "text-page",
  white: "text-white",
  "accent-text": "text-accent-text",
  "complete-text": "text-complete-text",
  "flagged-text": "text-flagged-text",
  "absent-text": "text-absent-text",
  "failed-text": "text-failed-text",
  "on-fill": "text-on-fill",
  "on-failed": "text-on-failed",
};

export type TextColor = keyof typeof COLOR_CLASSES;

export interface AppTextProps extends TextProps {
  size?: keyof typeof SIZE_CLASSES;
  font?: keyof typeof FONT_CLASSES;
  color?: TextColor;
}

/** `className` is for layout. Size, font and colour are props, so no two classes conflict. */
export function AppText({
  size = "base",
  font = "regular",
  color = "foreground",
  className = "",
  ...textProps
}: AppTextProps) {
  return (
    <Text
      allowFontScaling={size !== "5xl"}
      maxFontSizeMultiplier={2}
      className={`${SIZE_CLASSES[size]} ${FONT_CLASSES[font]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}

/** Text inside a shape of fixed size, such as a ring or a badge. It ignores the system font scale. */
export function FixedText({
  fontSize,
  ...textProps
}: Omit<AppTextProps, "size" | "style"> & { fontSize: number }) {
  return (
    <AppText
      size="inherit"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      {...textProps}
    />
  );
}
