import { useIsFocused } from "@react-navigation/native";

import { AppText } from "@/components/ui/AppText";
import { SummaryCard } from "@/components/ui/SummaryCard";
import { TONES } from "@/components/ui/tones";
import { useAccountState } from "@/contexts/AccountContext";
import { useAnnouncement } from "@/contexts/useAnnouncement";
import type { QueueView } from "@/offline/views";
import { formatCount, formatPercentage } from "@/utils/format";
import { countUnsentItems } from "@/utils/uploadGroups";
import { describeQueue, EMPTY_QUEUE_TEXT, measureQueueProgress } from "@/utils/uploadText";

export function UploadsSummary({ queue }: { queue: QueueView }) {
  const isOnline = useAccountState((state) => state.isOnline);
  const pendingShotCount = useAccountState((state) => state.pendingShots.length);
  const { sentCount, totalCount, noun } = measureQueueProgress(queue);
  const isFinished = countUnsentItems(queue) === 0;
  const answer = describeQueue(queue, isOnline, pendingShotCount);
  useAnnouncement(useIsFocused() ? answer.text : null);

  return (
    <SummaryCard
      ring={{
        accessibilityLabel: "Uploaded today",
        tone: isFinished ? "complete" : "accent",
        count: sentCount,
        total: totalCount,
        text: formatPercentage(sentCount, totalCount),
      }}
    >
      <AppText
        size="lg"
        font="semibold"
      >{`${sentCount} of ${formatCount(totalCount, noun)} safe`}</AppText>
      <AppText font="medium" color={TONES[answer.tone].textColor}>
        {answer.text}
      </AppText>
      {isFinished && (
        <AppText size="sm" color="muted">
          {EMPTY_QUEUE_TEXT}
        </AppText>
      )}
    </SummaryCard>
  );
}
