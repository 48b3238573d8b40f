import type { AccountContext } from "@/offline/accountContext";
import { ApiError } from "@/offline/api";
import type { JobRow } from "@/offline/storage/rows";
import { getRemainingDelayMs } from "@/rules/retry";

import { markJobDone, markJobFailed, markJobWaiting } from "./jobStates";
import { sendJob } from "./sendJob";

const MAX_CONCURRENT_JOBS = 2;
const STORAGE_RETRY_DELAY_MS = 5_000;
/** Weight of the latest upload in the moving average behind the time estimate. */
const RATE_SMOOTHING = 0.2;

/** Delivers one account's jobs. The foreground and the background task share it. */
export class UploadQueue {
  private readonly runningJobIds = new Set<string>();
  /** A task ends once its job's outcome is committed and the next job has started. */
  private readonly jobTasks = new Set<Promise<void>>();
  /** State transitions that are not committed yet. They survive a full disk by staying here. */
  private readonly pendingUpdates = new Map<string, JobRow>();
  private readonly retryTimers = new Map<string, () => void>();
  private cancelStorageRetry: (() => void) | null = null;
  private disconnectionCount = 0;

  constructor(
    private readonly context: AccountContext,
    private readonly onRefusal: () => void,
  ) {}

  /** Recovers the jobs that a kill or a sign-out interrupted, and sends jobs as they are added. */
  startQueue(): void {
    const { model } = this.context;
    for (const job of model.jobs.values()) {
      if (job.state === "uploading") this.pendingUpdates.set(job.id, markJobWaiting(job));
      else this.scheduleRetry(job);
    }
    model.store.subscribe((state, previous) => {
      if (state.queue.jobs !== previous.queue.jobs && this.canStartJob()) void this.dispatchJobs();
    });
    void this.dispatchJobs();
  }

  handleDisconnection(): void {
    this.disconnectionCount++;
  }

  /** Clears the backoff waits. Refused jobs and those that have used all attempts stay failed. */
  handleReconnection(): Promise<void> {
    return this.requeueFailedJobs((job) => job.nextTryAt !== null);
  }

  /** Timers do not run while the app is suspended, so the wall clock is consulted on return. */
  requeueOverdueJobs(): Promise<void> {
    const now = this.context.ports.clock.getWallTime();
    return this.requeueFailedJobs(
      ({ attempts, nextTryAt }) =>
        nextTryAt !== null && getRemainingDelayMs(attempts, nextTryAt, now) === 0,
    );
  }

  /** Returns `jobs`, none of which may be running, to the waiting state. */
  requeueJobs(jobs: JobRow[]): Promise<void> {
    for (const job of jobs) {
      if (!this.pendingUpdates.has(job.id)) this.pendingUpdates.set(job.id, markJobWaiting(job));
    }
    return this.dispatchJobs();
  }

  /** A manual retry, which starts a new series of attempts. */
  retryJobs(jobIds: string[]): Promise<void> {
    const jobs = jobIds.flatMap((id) => this.context.model.jobs.get(id) ?? []);
    return this.requeueJobs(
      jobs.filter((job) => job.state === "failed").map((job) => ({ ...job, attempts: 0 })),
    );
  }

  /** Resolves when no job is running or due. */
  async drainJobs(): Promise<void> {
    await this.requeueOverdueJobs();
    while (this.jobTasks.size > 0) await Promise.all(this.jobTasks);
  }

  private requeueFailedJobs(isSelected: (job: JobRow) => boolean): Promise<void> {
    return this.requeueJobs(this.context.model.listFailedJobs().filter(isSelected));
  }

  private canStartJob(): boolean {
    const { device, signal } = this.context;
    return (
      !signal.aborted &&
      device.status.getState().isOnline === true &&
      this.runningJobIds.size < MAX_CONCURRENT_JOBS
    );
  }

