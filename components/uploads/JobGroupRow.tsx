import { memo } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";

import { RowThumbnail } from "@/components/RowThumbnail";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useAccountState } from "@/contexts/AccountContext";
import { useCurrentTime } from "@/contexts/useCurrentTime";
import type { JobView } from "@/offline/views";
import { formatPercentage } from "@/utils/format";
import { describeJobs, describeNextStep } from "@/utils/uploadText";

import { RetryButton } from "./RetryButton";

const COUNTDOWN_INTERVAL_MS = 1000;

/** Groups are rebuilt on every queue change, but an unchanged job keeps its identity. */
export const JobGroupRow = memo(JobGroupCard, (previous, next) =>
  shallow(previous.jobs, next.jobs),
);

/** `jobs` is one JobGroup, so all of them share the state and student of the first. */
function JobGroupCard({ jobs }: { jobs: JobView[] }) {
  const { state, sessionId, studentName, className } = jobs[0];
  const pageId = jobs.find((job) => job.kind === "page")?.pageId ?? null;

  return (
    <Card testID={`upload-row-${state}`} className="gap-3 p-3">
      <View accessible className="flex-row items-center gap-3 pr-1">
        <RowThumbnail
          page={pageId === null ? undefined : { id: pageId, sessionId }}
          fallbackIcon="edit-note"
        />
        <View className="flex-1">
          <AppText font="semibold" numberOfLines={2} className="text-left">
            {studentName}
          </AppText>
          <AppText size="sm" color="muted">{`${describeJobs(jobs)} · ${className}`}</AppText>
        </View>
        {state === "waiting" && <Icon name="schedule" color="muted" />}
        {state === "done" && <Icon name="cloud-done" color="complete-text" />}
      </View>
      {state === "uploading" && jobs.map((job) => <JobProgress key={job.id} job={job} />)}
      {state === "failed" && <FailureDetails jobs={jobs} />}
    </Card>
  );
}

function JobProgress({ job }: { job: JobView }) {
  const fraction = useAccountState((state) => state.uploadProgress[job.id] ?? 0);
  const label = describeJobs([job]);
  return (
    <View accessible className="flex-row items-center gap-3 pr-1">
      <AppText size="sm" color="muted" className="min-w-16 shrink">
        {label}
      </AppText>
      <View className="flex-1">
        <ProgressBar fraction={fraction} accessibilityLabel={`${job.studentName}, ${label}`} />
      </View>
      <AppText size="sm" color="muted" className="min-w-10 text-right">
        {formatPercentage(fraction, 1)}
      </AppText>
    </View>
  );
}

function FailureDetails({ jobs }: { jobs: JobView[] }) {
  const [job] = jobs;
  const isOnline = useAccountState((state) => state.isOnline);
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  return (
    <View className="flex-row items-center gap-3 border-t border-rule pt-3">
      <View accessible className="flex-1">
        <AppText size="sm" font="semibold" color="failed-text">
          {job.lastError ?? "Not uploaded"}
        </AppText>
        <AppText size="sm" color="muted">
          {describeNextStep(job, isOnline, now)}
        </AppText>
      </View>
      <RetryButton
        jobs={jobs}
        label="Retry"
        accessibilityLabel={`Retry ${job.studentName}, ${describeJobs(jobs)}`}
      />
    </View>
  );
}
