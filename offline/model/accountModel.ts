import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { RemoteSession } from "@/contract/sessions";
import type { Clock } from "@/offline/ports";
import {
  type CaptureRow,
  isAcceptedShot,
  type JobRow,
  type RowChanges,
  type ShotRow,
} from "@/offline/storage/rows";
import type { AccountState } from "@/offline/views";

import { describeCapture, describeShot, type LocalPage } from "./localPage";
import { describePendingShot } from "./pendingShot";
import { describeJob, describeUpcomingJob, QueueModel } from "./queueModel";
import { SessionModel } from "./sessionModel";
import { reuseEqualItems } from "./structuralSharing";

type AccountStatus = Omit<AccountState, "sessions" | "pendingShots" | "queue">;

const EMPTY_STATE: AccountState = {
  sessions: null,
  lastSyncedAt: null,
  isRefreshing: false,
  syncError: null,
  isOnline: true,
  isStorageLow: false,
  pendingShots: [],
  queue: new QueueModel().buildView(0, null),
  uploadProgress: {},
  settings: { isHandsFree: false, wasHandsFreeOffered: false },
};

/** An in-memory copy of one account's committed rows, and the store that is derived from them. */
export class AccountModel {
  readonly store = createStore<AccountState>(() => EMPTY_STATE);
  /** These three change only through `applyChanges`. */
  readonly shots = new Map<string, ShotRow>();
  readonly captures = new Map<string, CaptureRow>();
  readonly jobs = new Map<string, JobRow>();
  /** Jobs that ended after the latest sync began, which its response may therefore lack. */
  readonly unsyncedJobIds = new Set<string>();
  /** The measured upload rate. */
  secondsPerPage: number | null = null;

  private readonly sessions = new Map<string, SessionModel>();
  private readonly localPages = new Map<string, LocalPage>();
  private readonly failedJobs = new Map<string, JobRow>();
  private readonly renderErrors = new Map<string, string>();
  private readonly queue = new QueueModel();
  private assignedSessionIds: string[] | null = null;
  private today = { start: 0, end: 0 };
  private isClosed = false;

  constructor(private readonly clock: Clock) {
    this.updateToday();
  }

  getSession(sessionId: string): SessionModel {
    let session = this.sessions.get(sessionId);
    if (!session) {
      session = new SessionModel();
      this.sessions.set(sessionId, session);
    }
    return session;
  }

  listAssignedSessions(): RemoteSession[] {
    return (this.assignedSessionIds ?? []).flatMap((id) => this.getSession(id).remote ?? []);
  }

  listFailedJobs(): JobRow[] {
    return [...this.failedJobs.values()];
  }

  findLocalPage(pageId: string): LocalPage | undefined {
    return this.localPages.get(pageId);
  }

  /** An unassigned session stays in memory, unlisted, so that a shot in progress can be saved. */
  applySessions(changedSessions: RemoteSession[], assignedSessionIds: string[] | null): void {
    for (const remote of changedSessions) this.getSession(remote.id).setRemote(remote);
    this.assignedSessionIds = assignedSessionIds;
  }

  applyChanges(changes: RowChanges): void {
    const { shots = [], captures = [], jobs = [] } = changes;
    const { deletedShotIds = [], deletedCaptureIds = [], deletedJobIds = [] } = changes;

    for (const id of deletedShotIds) {
      this.shots.delete(id);
      this.renderErrors.delete(id);
    }
    for (const id of deletedCaptureIds) this.captures.delete(id);
    for (const id of deletedJobIds) this.deleteJob(id);
    for (const shot of shots) this.shots.set(shot.id, shot);
    for (const capture of captures) this.captures.set(capture.id, capture);
    for (const job of jobs) this.putJob(job);

    // A capture changes only together with its job, which has the same id.
    const upsertedIds = [...jobs, ...shots].map((row) => row.id);
    for (const id of [...deletedShotIds, ...deletedJobIds, ...upsertedIds]) this.updateIndexes(id);
  }

  setRenderError(shotId: string, message: string): void {
    this.renderErrors.set(shotId, message);
    this.updateIndexes(shotId);
  }

  /** Publishes everything applied so far, and `status`, as one change of the store. */
  publishState(status: Partial<AccountStatus> = {}): void {
    if (this.isClosed) return;
    this.updateToday();

    const previous = this.store.getState();
    const sessions =
      this.assignedSessionIds?.flatMap((id) => this.getSession(id).getView() ?? []) ?? null;
    const pendingShots = [...this.shots.values()]
      .filter((shot) => !isAcceptedShot(shot))
      .map((shot) => describePendingShot(shot, this.getSession(shot.sessionId).getView()));
    const isOnline = status.isOnline ?? previous.isOnline;
    const queue = this.queue.buildView(pendingShots.length, isOnline ? this.secondsPerPage : null);

    const next = {
      ...previous,
      ...status,
      sessions: shallow(previous.sessions, sessions) ? previous.sessions : sessions,
      pendingShots: reuseEqualItems(previous.pendingShots, pendingShots),
      queue: shallow(previous.queue, queue) ? previous.queue : queue,
    };
    if (!shallow(previous, next)) this.store.setState(next);
  }

  /** Empties the store permanently, so that no screen can draw this account again. */
  closeStore(): void {
    this.isClosed = true;
    this.store.setState(EMPTY_STATE);
  }

  private putJob(job: JobRow): void {
    this.jobs.set(job.id, job);
    if (job.state === "done") this.unsyncedJobIds.add(job.id);
    if (job.state === "failed") this.failedJobs.set(job.id, job);
    else this.failedJobs.delete(job.id);
    if (job.kind !== "page") this.getSession(job.sessionId).putMarkJob(job);
  }

  private deleteJob(id: string): void {
    const job = this.jobs.get(id);
    this.jobs.delete(id);
    this.failedJobs.delete(id);
    this.unsyncedJobIds.delete(id);
    if (job && job.kind !== "page") this.getSession(job.sessionId).deleteMarkJob(job);
  }

  private updateIndexes(id: string): void {
    const shot = this.shots.get(id);
    if (shot && isAcceptedShot(shot)) {
      const renderError = this.renderErrors.get(id) ?? null;
      this.setLocalPage(id, describeShot(shot, renderError));
      this.queue.setJob(id, describeUpcomingJob(shot, renderError));
      return;
    }
    const capture = this.captures.get(id);
    const job = this.jobs.get(id);
    this.setLocalPage(id, capture && job ? describeCapture(capture, job) : null);
    this.queue.setJob(id, job && this.isListedJob(job) ? describeJob(job) : null);
  }

  private setLocalPage(id: string, localPage: LocalPage | null): void {
    const previous = this.localPages.get(id);
    if (localPage) {
      this.localPages.set(id, localPage);
      this.getSession(localPage.page.sessionId).putPage(localPage);
    } else if (previous) {
      this.localPages.delete(id);
      this.getSession(previous.page.sessionId).deletePage(previous);
    }
  }

  private isListedJob({ doneAt }: JobRow): boolean {
    return doneAt === null || (doneAt >= this.today.start && doneAt < this.today.end);
  }

  private updateToday(): void {
    const now = this.clock.getWallTime();
    if (now >= this.today.start && now < this.today.end) return;
    this.today = {
      start: new Date(now).setHours(0, 0, 0, 0),
      end: new Date(now).setHours(24, 0, 0, 0),
    };
    for (const job of this.jobs.values()) {
      if (job.state !== "done") continue;
      this.queue.setJob(job.id, this.isListedJob(job) ? describeJob(job) : null);
    }
  }
}
