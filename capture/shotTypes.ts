import type { ShotIntent } from "@/rules/verdictTypes";
import type { PageReading, Photo } from "@/vision/types";

import type { SheetSignature } from "./sheetSignature";

/** The state of the screen at the moment of a shot. Later changes do not affect the shot. */
export interface ShotContext {
  studentId: string;
  intent: ShotIntent;
  isHandsFree: boolean;
}

/** A still that has been read and is ready to be saved. */
export interface ReadShot {
  photo: Photo;
  reading: PageReading;
  signature: SheetSignature;
  context: ShotContext;
}

/** What the still loop needs from the code that files its shots. */
export interface ShotSink {
  getContext(): ShotContext;
  /** Takes ownership of the photo. Never rejects. */
  submitShot(shot: ReadShot): Promise<void>;
  reportFailure(error: unknown): void;
}

export type Feedback = "page_done" | "student_done" | "problem";
