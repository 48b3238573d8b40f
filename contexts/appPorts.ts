import type { SheafClient } from "@/offline/types";
import type { PageReader } from "@/vision/types";

import type { CameraPort } from "./cameraPort";

export type HapticPattern = "tap" | "page_done" | "student_done" | "problem";

/** What an entry point hands to `startApp`. */
export interface AppPorts {
  client: SheafClient;
  pageReader: PageReader;
  camera: CameraPort;
  playHaptic(pattern: HapticPattern): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  openSystemSettings(): Promise<void>;
  appVersion: string;
}
