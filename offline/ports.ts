import type { SignInQuery } from "@/contract/auth";
import type { PageReader } from "@/vision/types";

import type { SheafApi } from "./api";

export type Unsubscribe = () => void;
export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. The store serialises calls and issues its own PRAGMA, BEGIN and COMMIT. */
export interface SqlDriver {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<{ changedRowCount: number }>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** Paths are relative to the store's root, because iOS moves that directory on an app update. */
export interface FileStore {
  /** Creates missing parent directories. A failed write may leave a partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Succeeds if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the full relative path of every file in the store. */
  listFiles(): Promise<string[]>;
  /** Returns a URI for display or upload. It is valid for this launch only. */
  getUri(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}

/** `getSecret` resolves to null for a missing key, and rejects if the keychain is unreadable. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the epoch. The user can set this to any value at any time. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin in this launch. Never decreases. */
  getMonotonicTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface CryptoProvider {
  /** Returns lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Returns a cryptographically random version 4 UUID. */
  createUuid(): string;
}

export interface SignInBrowser {
  readonly redirectUri: string;
  /** Resolves to the redirect URL, or to null if the browser was dismissed. */
  openSignInPage(query: SignInQuery): Promise<string | null>;
  /** Reports redirect URLs that arrive as deep links, including one that launched the app. */
  subscribeToRedirects(listener: (url: string) => void): Unsubscribe;
}

export interface OfflinePorts {
  openDatabase(): Promise<SqlDriver>;
  /** Durable storage. Holds everything that is not yet uploaded. */
  files: FileStore;
  /** Storage that the system may empty. Holds only images downloaded from the server. */
  cacheFiles: FileStore;
  secrets: SecretStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  clock: Clock;
  crypto: CryptoProvider;
  api: SheafApi;
  signInBrowser: SignInBrowser;
  pageReader: PageReader;
  /** Clears decoded images and temporary camera stills. Awaited at launch and at sign-out. */
  clearImageCaches(): Promise<void>;
}
