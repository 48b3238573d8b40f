import type { PageReading, Photo } from "@/vision/types";

import type { CaptureClock, StillInterval, StillQuality, StillSource } from "./cameraTypes";
import { type LiveMarkerLog, MAX_READ_AGE_MS } from "./liveMarkers";
import { toOutline } from "./outline";

/** Android never settles a still that is requested while its camera is being bound. */
export const STILL_TIMEOUT_MS = 6000;
const LIVE_READ_POLL_MS = 50;
const MAX_BLACK_BRIGHTNESS = 0.02;

export interface Still extends StillInterval {
  jpeg: Uint8Array;
  quality: StillQuality;
}

export class CameraError extends Error {
  override readonly name = "CameraError";
}

export function sleep(clock: CaptureClock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(resolve, delayMs));
}

/** Rejects with a CameraError if `source` fails or does not answer within the timeout. */
export function takeStill(
  source: StillSource,
  quality: StillQuality,
  clock: CaptureClock,
): Promise<Still> {
  const requestedAt = clock.getMonotonicTime();
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimer(
      () => reject(new CameraError(`takeStill timed out after ${STILL_TIMEOUT_MS} ms`)),
      STILL_TIMEOUT_MS,
    );
    source
      .takeStill(quality)
      .then((jpeg) => resolve({ jpeg, quality, requestedAt, receivedAt: clock.getMonotonicTime() }))
      .catch((cause: unknown) => reject(new CameraError("takeStill failed", { cause })))
      .finally(cancelTimeout);
  });
}

/** A camera that has only just opened can return a frame with no picture in it. */
export async function isBlackFrame(photo: Photo, reading: PageReading): Promise<boolean> {
  if (reading.corners || reading.marker) return false;
  return (await photo.readPreview()).brightness <= MAX_BLACK_BRIGHTNESS;
}

/** Reads `photo`. The live scanner supplies the marker only if the still itself shows none. */
export async function readStill(
  photo: Photo,
  still: StillInterval,
  liveMarkers: LiveMarkerLog,
  clock: CaptureClock,
): Promise<PageReading> {
  const reading = await photo.readPage();
  if (reading.marker || reading.hasConflictingMarkers || !reading.corners) return reading;

  const outline = toOutline(reading.corners, photo);
  if (!liveMarkers.findNearestRead(outline, still)) return reading;

  const deadline = clock.getMonotonicTime() + MAX_READ_AGE_MS;
  let marker = liveMarkers.findBracketingMarker(outline, still);
  while (!marker && clock.getMonotonicTime() < deadline) {
    await sleep(clock, LIVE_READ_POLL_MS);
    marker = liveMarkers.findBracketingMarker(outline, still);
  }
  const contradictsFooter = reading.footer !== null && reading.footer.pageNo !== marker?.pageNo;
  return contradictsFooter ? reading : { ...reading, marker };
}
