import type { RemoteSession } from "@/contract/sessions";
import type { AccountContext } from "@/offline/accountContext";
import { ApiError } from "@/offline/api";
import { Mutex } from "@/offline/async";
import type { Unsubscribe } from "@/offline/ports";
import type { UploadQueue } from "@/offline/queue/uploadQueue";
import { isRefusalResolved } from "@/rules/retry";

const POLL_INTERVAL_MS = 3_000;

interface Watch {
  watcherCount: number;
  cancelTimer?: () => void;
}

/** Fetches sessions one request at a time, so that an older response never replaces a newer one. */
export class SessionSync {
  private readonly mutex = new Mutex();
  private readonly watches = new Map<string, Watch>();
  private readonly etags = new Map<string, string | null>();
  private queuedListSync: Promise<void> | null = null;

  constructor(
    private readonly context: AccountContext,
    private readonly queue: UploadQueue,
  ) {}

  /** A refresh that the teacher asked for. Only this one sets `isRefreshing`. */
  async refreshSessions(): Promise<void> {
    this.context.model.publishState({ isRefreshing: true });
    await this.syncSessionList();
    this.context.model.publishState({ isRefreshing: false });
  }

  /** Calls share one request until it starts. Never rejects. */
  syncSessionList(): Promise<void> {
    this.queuedListSync ??= this.runSync(() => {
      this.queuedListSync = null;
      return this.fetchSessionList();
    });
    return this.queuedListSync;
  }

  watchSession(sessionId: string): Unsubscribe {
    const watch = this.watches.get(sessionId) ?? { watcherCount: 0 };
    this.watches.set(sessionId, watch);
    if (++watch.watcherCount === 1) void this.pollSession(sessionId, watch);

    return () => {
      if (--watch.watcherCount !== 0) return;
      watch.cancelTimer?.();
      this.watches.delete(sessionId);
    };
  }

  private async pollSession(sessionId: string, watch: Watch): Promise<void> {
    const { isOnline, isForeground } = this.context.device.status.getState();
    if (isOnline && isForeground) await this.runSync(() => this.fetchSession(sessionId));
    if (watch.watcherCount === 0) return;
    watch.cancelTimer = this.context.startTimer(
      () => void this.pollSession(sessionId, watch),
      POLL_INTERVAL_MS,
    );
  }

  /** `fetchSessions` resolves to the ids of the sessions that are now up to date. */
  private runSync(fetchSessions: () => Promise<string[]>): Promise<void> {
    const { model, ports } = this.context;
    return this.mutex.runExclusive(async () => {
      // Only a response to a request that began after a refusal can show that its cause is gone.
      const failedJobs = new Set(model.listFailedJobs());
      let sessionIds: string[];
      try {
        sessionIds = await fetchSessions();
      } catch (error) {
        const isUnreachable = error instanceof ApiError && error.kind === "network";
        model.publishState({ syncError: isUnreachable ? "unreachable" : "server_error" });
        return;
      }
      model.publishState({ syncError: null, lastSyncedAt: ports.clock.getWallTime() });

      if (failedJobs.size === 0) return;
      await this.queue.requeueFailedJobs((job) => {
        const { remote } = model.getSession(job.sessionId);
        const isCurrent = failedJobs.has(job) && sessionIds.includes(job.sessionId);
        return isCurrent && remote !== null && isRefusalResolved(job, remote);
      });
    });
  }

  private async fetchSessionList(): Promise<string[]> {
    const { context } = this;
    const response = await context.sendRequest((request) =>
      context.ports.api.listSessions(request, this.etags.get("") ?? null),
    );
    if (response) {
      const { sessions } = response.body;
      await this.storeSessions(
        sessions,
        sessions.map(({ id }) => id),
      );
      this.etags.set("", response.etag);
    }
    return this.listAssignedIds();
  }

  private async fetchSession(sessionId: string): Promise<string[]> {
    const { context } = this;
    if (!this.listAssignedIds().includes(sessionId)) return this.fetchSessionList();
    try {
      const response = await context.sendRequest((request) =>
        context.ports.api.getSession(request, sessionId, this.etags.get(sessionId) ?? null),
      );
      if (response) {
        await this.storeSessions([response.body], this.listAssignedIds());
        this.etags.set(sessionId, response.etag);
      }
      return [sessionId];
    } catch (error) {
      if (error instanceof ApiError && error.kind === "refused") return this.fetchSessionList();
      throw error;
    }
  }

  private listAssignedIds(): string[] {
    return this.context.model.listAssignedSessions().map(({ id }) => id);
  }

  private storeSessions(changedSessions: RemoteSession[], sessionIds: string[]): Promise<void> {
    const { model, ports, repository, writeLock } = this.context;
    return writeLock.runExclusive(async () => {
      await repository.saveSessions(changedSessions, sessionIds, ports.clock.getWallTime());
      model.applySessions(changedSessions, sessionIds);
    });
  }
}
