import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** An IconButton for the trailing edge. */
  action?: ReactNode;
  /** Defaults to `navigation.goBack`. */
  onBack?(): void;
}

export function DetailHeader({ title, subtitle, action, onBack }: DetailHeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <IconButton icon="chevron-left" label="Back" onPress={onBack ?? navigation.goBack} />
      <View className="flex-1">
        <AppText role="heading" size="xl" font="bold" numberOfLines={2} className="text-center">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText size="sm" color="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="w-12">{action}</View>
    </View>
  );
}
