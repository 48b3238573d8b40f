import type { Clock } from "@/offline/ports";
import type { Point } from "@/vision/types";

/** A QR code that the live scanner read. */
export interface LiveCode {
  text: string;
  /** Fractions of the still's width and height. Their order differs between platforms. */
  corners: Point[];
}

/** A `draft` may be cheaper to take. It is good enough to find edges on, and is never stored. */
export type StillQuality = "draft" | "full";

export interface StillSource {
  /** Resolves to a JPEG oriented like the preview. Calls must not overlap: iOS rejects them. */
  takeStill(quality: StillQuality): Promise<Uint8Array>;
}

/** The monotonic times between which a still was exposed. */
export interface StillInterval {
  requestedAt: number;
  receivedAt: number;
}

export type CaptureClock = Pick<Clock, "getMonotonicTime" | "startTimer">;
