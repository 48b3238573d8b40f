import type { RemoteSession } from "@/contract/sessions";
import type { AccountContext } from "@/offline/accountContext";
import { ApiError } from "@/offline/api";
import { ignoreError, Mutex } from "@/offline/async";
import type { Unsubscribe } from "@/offline/ports";
import type { UploadQueue } from "@/offline/queue/uploadQueue";

import {
  deleteExpiredRows,
  reconcileJobs,
  type SessionUpdate,
  takeJobSnapshot,
} from "./reconciliation";

const POLL_INTERVAL_MS = 3_000;

interface Watch {
  watcherCount: number;
  cancelTimer?: () => void;
}

/** Fetches sessions one request at a time, so that an older response never replaces a newer one. */
export class SessionSync {
  private readonly mutex = new Mutex();
  private readonly watches = new Map<string, Watch>();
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
    if (isOnline && isForeground !== false) await this.runSync(() => this.fetchSession(sessionId));
    if (watch.watcherCount === 0) return;
    watch.cancelTimer = this.context.startTimer(
      () => void this.pollSession(sessionId, watch),
      POLL_INTERVAL_MS,
    );
  }

  private runSync(fetchUpdate: () => Promise<SessionUpdate>): Promise<void> {
    const { model, ports } = this.context;
    return this.mutex.runExclusive(async () => {
      const snapshot = takeJobSnapshot(model);
      let update: SessionUpdate;
      try {
        update = await fetchUpdate();
      } catch (error) {
        const isUnreachable = error instanceof ApiError && error.kind === "network";
        model.publishState({ syncError: isUnreachable ? "unreachable" : "server_error" });
        return;
      }
      model.publishState({ syncError: null, lastSyncedAt: ports.clock.getWallTime() });

      const jobsToResend = reconcileJobs(model, snapshot, update);
      if (jobsToResend.length > 0) {
        await this.queue.requeueJobs(jobsToResend);
      } else if (update.onlySessionId === null) {
        await deleteExpiredRows(this.context).catch(ignoreError);
      }
    });
  }

  private async fetchSessionList(): Promise<SessionUpdate> {
    const { context } = this;
    const knownRevisions = context.model.listAssignedSessions().map(({ revision }) => revision);
    const { sessions, sessionIds } = await context.sendRequest((request) =>
      context.ports.api.listSessions(request, knownRevisions),
    );
    await this.storeSessions(sessions, sessionIds);
    return { onlySessionId: null, changedSessionIds: sessions.map(({ id }) => id) };
  }

  private async fetchSession(sessionId: string): Promise<SessionUpdate> {
    const { context } = this;
    const assignedSessions = context.model.listAssignedSessions();
    const known = assignedSessions.find(({ id }) => id === sessionId);
    if (!known) return this.fetchSessionList();

    let session: RemoteSession | null;
    try {
      session = await context.sendRequest((request) =>
        context.ports.api.getSession(request, sessionId, known.revision),
      );
    } catch (error) {
      if (error instanceof ApiError && error.kind === "refused") return this.fetchSessionList();
      throw error;
    }
    if (!session) return { onlySessionId: sessionId, changedSessionIds: [] };

    const assignedIds = assignedSessions.map(({ id }) => id);
    await this.storeSessions([session], assignedIds);
    return { onlySessionId: sessionId, changedSessionIds: [sessionId] };
  }

  private storeSessions(changedSessions: RemoteSession[], assignedIds: string[]): Promise<void> {
    const { model, ports, repository, signal, writeLock } = this.context;
    return writeLock.runExclusive(async () => {
      if (signal.aborted) throw new ApiError("network", "The account is signed out");
      await repository.saveSessions(changedSessions, assignedIds, ports.clock.getWallTime());
      model.applySessions(changedSessions, assignedIds);
    });
  }
}
