import type { AcceptedShotRow, JobRow } from "@/offline/storage/rows";
import type { JobView, QueueView } from "@/offline/views";

/** The jobs that Uploads lists, with running totals so that a change never scans them all. */
export class QueueModel {
  private readonly jobsById = new Map<string, JobView>();
  private jobs: JobView[] | null = null;
  private readonly counts = { unsentPages: 0, blockedPages: 0, unsentChanges: 0, donePages: 0 };

  /** Null removes the job from the list. */
  setJob(id: string, job: JobView | null): void {
    const previous = this.jobsById.get(id);
    if (!previous && !job) return;

    if (previous) this.adjustCounts(previous, -1);
    if (job) {
      this.adjustCounts(job, 1);
      this.jobsById.set(id, job);
    } else {
      this.jobsById.delete(id);
    }
    this.jobs = null;
  }

  buildView(pendingShotCount: number, secondsPerPage: number | null): QueueView {
    const { unsentPages, blockedPages, unsentChanges, donePages } = this.counts;
    this.jobs ??= Array.from(this.jobsById.values());
    return {
      jobs: this.jobs,
      unsentPageCount: unsentPages + pendingShotCount,
      unsentChangeCount: unsentChanges,
      uploadedTodayCount: donePages,
      estimatedSecondsLeft:
        secondsPerPage === null ? null : Math.ceil((unsentPages - blockedPages) * secondsPerPage),
    };
  }

  private adjustCounts(job: JobView, delta: 1 | -1): void {
    if (job.kind !== "page") {
      if (job.state !== "done") this.counts.unsentChanges += delta;
    } else if (job.state === "done") {
      this.counts.donePages += delta;
    } else {
      this.counts.unsentPages += delta;
      if (job.state === "failed" && job.nextTryAt === null) this.counts.blockedPages += delta;
    }
  }
}

export function describeJob(job: JobRow): JobView {
  return {
    id: job.id,
    kind: job.kind,
    state: job.state,
    sessionId: job.sessionId,
    studentId: job.studentId,
    studentName: job.studentName,
    className: job.className,
    pageId: job.captureId,
    pageNo: job.pageNo,
    attempts: job.attempts,
    lastError: job.lastError,
    refusalCode: job.refusalCode,
    nextTryAt: job.nextTryAt,
  };
}

/** An accepted shot is listed at once, under the id that its job will have after rendering. */
export function describeUpcomingJob(shot: AcceptedShotRow, renderError: string | null): JobView {
  return {
    id: shot.id,
    kind: "page",
    state: renderError === null ? "waiting" : "failed",
    sessionId: shot.sessionId,
    studentId: shot.verdict.filing.studentId,
    studentName: shot.studentName,
    className: shot.className,
    pageId: shot.id,
    pageNo: shot.verdict.filing.pageNo,
    attempts: 0,
    lastError: renderError,
    refusalCode: null,
    nextTryAt: null,
  };
}
