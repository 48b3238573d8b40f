import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SummaryCard } from "@/components/ui/SummaryCard";
import { useAccountState } from "@/contexts/AccountContext";
import type { SessionView } from "@/offline/views";
import { sumBy } from "@/utils/collections";
import { formatCount, formatPercentage } from "@/utils/format";
import { formatPastTime } from "@/utils/timeText";

export function SessionsSummary({ sessions, now }: { sessions: SessionView[]; now: number }) {
  const lastUpdated = useAccountState(({ lastSyncedAt }) =>
    formatPastTime(lastSyncedAt ?? now, now),
  );
  const studentCount = sumBy(sessions, (session) => session.students.length);
  const doneCount = sumBy(sessions, (session) => session.doneStudentCount);
  const uploadedCount = sumBy(sessions, (session) => session.uploadedPageCount);

  return (
    <SummaryCard
      ring={{
        accessibilityLabel: "Students done in all sessions",
        count: doneCount,
        total: studentCount,
        text: formatPercentage(doneCount, studentCount),
      }}
    >
      <AppText
        size="lg"
        font="semibold"
      >{`${doneCount} of ${formatCount(studentCount, "student")}`}</AppText>
      {uploadedCount > 0 && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="cloud-done" size={18} color="complete-text" />
          <AppText
            font="semibold"
            color="complete-text"
            className="shrink"
          >{`${formatCount(uploadedCount, "page")} safe`}</AppText>
        </View>
      )}
      <AppText size="sm" color="muted">{`Updated ${lastUpdated}`}</AppText>
    </SummaryCard>
  );
}
