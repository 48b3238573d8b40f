import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useIsNarrow } from "@/contexts/useIsNarrow";

import { Card } from "./Card";
import { ProgressRing, type ProgressRingProps } from "./ProgressRing";

interface SummaryCardProps extends PropsWithChildren {
  ring: Omit<ProgressRingProps, "size">;
}

export function SummaryCard({ ring, children }: SummaryCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card className={`flex-row items-center ${isNarrow ? "gap-3 p-4" : "gap-5 p-5"}`}>
      <ProgressRing {...ring} size={isNarrow ? 76 : 104} />
      <View accessible className="flex-1 gap-0.5">
        {children}
      </View>
    </Card>
  );
}
