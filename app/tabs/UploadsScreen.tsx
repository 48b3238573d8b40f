import { useScrollToTop } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { SectionList, View } from "react-native";

import { LowStorageNotice } from "@/components/LowStorageNotice";
import { PendingShotsNotice } from "@/components/PendingShotsNotice";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SECTION_LIST_PROPS } from "@/components/ui/sectionListProps";
import { TabHeader } from "@/components/ui/TabHeader";
import { ConnectionStatus } from "@/components/uploads/ConnectionStatus";
import { JobGroupRow } from "@/components/uploads/JobGroupRow";
import { RetryButton } from "@/components/uploads/RetryButton";
import { UploadsSummary } from "@/components/uploads/UploadsSummary";
import { useAccountState } from "@/contexts/AccountContext";
import { useWakeLock } from "@/contexts/useWakeLock";
import {
  isQueueSending,
  type JobGroup,
  listUploadSections,
  type UploadSection,
} from "@/utils/uploadGroups";
import { EMPTY_QUEUE_TEXT } from "@/utils/uploadText";

export function UploadsScreen() {
  const queue = useAccountState((state) => state.queue);
  const pendingShots = useAccountState((state) => state.pendingShots);
  const isOnline = useAccountState((state) => state.isOnline);
  const sections = useMemo(() => listUploadSections(queue.jobs), [queue.jobs]);
  const isEmpty = queue.jobs.length === 0 && queue.unsentPageCount === 0;
  const listRef = useRef<SectionList<JobGroup, UploadSection>>(null);
  useScrollToTop(listRef);
  useWakeLock(isOnline && isQueueSending(queue.jobs));

  return (
    <Screen testID="uploads-screen" ignoresBottomInset>
      <SectionList
        {...SECTION_LIST_PROPS}
        ref={listRef}
        sections={sections}
        renderItem={({ item }) => (
          <View className="pt-2">
            <JobGroupRow jobs={item.jobs} />
          </View>
        )}
        renderSectionHeader={({ section }) => <UploadSectionHeader section={section} />}
        ListHeaderComponent={
          <View className="gap-3">
            <TabHeader title="Uploads">
              <ConnectionStatus />
            </TabHeader>
            {!isEmpty && <UploadsSummary queue={queue} />}
            <PendingShotsNotice shots={pendingShots} />
            <LowStorageNotice />
          </View>
        }
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon="cloud-done"
              title={EMPTY_QUEUE_TEXT}
              message="Pages go to your school as you capture them, and you can follow them here."
            />
          ) : null
        }
      />
    </Screen>
  );
}

function UploadSectionHeader({ section }: { section: UploadSection }) {
  const canRetryAll = section.key === "failed" && section.jobCount > 1;
  return (
    <SectionHeader
      title={section.title}
      count={section.jobCount}
      action={
        canRetryAll && (
          <RetryButton
            jobs={section.data.flatMap((group) => group.jobs)}
            label="Retry all"
            variant="secondary"
          />
        )
      }
    />
  );
}
