import { LOW_STORAGE_BYTES, RESERVED_STORAGE_BYTES } from "@/rules/retention";

import { ApiError, type RequestContext } from "./api";
import { ignoreError, type Mutex, type Priority } from "./async";
import type { DeviceStatusStore } from "./deviceStatus";
import { AccountModel } from "./model/accountModel";
import type { OfflinePorts } from "./ports";
import { AccountRepository } from "./storage/accountRepository";
import type { Database } from "./storage/database";
import type { FileBackups } from "./storage/fileBackups";
import type { RowChanges } from "./storage/rows";
import type { StorageCleaner } from "./storage/storageCleaner";
import { OperationError } from "./types";

/** What the accounts of one phone share. */
export interface DeviceContext {
  ports: OfflinePorts;
  database: Database;
  /** Held from reading the state that a change depends on until that change is committed. */
  writeLock: Mutex;
  /** Spans accounts, because a render can outlive a sign-out and its owner can sign in again. */
  renderLock: Mutex;
  cleaner: StorageCleaner;
  backups: FileBackups;
  status: DeviceStatusStore;
}

export interface NewFile {
  path: string;
  bytes: Uint8Array;
}

export interface Changes extends RowChanges {
  newFiles?: NewFile[];
  deletedPaths?: string[];
}

/** What the services of one signed-in account share. */
export class AccountContext {
  readonly ports: OfflinePorts;
  readonly writeLock: Mutex;
  readonly repository: AccountRepository;
  readonly model: AccountModel;
  private readonly timerCancellers = new Set<() => void>();

  constructor(
    readonly device: DeviceContext,
    private readonly ownerUserId: string,
    private readonly token: string,
    /** Aborted at sign-out. */
    readonly signal: AbortSignal,
    private readonly onUnauthenticated: () => void,
  ) {
    this.ports = device.ports;
    this.writeLock = device.writeLock;
    this.repository = new AccountRepository(device.database, ownerUserId);
    this.model = new AccountModel(device.ports.clock);
    signal.addEventListener("abort", () => {
      for (const cancelTimer of this.timerCancellers) cancelTimer();
    });
  }

  /** Starts a timer that sign-out cancels. */
  startTimer(callback: () => void, delayMs: number): () => void {
    if (this.signal.aborted) return () => {};
    const cancelTimer = this.ports.clock.startTimer(() => {
      this.timerCancellers.delete(cancelTimer);
      callback();
    }, delayMs);
    this.timerCancellers.add(cancelTimer);
    return () => {
      this.timerCancellers.delete(cancelTimer);
      cancelTimer();
    };
  }

  /** Resolves after `delayMs`, or at sign-out if that comes first. */
  waitForDelay(delayMs: number): Promise<void> {
    if (this.signal.aborted) return Promise.resolve();
    return new Promise((resolve) => {
      const finishWait = () => {
        this.signal.removeEventListener("abort", finishWait);
        resolve();
      };
      this.signal.addEventListener("abort", finishWait);
      this.startTimer(finishWait, delayMs);
    });
  }

  /** Sends a request as this account. A 401 ends the account's sign-in. */
  async sendRequest<Result>(send: (request: RequestContext) => Promise<Result>): Promise<Result> {
    if (this.signal.aborted) throw new ApiError("network", "The account is signed out");
    try {
      return await send({ token: this.token, signal: this.signal });
    } catch (error) {
      if (error instanceof ApiError && error.kind === "unauthenticated") this.onUnauthenticated();
      throw error;
    }
  }

  /**
   * Writes the files, then commits the rows in one transaction, and only then shows the result.
   * Rejects with an `OperationError`, having changed nothing. Needs the write lock.
   */
  async commitChanges({ newFiles = [], deletedPaths = [], ...rows }: Changes): Promise<void> {
    await this.deleteFilesOnFailure(newFiles, async () => {
      await this.writeFiles(newFiles);
      await this.repository.saveChanges(rows);
    });
    this.model.applyChanges(rows);
    this.model.publishState();
    await this.deleteFiles(deletedPaths);
  }

  /**
   * Writes `newFiles` before taking the write lock, so that a large file delays nobody. `commit`
   * then runs under the lock. The files are deleted if it fails or resolves to null.
   */
  writeFilesAndCommit<Result>(
    newFiles: NewFile[],
    priority: Priority,
    commit: () => Promise<Result>,
  ): Promise<Result> {
    const paths = newFiles.map((file) => file.path);
    return this.device.cleaner.protectPaths(paths, async () => {
      await this.deleteFilesOnFailure(newFiles, () => this.writeFiles(newFiles));
      try {
        const result = await this.writeLock.runExclusive(commit, priority);
        if (result === null) await this.deleteFiles(paths);
        return result;
      } catch (error) {
        // Any other error may come from a store subscriber, after the rows were committed.
        if (error instanceof OperationError) await this.deleteFiles(paths);
        throw error;
      }
    });
  }

  /** Call before reading a file of unsent work. Rejects with an `OperationError`. */
  async restoreFileIfDamaged(path: string): Promise<void> {
    try {
      await this.device.backups.restoreFileIfDamaged(path);
    } catch (cause) {
      throw await this.createStorageError(cause);
    }
  }

  /** Updates `isStorageLow`, after giving up original photos if that helps. */
  async checkFreeBytes(): Promise<number> {
    let freeBytes = await this.ports.files.getFreeBytes();
    if (freeBytes < LOW_STORAGE_BYTES) {
      await this.evictPhotos();
      freeBytes = await this.ports.files.getFreeBytes();
    }
    this.model.publishState({ isStorageLow: freeBytes < LOW_STORAGE_BYTES });
    return freeBytes;
  }

  /** Never rejects. */
  evictPhotos(): Promise<void> {
    return this.writeLock.runExclusive(() => this.device.cleaner.evictPhotos()).catch(ignoreError);
  }

  async createStorageError(cause: unknown): Promise<OperationError> {
    const freeBytes = await this.ports.files.getFreeBytes().catch(() => Infinity);
    const reason = freeBytes < RESERVED_STORAGE_BYTES ? "storage_full" : "storage_failed";
    return new OperationError(reason, `A write failed with ${freeBytes} bytes free`, { cause });
  }

  private async writeFiles(files: NewFile[]): Promise<void> {
    for (const { path, bytes } of files) {
      await this.device.backups.writeFileWithBackup(this.ownerUserId, path, bytes);
    }
  }

  private async deleteFilesOnFailure(files: NewFile[], task: () => Promise<void>): Promise<void> {
    try {
      await task();
    } catch (cause) {
      const error = await this.createStorageError(cause);
      await this.deleteFiles(files.map((file) => file.path));
      throw error;
    }
  }

  /** A file that cannot be deleted now is left to the orphan sweep. */
  private async deleteFiles(paths: string[]): Promise<void> {
    for (const path of paths) await this.ports.files.deleteFile(path).catch(ignoreError);
  }
}
