import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";
import { FlatList, RefreshControl, View } from "react-native";

import { LowStorageNotice } from "@/components/LowStorageNotice";
import { PendingShotsNotice } from "@/components/PendingShotsNotice";
import { NoSessions } from "@/components/sessions/NoSessions";
import { SessionCard } from "@/components/sessions/SessionCard";
import { SessionsSummary } from "@/components/sessions/SessionsSummary";
import { SyncNotice } from "@/components/SyncNotice";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useAccount, useAccountState } from "@/contexts/AccountContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useCurrentTime } from "@/contexts/useCurrentTime";
import { getShortName } from "@/utils/names";
import { sortSessions } from "@/utils/sessionText";
import { getGreeting } from "@/utils/timeText";

type RefreshTrigger = "pull" | "button";

export function SessionsScreen() {
  const account = useAccount();
  const { colors } = useTheme();
  const sessions = sortSessions(useAccountState((state) => state.sessions) ?? []);
  const pendingShots = useAccountState((state) => state.pendingShots);
  const now = useCurrentTime();
  // Only a pull shows the list's spinner: on iOS it would otherwise shift the list by itself.
  const [refreshTrigger, setRefreshTrigger] = useState<RefreshTrigger | null>(null);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  async function refreshSessions(trigger: RefreshTrigger) {
    setRefreshTrigger(trigger);
    await account.refreshSessions();
    setRefreshTrigger(null);
  }

  return (
    <Screen testID="sessions-screen" ignoresBottomInset>
      <FlatList
        ref={listRef}
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => <SessionCard session={item} now={now} />}
        initialNumToRender={5}
        windowSize={3}
        contentContainerClassName="grow gap-3 px-5 pb-5"
        refreshControl={
          <RefreshControl
            refreshing={refreshTrigger === "pull"}
            tintColor={colors.accent}
            colors={[colors["accent-text"]]}
            progressBackgroundColor={colors.control}
            onRefresh={() => refreshSessions("pull")}
          />
        }
        ListHeaderComponent={
          <View className="gap-3">
            <TabHeader
              title="Sessions"
              action={
                <IconButton
                  icon="refresh"
                  label="Refresh"
                  variant="primary"
                  isBusy={refreshTrigger === "button"}
                  onPress={() => refreshSessions("button")}
                />
              }
            >
              <AppText size="lg" numberOfLines={2}>
                {`${getGreeting(now)}, `}
                <AppText size="inherit" font="semibold" color="accent-text">
                  {getShortName(account.user.displayName)}
                </AppText>
              </AppText>
            </TabHeader>
            <SyncNotice />
            <LowStorageNotice />
            <PendingShotsNotice shots={pendingShots} />
            {sessions.length > 0 && <SessionsSummary sessions={sessions} now={now} />}
          </View>
        }
        ListEmptyComponent={NoSessions}
      />
    </Screen>
  );
}
