import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** `children` is the line under the title. */
export function TabHeader({ title, action, children }: TabHeaderProps) {
  return (
    <View className="pb-2 pt-5">
      <View className="flex-row items-center justify-between gap-3">
        <AppText role="heading" size="5xl" font="semibold">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
