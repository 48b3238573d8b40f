const MEBIBYTE = 1024 * 1024;

export const RETENTION_PERIOD_MS = 7 * 24 * 60 * 60_000;
/** Below this the app warns before capture. It is room for about one class. */
export const LOW_STORAGE_BYTES = 250 * MEBIBYTE;
/** New shots are refused below this, so that rendering and the queue can still write. */
export const RESERVED_STORAGE_BYTES = 20 * MEBIBYTE;
export const MAX_PHOTO_BUDGET_BYTES = 200 * MEBIBYTE;
/** Bounds the eviction query, which runs after every page, however small the photos are. */
const MAX_PHOTO_COUNT = 200;

/**
 * Whether an upload that finished at `doneAt` is past the retention period. An unsent page
 * (`doneAt` null) never expires. The distance is absolute, so that a time recorded by a clock that
 * ran years ahead does not keep its image for years.
 */
export function isUploadExpired(doneAt: number | null, now: number): boolean {
  return doneAt !== null && Math.abs(now - doneAt) >= RETENTION_PERIOD_MS;
}

/** The original photo of a rendered page. It is kept only so that the page can be cropped again. */
export interface RetainedPhoto {
  byteCount: number;
  isUncropped: boolean;
}

/**
 * Returns the photos that exceed the budget. Uncropped pages are kept first, then recent ones. The
 * budget shrinks with `freeBytes`, and reaches zero well before storage is low.
 */
export function selectPhotosToEvict<Photo extends RetainedPhoto>(
  photosNewestFirst: readonly Photo[],
  freeBytes: number,
): Photo[] {
  const totalBytes = photosNewestFirst.reduce((sum, photo) => sum + photo.byteCount, 0);
  const spareBytes = totalBytes + freeBytes - 2 * LOW_STORAGE_BYTES;
  let remainingBytes = Math.min(MAX_PHOTO_BUDGET_BYTES, spareBytes);

  const photosByPriority = [
    ...photosNewestFirst.filter((photo) => photo.isUncropped),
    ...photosNewestFirst.filter((photo) => !photo.isUncropped),
  ];
  return photosByPriority.filter((photo, index) => {
    remainingBytes -= photo.byteCount;
    return remainingBytes < 0 || index >= MAX_PHOTO_COUNT;
  });
}
