import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";

/** A card that leads with a ProgressRing. */
export function SummaryCard({ ring, children }: PropsWithChildren<{ ring: ReactNode }>) {
  return (
    <Card className="flex-row items-center gap-5 p-5">
      {ring}
      <View className="flex-1 gap-0.5">{children}</View>
    </Card>
  );
}
