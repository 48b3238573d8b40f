import type { Tone } from "@/components/ui/tones";
import type { RefusalCode } from "@/contract/refusals";
import type { JobView, QueueView } from "@/offline/views";

import { formatCount, formatPageList } from "./format";
import { formatNextTry } from "./timeText";
import { countUnsentItems } from "./uploadGroups";

export const EMPTY_QUEUE_TEXT = "Nothing waiting to upload.";

const RETAKE_ADVICE = "Retake this page while you have the booklet.";
const DEFAULT_ADVICE = "Tell the school office, then tap Retry.";

const REFUSAL_ADVICE: Record<string, string | undefined> = {
  session_closed: "Ask the office to reopen this session.",
  session_not_assigned: "Ask the office to assign this exam to you again.",
  student_not_in_class: "Ask the office to put this student back in the class.",
  account_not_recognised: "Ask the office to switch your account back on.",
  page_out_of_range: "Ask the office to check the exam's page count.",
  capture_conflict: RETAKE_ADVICE,
  not_jpeg: RETAKE_ADVICE,
  too_large: RETAKE_ADVICE,
  hash_mismatch: "Tap Retry. If it fails again, retake the page.",
} satisfies Partial<Record<RefusalCode, string>>;

/** Lists what `jobs` send, such as "Pages 1–4 · Page 5 set aside · Attendance". */
export function describeJobs(jobs: readonly JobView[]): string {
  function describePages(kind: JobView["kind"], suffix: string): string[] {
    const matchingJobs = jobs.filter((job) => job.kind === kind);
    if (matchingJobs.length === 0) return [];
    const pageNos = matchingJobs.flatMap((job) => job.pageNo ?? []);
    return [`${pageNos.length > 0 ? formatPageList(pageNos) : "Page"}${suffix}`];
  }
  return [
    ...describePages("page", ""),
    ...describePages("set_aside", " set aside"),
    ...describePages("checked", " checked"),
    ...(jobs.some((job) => job.kind === "absence") ? ["Attendance"] : []),
  ].join(" · ");
}

/** Says what happens next to a failed job, or what the teacher must do about it. */
export function describeNextStep(job: JobView, isOnline: boolean, now: number): string {
  if (job.refusalCode !== null) return REFUSAL_ADVICE[job.refusalCode] ?? DEFAULT_ADVICE;
  if (job.nextTryAt === null) return "Sheaf has stopped trying. Tap Retry.";
  return isOnline ? formatNextTry(job.nextTryAt, now) : "Next try when you are back online";
}

/** Answers "can I leave now?". */
export function describeQueue(
  queue: QueueView,
  isOnline: boolean,
  pendingShotCount: number,
): { tone: Tone; text: string } {
  if (countUnsentItems(queue) === 0) return { tone: "complete", text: "You can leave now." };
  if (queue.jobs.some((job) => job.state === "failed" && job.nextTryAt === null)) {
    return { tone: "failed", text: "Some uploads need you." };
  }
  if (pendingShotCount > 0) return { tone: "flagged", text: "Answer below to finish." };
  if (!isOnline) return { tone: "flagged", text: "Connect to finish." };
  return { tone: "neutral", text: "Keep Sheaf open." };
}

/** Returns the title of the sign-out warning, or null if everything is on the server. */
export function describeUnsentWork({
  unsentPageCount,
  unsentChangeCount,
}: QueueView): string | null {
  const unsentCount = unsentPageCount + unsentChangeCount;
  if (unsentCount === 0) return null;
  const parts = [
    ...(unsentPageCount > 0 ? [formatCount(unsentPageCount, "page")] : []),
    ...(unsentChangeCount > 0 ? [formatCount(unsentChangeCount, "change")] : []),
  ];
  return `${parts.join(" and ")} ${unsentCount === 1 ? "is" : "are"} not uploaded`;
}

/** Counts today's pages. On a day with none, counts the other changes, such as absence marks. */
export function measureQueueProgress(queue: QueueView) {
  const pageCount = queue.uploadedTodayCount + queue.unsentPageCount;
  if (pageCount > 0)
    return { sentCount: queue.uploadedTodayCount, totalCount: pageCount, noun: "page" };
  const changeCount = queue.jobs.length;
  return {
    sentCount: changeCount - queue.unsentChangeCount,
    totalCount: changeCount,
    noun: "change",
  };
}
