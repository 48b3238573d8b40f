import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import type { TabParamList } from "@/app/routes";
import { FixedText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useAccountState } from "@/contexts/AccountContext";
import { countUnsentItems } from "@/utils/uploadGroups";

import { TabIcon } from "./TabIcon";

const MAX_BADGE_COUNT = 999;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unsentCount = useAccountState(({ queue }) => countUnsentItems(queue));

  return (
    <View
      role="navigation"
      className="border-t-2 border-rule bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const badgeCount = route.name === "Uploads" ? unsentCount : 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={badgeCount > 0 ? `${route.name}, ${badgeCount} not uploaded` : route.name}
              className="h-16 flex-1 items-center justify-center gap-0.5"
              onPress={() => {
                // `useScrollToTop` listens for this event.
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
            >
              <TabIcon name={route.name as keyof TabParamList} isActive={isActive} />
              <FixedText fontSize={12} font="medium" color={isActive ? "accent-text" : "muted"}>
                {route.name}
              </FixedText>
              {badgeCount > 0 && <UploadsBadge count={badgeCount} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function UploadsBadge({ count }: { count: number }) {
  const hasFailedJob = useAccountState(({ queue }) =>
    queue.jobs.some((job) => job.state === "failed"),
  );
  return (
    <View
      className={`absolute left-1/2 top-0.5 ml-1 min-w-6 items-center rounded-full border-2 border-page px-1.5 py-0.5 ${hasFailedJob ? "bg-failed" : "bg-accent"}`}
    >
      <FixedText fontSize={12} font="bold" color={hasFailedJob ? "on-failed" : "on-fill"}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </FixedText>
    </View>
  );
}
