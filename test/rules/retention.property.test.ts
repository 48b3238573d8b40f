import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  isUploadExpired,
  LOW_STORAGE_BYTES,
  MAX_PHOTO_BUDGET_BYTES,
  selectPhotosToEvict,
} from "@/rules/retention";

const AMPLE_FREE_BYTES = 64 * 1024 ** 3;
const photoLists = fc.array(
  fc.record({
    byteCount: fc.integer({ min: 1, max: MAX_PHOTO_BUDGET_BYTES / 2 }),
    isUncropped: fc.boolean(),
  }),
);

test("an unsent page never expires", () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (now) => {
      expect(isUploadExpired(null, now)).toBe(false);
    }),
  );
});

test("the kept photos fit the budget", () => {
  fc.assert(
    fc.property(photoLists, (photos) => {
      const evicted = selectPhotosToEvict(photos, AMPLE_FREE_BYTES);
      const kept = photos.filter((photo) => !evicted.includes(photo));
      expect(kept.reduce((sum, { byteCount }) => sum + byteCount, 0)).toBeLessThanOrEqual(
        MAX_PHOTO_BUDGET_BYTES,
      );
    }),
  );
});

test("no photo is kept if storage would be low even without them", () => {
  fc.assert(
    fc.property(photoLists, (photos) => {
      const totalBytes = photos.reduce((sum, { byteCount }) => sum + byteCount, 0);
      fc.pre(totalBytes <= LOW_STORAGE_BYTES);
      expect(selectPhotosToEvict(photos, LOW_STORAGE_BYTES - totalBytes)).toHaveLength(
        photos.length,
      );
    }),
  );
});

test("the oldest cropped photo is evicted before an uncropped one", () => {
  const byteCount = MAX_PHOTO_BUDGET_BYTES / 2;
  const photos = [
    { name: "newest", byteCount, isUncropped: false },
    { name: "older", byteCount, isUncropped: false },
    { name: "oldest", byteCount, isUncropped: true },
  ];
  expect(selectPhotosToEvict(photos, AMPLE_FREE_BYTES)).toMatchObject([{ name: "older" }]);
});
