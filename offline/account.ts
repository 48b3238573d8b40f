import type { Credentials } from "@/contract/auth";

import { AccountContext, type DeviceContext } from "./accountContext";
import { ignoreError } from "./async";
import type { DeviceStatus } from "./deviceStatus";
import { createCorrectionService } from "./pages/correctionService";
import { discardInactiveDamagedPages } from "./pages/damagedPages";
import { ImageLoader } from "./pages/imageLoader";
import { PageCopier } from "./pages/pageCopier";
import { PageRenderer } from "./pages/pageRenderer";
import { createShotService } from "./pages/shotService";
import { UploadQueue } from "./queue/uploadQueue";
import { SessionSync } from "./sync/sessionSync";
import type { Account } from "./types";
import type { AccountSettings } from "./views";

/** How often free space and the session list are checked in the foreground. */
const CHECK_INTERVAL_MS = 30_000;

/** An account and the controls that only the client uses. */
export interface AccountHandle {
  account: Account;
  drainQueue(): Promise<void>;
  /** Aborts the account's requests and timers, and empties its store. */
  closeAccount(): void;
}

/** Loads the account's rows and resumes its work. Opening writes nothing, so a full disk is fine. */
export async function openAccount(
  device: DeviceContext,
  { token, user, school }: Credentials,
  onUnauthenticated: () => void,
): Promise<AccountHandle> {
  const abortController = new AbortController();
  const context = new AccountContext(device, user.id, token, abortController.signal, () => {
    abortController.abort();
    onUnauthenticated();
  });
  await loadModel(context);

  const { model, ports, repository } = context;
  const renderer = new PageRenderer(context);
  const images = new ImageLoader(context, renderer);
  const queue = new UploadQueue(context, () => void sync.syncSessionList());
  const sync: SessionSync = new SessionSync(context, queue);

  function runChecks(): void {
    void device.backups.runMaintenance();
    context.checkFreeBytes().catch(ignoreError);
    discardInactiveDamagedPages(context).catch(ignoreError);
    if (device.status.getState().isOnline) void sync.syncSessionList();
  }

  function scheduleChecks(): void {
    context.startTimer(() => {
      if (device.status.getState().isForeground !== false) runChecks();
      scheduleChecks();
    }, CHECK_INTERVAL_MS);
  }

  function handleStatusChange(status: DeviceStatus, previous: DeviceStatus): void {
    model.publishState({ isOnline: status.isOnline !== false });
    if (previous.isOnline && !status.isOnline) queue.handleDisconnection();
    if (previous.isOnline === false && status.isOnline) void queue.handleReconnection();

    const hasResumed =
      (status.isOnline && !previous.isOnline) || (status.isForeground && !previous.isForeground);
    if (hasResumed) {
      void queue.requeueOverdueJobs();
      void renderer.renderAllShots();
      runChecks();
    }
  }

  const unsubscribe = device.status.subscribe(handleStatusChange);
  model.publishState({ isOnline: device.status.getState().isOnline !== false });
  queue.startQueue();
  void renderer.renderAllShots();
  runChecks();
  scheduleChecks();

  return {
    account: {
      user,
      school,
      store: model.store,
      shots: createShotService(context, renderer),
      corrections: createCorrectionService(context, new PageCopier(context, renderer, images)),
      images: {
        loadImageUri: (page, size) => images.loadImageUri(page, size),
        loadSourcePhoto: (page) => images.loadSourcePhoto(page),
        measureStorage: async () => ({
          usedBytes: await repository.measureUsedBytes(),
          freeBytes: await ports.files.getFreeBytes(),
        }),
      },
      refreshSessions: () => sync.refreshSessions(),
      watchSession: (sessionId) => sync.watchSession(sessionId),
      async retryJobs(jobIds) {
        for (const id of jobIds) renderer.scheduleRender(id);
        await queue.retryJobs(jobIds);
      },
      updateSettings: (settings) => updateSettings(context, settings),
    },

    async drainQueue() {
      await renderer.renderAllShots();
      await queue.drainJobs();
      const hasRefusedJob = model.listFailedJobs().some((job) => job.refusalCode !== null);
      if (hasRefusedJob && device.status.getState().isOnline) {
        await sync.syncSessionList();
        await queue.drainJobs();
      }
    },

    closeAccount() {
      abortController.abort();
      unsubscribe();
      model.closeStore();
    },
  };
}

async function loadModel({ model, repository, writeLock }: AccountContext): Promise<void> {
  const stored = await writeLock.runExclusive(() => repository.loadAccount());
  model.applySessions(stored.sessions, stored.sessionIds);
  model.applyChanges(stored.rows);
  model.publishState({
    lastSyncedAt: stored.lastSyncedAt,
    settings: { ...model.store.getState().settings, ...stored.settings },
  });
}

function updateSettings(context: AccountContext, changes: Partial<AccountSettings>): Promise<void> {
  const { model, repository, writeLock } = context;
  return writeLock.runExclusive(async () => {
    const settings = { ...model.store.getState().settings, ...changes };
    try {
      await repository.saveSettings(settings);
    } catch (cause) {
      throw await context.createStorageError(cause);
    }
    model.publishState({ settings });
  });
}