  /** Commits pending transitions, then claims jobs for the free slots. Never rejects. */
  private async dispatchJobs(): Promise<void> {
    const { context } = this;
    try {
      await context.writeLock.runExclusive(async () => {
        if (context.signal.aborted) return;
        await this.commitPendingUpdates();
        while (this.canStartJob()) {
          const job = await context.repository.claimNextJob();
          if (!job) return;
          const task: Promise<void> = this.runJob(job).finally(() => this.jobTasks.delete(task));
          this.jobTasks.add(task);
        }
      });
    } catch {
      this.cancelStorageRetry?.();
      this.cancelStorageRetry = context.startTimer(
        () => void this.dispatchJobs(),
        STORAGE_RETRY_DELAY_MS,
      );
    }
  }

  private async commitPendingUpdates(): Promise<void> {
    for (const id of this.pendingUpdates.keys()) {
      // The job was deleted after the update was requested.
      if (!this.context.model.jobs.has(id)) this.pendingUpdates.delete(id);
    }
    const jobs = [...this.pendingUpdates.values()];
    if (jobs.length === 0) return;
    await this.context.commitChanges({ jobs });
    for (const job of jobs) {
      this.pendingUpdates.delete(job.id);
      this.scheduleRetry(job);
    }
    if (jobs.some((job) => job.refusalCode !== null)) this.onRefusal();
  }

  private async runJob(job: JobRow): Promise<void> {
    this.runningJobIds.add(job.id);
    this.context.model.applyChanges({ jobs: [job] });
    this.publishProgress(job.id, 0);

    const sessionUpdatedAt = this.context.model.getSession(job.sessionId).remote?.updatedAt ?? null;
    const outcome = await this.attemptJob({ ...job, sessionUpdatedAt });
    this.pendingUpdates.set(job.id, outcome);
    this.runningJobIds.delete(job.id);
    this.publishProgress(job.id, null);
    await this.dispatchJobs();
  }

  private async attemptJob(job: JobRow): Promise<JobRow> {
    const { clock } = this.context.ports;
    const startTime = clock.getMonotonicTime();
    const disconnectionCountAtStart = this.disconnectionCount;
    try {
      const remoteKey = await sendJob(this.context, job, (fraction) => {
        if (this.runningJobIds.has(job.id)) this.publishProgress(job.id, fraction);
      });
      if (job.kind === "page") this.recordUploadDuration(clock.getMonotonicTime() - startTime);
      return markJobDone(job, remoteKey, clock.getWallTime());
    } catch (error) {
      const kind = error instanceof ApiError ? error.kind : null;
      const wasOffline =
        this.disconnectionCount !== disconnectionCountAtStart ||
        !this.context.device.status.getState().isOnline;
      const isInterruption = kind === "unauthenticated" || (kind === "network" && wasOffline);
      return isInterruption ? markJobWaiting(job) : markJobFailed(job, error, clock.getWallTime());
    }
  }

  /** Replaces the job's timer. Timers are monotonic, so a clock change does not affect them. */
  private scheduleRetry(job: JobRow): void {
    this.retryTimers.get(job.id)?.();
    this.retryTimers.delete(job.id);
    if (job.nextTryAt === null) return;

    const now = this.context.ports.clock.getWallTime();
    const cancelTimer = this.context.startTimer(
      () => void this.requeueJobs([job]),
      getRemainingDelayMs(job.attempts, job.nextTryAt, now),
    );
    this.retryTimers.set(job.id, cancelTimer);
  }

  private recordUploadDuration(durationMs: number): void {
    const { model } = this.context;
    const sample = durationMs / 1000 / this.runningJobIds.size;
    const average = model.secondsPerPage ?? sample;
    model.secondsPerPage = average + RATE_SMOOTHING * (sample - average);
  }

  /** A null `fraction` removes the job's entry. */
  private publishProgress(jobId: string, fraction: number | null): void {
    const { model } = this.context;
    const uploadProgress = { ...model.store.getState().uploadProgress };
    if (fraction === null) delete uploadProgress[jobId];
    else uploadProgress[jobId] = fraction;
    model.publishState({ uploadProgress });
  }
}
