import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** `children` holds the buttons. Render it in a scroll view whose content container grows. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-2 self-center py-6">
      <SheetsIllustration icon={icon} />
      <AppText role="heading" size="xl" font="bold" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="px-3 text-center">
        {message}
      </AppText>
      <View className="mt-3 gap-2 self-stretch">{children}</View>
    </View>
  );
}

function SheetsIllustration({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  const sheet = {
    x: 42,
    y: 8,
    width: 84,
    height: 112,
    rx: 12,
    stroke: colors.page,
    strokeWidth: 4,
  };
  return (
    <View aria-hidden>
      <Svg width={168} height={132}>
        <Rect {...sheet} fill={colors.card} transform="rotate(-15 84 140)" />
        <Rect {...sheet} fill={colors.card} transform="rotate(15 84 140)" />
        <Rect {...sheet} fill={colors.control} />
        <Path
          d="M60 34h48M60 50h48M60 66h28"
          stroke={colors.muted}
          strokeOpacity={0.45}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute bottom-0 right-3 h-16 w-16 items-center justify-center rounded-2xl border-4 border-page bg-accent">
        <Icon name={icon} size={32} color="on-fill" />
      </View>
    </View>
  );
}
