import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { SheafApi } from "@/offline/api";
import { createSheafClient } from "@/offline/client";
import type {
  FileStore,
  OfflinePorts,
  SignInBrowser,
  SqlDriver,
  Unsubscribe,
} from "@/offline/ports";
import type { SheafClient } from "@/offline/types";

import { labelledPageReader } from "./labelledImages";
import { ManualClock } from "./manualClock";
import { AMPLE_FREE_BYTES, createMemoryFileStore, createMemorySecretStore } from "./memoryStores";
import { nodeCrypto } from "./nodeCrypto";
import { openSqliteDriver } from "./sqliteDriver";

/** One call of the app to its database, files, keychain or page reader. */
export interface IoOperation {
  /** Such as `files.writeFile`. */
  name: string;
  /** The SQL, the path or the key. */
  target: string;
  run(): Promise<unknown>;
}

export interface LaunchOptions {
  api: SheafApi;
  signInBrowser: SignInBrowser;
  createUuid?(): string;
  /** Replaces any of the ports before the app receives them. */
  wrapPorts?(ports: OfflinePorts): OfflinePorts;
}

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|COMMIT)/;
/** How long the system keeps a written file only in memory. */
const FLUSH_DELAY_MS = 60_000;

/** The hardware of a phone, which outlives the app's launches. Its database is a real SQLite file. */
export class SimulatedPhone {
  readonly clock = new ManualClock();
  readonly disk = { freeBytes: AMPLE_FREE_BYTES };
  readonly files = createMemoryFileStore(this.disk);
  readonly cacheFiles = createMemoryFileStore(this.disk);
  readonly secrets = createMemorySecretStore();
  readonly databasePath = path.join(mkdtempSync(path.join(tmpdir(), "sheaf-phone-")), "sheaf.db");
  /** Decides when, and whether, each operation runs. */
  interceptIo = (operation: IoOperation): Promise<unknown> => operation.run();

  private isOnline = true;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();
  private readonly lifecycleListeners = new Set<(isForeground: boolean) => void>();
  private readonly writeTimes = new Map<string, number>();
  private launch: { closeDatabase?(): void } | null = null;

  /** Kills a running app, and returns a new client that is not yet started. */
  launchApp(options: LaunchOptions): SheafClient {
    this.killApp();
    const launch: NonNullable<typeof this.launch> = {};
    this.launch = launch;
    const isAlive = () => this.launch === launch;

    const { clock } = this;
    const ports: OfflinePorts = {
      openDatabase: async () => {
        if (!isAlive()) return waitForever();
        const { driver, close } = openSqliteDriver(this.databasePath);
        launch.closeDatabase = close;
        return this.interceptPort("database", this.attachDriverToDisk(driver), isAlive);
      },
      files: this.interceptPort("files", this.recordWriteTimes(this.files), isAlive),
      cacheFiles: this.interceptPort("cacheFiles", this.cacheFiles, isAlive),
      secrets: this.interceptPort("secrets", this.secrets, isAlive),
      pageReader: this.interceptPort("pageReader", labelledPageReader, isAlive),
      network: {
        subscribe: (listener) => {
          listener(this.isOnline);
          return addListener(this.networkListeners, listener);
        },
      },
      lifecycle: { subscribe: (listener) => addListener(this.lifecycleListeners, listener) },
      clock: {
        getWallTime: () => clock.getWallTime(),
        getMonotonicTime: () => clock.getMonotonicTime(),
        startTimer: (callback, delayMs) =>
          isAlive() ? clock.startTimer(callback, delayMs) : () => {},
      },
      crypto: { ...nodeCrypto, createUuid: options.createUuid ?? nodeCrypto.createUuid },
      api: options.api,
      signInBrowser: options.signInBrowser,
      clearImageCaches: async () => {},
    };
    return createSheafClient(options.wrapPorts?.(ports) ?? ports);
  }

  /** No operation of the running app starts or returns after this, and none of its timers fires. */
  killApp(): void {
    this.launch?.closeDatabase?.();
    this.launch = null;
    this.clock.cancelAllTimers();
    this.networkListeners.clear();
    this.lifecycleListeners.clear();
  }

  /** Kills the app, and truncates the files that the system has not flushed yet. */
  cutPower(): void {
    this.killApp();
    for (const [filePath, writeTime] of this.writeTimes) {
      const bytes = this.files.contents.get(filePath);
      if (bytes && this.clock.getMonotonicTime() - writeTime < FLUSH_DELAY_MS) {
        this.files.contents.set(filePath, bytes.subarray(0, Math.floor(bytes.length / 2)));
      }
    }
    this.writeTimes.clear();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.networkListeners) listener(isOnline);
  }

  setForeground(isForeground: boolean): void {
    for (const listener of this.lifecycleListeners) listener(isForeground);
  }

  /** For `createHttpApi`. */
  async createFilePart(filePath: string): Promise<Blob> {
    return new Blob([new Uint8Array(await this.files.readFile(filePath))], { type: "image/jpeg" });
  }

  dispose(): void {
    this.killApp();
    rmSync(path.dirname(this.databasePath), { recursive: true, force: true });
  }

  /** Routes every method of `port`, all of which must be asynchronous, through `interceptIo`. */
  private interceptPort<Port extends object>(portName: string, port: Port, isAlive: () => boolean) {
    const methods = Object.entries(port).filter(([, value]) => typeof value === "function");
    const interceptedMethods = methods.map(([methodName, method]) => [
      methodName,
      (...args: unknown[]) => {
        if (!isAlive()) return waitForever();
        const result = this.interceptIo({
          name: `${portName}.${methodName}`,
          target: typeof args[0] === "string" ? args[0] : "",
          run: async () => (isAlive() ? method(...args) : undefined),
        });
        return result.finally(() => (isAlive() ? undefined : waitForever()));
      },
    ]);
    return Object.fromEntries(interceptedMethods) as Port;
  }

  private recordWriteTimes(files: FileStore): FileStore {
    return {
      ...files,
      writeFile: (filePath, bytes) => {
        this.writeTimes.set(filePath, this.clock.getMonotonicTime());
        return files.writeFile(filePath, bytes);
      },
    };
  }

  /** Fails writes on a full disk. */
  private attachDriverToDisk(driver: SqlDriver): SqlDriver {
    const requireSpace = (sql: string) => {
      if (this.disk.freeBytes === 0 && WRITE_STATEMENT_PATTERN.test(sql)) {
        throw new Error("SQLITE_FULL: database or disk is full");
      }
      return sql;
    };
    return {
      executeScript: async (sql) => driver.executeScript(replaceSlowPragmas(requireSpace(sql))),
      runStatement: async (sql, parameters) => driver.runStatement(requireSpace(sql), parameters),
      selectRows: driver.selectRows,
    };
  }
}

/** An fsync makes no difference to a kill, and large pages only slow down tiny images. */
function replaceSlowPragmas(sql: string): string {
  return sql
    .replace("synchronous = FULL", "synchronous = OFF")
    .replace("page_size = 65536", "page_size = 4096");
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
