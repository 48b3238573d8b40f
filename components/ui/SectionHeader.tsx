import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionHeader({ title, count, action }: SectionHeaderProps) {
  return (
    <View className="flex-row items-center justify-between gap-3 pt-5">
      <AppText role="heading" size="lg" font="semibold" className="shrink">
        {title}
        {count !== undefined && (
          <AppText size="inherit" font="bold" color="accent-text">{` ${count}`}</AppText>
        )}
      </AppText>
      {action}
    </View>
  );
}
