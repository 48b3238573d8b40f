import { beforeAll, expect, test } from "vitest";

import { createSharpCodec } from "@/dev/node/sharpCodec";
import { loadHeadlessSkia } from "@/dev/node/skia";
import { photographSheet } from "@/test/support/pageScenes";
import { createPageReader } from "@/vision/pageReader";

/** Wraps `api` so that `liveObjects` maps each undisposed object to the method that made it. */
function trackObjects(api, liveObjects) {
  return new Proxy(api, {
    get(target, name) {
      const member = target[name];
      const isFactory = /^[A-Z]/.test(String(name)) && typeof member === "object";
      if (isFactory) return trackObjects(member, liveObjects);
      if (typeof member !== "function") return member;
      return (...args) => {
        if (name === "dispose") liveObjects.delete(target);
        const result = member.apply(target, args);
        // A surface owns its canvas, and `Matrix.scale` returns the matrix itself.
        if (!result?.dispose || name === "getCanvas" || result === target) return result;
        liveObjects.set(result, name);
        return trackObjects(result, liveObjects);
      };
    },
  });
}

async function createTrackedReader() {
  const liveObjects = new Map();
  const skia = trackObjects(await loadHeadlessSkia(), liveObjects);
  const reader = createPageReader(skia, createSharpCodec(skia));
  return { reader, listLiveObjects: () => [...liveObjects.values()] };
}

let jpeg;
beforeAll(async () => {
  ({ jpeg } = await photographSheet({}, { width: 750, height: 1000 }));
});

test("a photo that was read and rendered releases every Skia object", async () => {
  const { reader, listLiveObjects } = await createTrackedReader();
  const photo = await reader.openPhoto(jpeg);
  await photo.readPreview();
  const { geometry } = await photo.readPage();
  await photo.readOverview(geometry);
  await photo.renderPage(geometry);
  expect(listLiveObjects()).not.toEqual([]);

  photo.dispose();

  await expect.poll(listLiveObjects).toEqual([]);
});

test("rotatePage releases every Skia object", async () => {
  const { reader, listLiveObjects } = await createTrackedReader();

  await reader.rotatePage(jpeg, 1);

  expect(listLiveObjects()).toEqual([]);
});
