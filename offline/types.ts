import type { StoreApi } from "zustand/vanilla";

import type { School, User } from "@/contract/auth";
import type { ImageSize } from "@/contract/pages";
import type { ShotAnswer, ShotFacts, Verdict } from "@/rules/verdictTypes";
import type { PageGeometry, Photo, Quad } from "@/vision/types";

import type { StudentKey } from "./api";
import type { Unsubscribe } from "./ports";
import type { AccountSettings, AccountState, EarlierVersion, SourcePhoto } from "./views";

/** Identifies a page. `PageView`, `EarlierVersion` and `PendingShot` all satisfy it. */
export interface PageKey {
  id: string;
  sessionId: string;
}

/** Some or all of one student's pages. */
export interface StudentPages {
  studentId: string;
  pages: PageKey[];
}

export interface NewShot {
  sessionId: string;
  /** `saveShot` takes ownership and disposes it, also on failure. */
  photo: Photo;
  corners: Quad | null;
  geometry: PageGeometry;
  facts: Omit<ShotFacts, "photoSha256">;
}

export interface ShotResult {
  /** Also the page id, if the verdict is `accepted`. */
  shotId: string;
  verdict: Verdict;
}

export interface ShotService {
  /**
   * Resolves once the photo is durable and the store shows the outcome. An accepted shot is
   * rendered and queued in the background. Any other appears in `pendingShots`.
   */
  saveShot(shot: NewShot): Promise<ShotResult>;
  /** Records `answer` and runs the remaining checks. */
  answerShot(shotId: string, answer: ShotAnswer): Promise<ShotResult>;
  /** Deletes a pending shot: "Retake" and "Discard new". */
  discardShot(shotId: string): Promise<void>;
}

/** Methods that return a string create a superseding capture and resolve to its id. */
export interface CorrectionService {
  /** Reverts an accepted shot: discards it or sets it aside, and restores what it superseded. */
  undoShot(page: PageKey): Promise<void>;
  renumberPage(page: PageKey, pageNo: number): Promise<string>;
  rotatePage(page: PageKey, quarterTurns: 1 | 2 | 3): Promise<string>;
  /** `corners` are in the pixels of the image that `loadSourcePhoto` returns. */
  cropPage(page: PageKey, corners: Quad): Promise<string>;
  /** Moves all of `pages` or none. Resolves to the new ids, in the same order. */
  movePages(pages: PageKey[], targetStudentId: string): Promise<string[]>;
  /** Gives `first.pages` to `second.studentId` and the reverse. Moves all of them or none. */
  swapPages(first: StudentPages, second: StudentPages): Promise<void>;
  /** Newest first. While offline, only the versions on this phone. */
  listEarlierVersions(student: StudentKey, pageNo: number): Promise<EarlierVersion[]>;
  restoreVersion(version: EarlierVersion): Promise<string>;
  setPageAside(page: PageKey): Promise<void>;
  markPageChecked(page: PageKey): Promise<void>;
  setAbsence(student: StudentKey, isAbsent: boolean): Promise<void>;
}

export interface ImageService {
  /** Waits for a page that is still being rendered, and downloads one that is not on the phone. */
  loadImageUri(page: PageKey, size: ImageSize): Promise<string>;
  /** The original photo of a shot or page while the phone keeps it, else the stored page. */
  loadSourcePhoto(page: PageKey): Promise<SourcePhoto>;
  measureStorage(): Promise<{ usedBytes: number; freeBytes: number }>;
}

/** Everything that belongs to one signed-in user. Sign-out aborts its work and drops it. */
export interface Account {
  readonly user: User;
  readonly school: School;
  readonly store: StoreApi<AccountState>;
  readonly shots: ShotService;
  readonly corrections: CorrectionService;
  readonly images: ImageService;
  /** Never rejects: a failure is reported in `syncError`. */
  refreshSessions(): Promise<void>;
  /** Polls one session for other phones' work while there is at least one watcher. */
  watchSession(sessionId: string): Unsubscribe;
  retryJobs(jobIds: string[]): Promise<void>;
  updateSettings(settings: Partial<AccountSettings>): Promise<void>;
}

export type SignInError = "account_not_recognised" | "no_connection" | "expired" | "storage";

export type AuthState =
  | { status: "loading" }
  /** The database or the keychain could not be read. This is not a sign-out: call `start` again. */
  | { status: "storage_error" }
  | { status: "signed_out"; isSigningIn: boolean; error: SignInError | null }
  | { status: "signed_in"; account: Account };

/** Preferences of the phone, shared by its accounts. */
export interface DeviceSettings {
  appearance: "system" | "light" | "dark";
  isHapticsEnabled: boolean;
}

export interface ClientState {
  auth: AuthState;
  deviceSettings: DeviceSettings;
}

/** The app without its screens. The foreground and the background task share one instance. */
export interface SheafClient {
  readonly store: StoreApi<ClientState>;
  /** Opens and migrates the database and restores the signed-in account. Idempotent. */
  start(): Promise<void>;
  /** Never rejects: a failure is reported in `auth.error`. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  updateDeviceSettings(settings: Partial<DeviceSettings>): Promise<void>;
  /** For the background task: starts if needed, and resolves when no job is running or due. */
  drainQueue(): Promise<void>;
  /** Stops all timers and requests without signing out. */
  stop(): Promise<void>;
}

/** An operation failed and changed nothing. Screens choose their wording by `reason`. */
export class OperationError extends Error {
  override readonly name = "OperationError";

  constructor(
    readonly reason: "storage_full" | "storage_failed" | "no_connection" | "page_changed",
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
