import type { SkImage } from "@shopify/react-native-skia";

import type { ImageCodec } from "./codec";
import { limitSize } from "./math";
import { openValidImage } from "./openImage";
import { isConvexClockwise, resolveGeometry } from "./pageGeometry";
import { createPageOverview, sampleOverviewPixels } from "./pageOverview";
import { loadPhotoImages, type PhotoImages } from "./photoImages";
import { readPage, readPreview } from "./readPage";
import { renderCleanPage, type RenderPlan } from "./renderPage";
import { runInScope, type SkiaApi } from "./skia/api";
import { getImageSize, rotateImage, scaleImage } from "./skia/images";
import { createPageSampler } from "./skia/sampler";
import type { EncodedPage, GrayImage, PageGeometry, PageReader, Photo } from "./types";

const JPEG_QUALITY = 0.8;
const THUMBNAIL_LONG_SIDE = 400;

async function encodeThumbnail(skia: SkiaApi, codec: ImageCodec, page: SkImage) {
  const thumbnail = scaleImage(skia, page, limitSize(getImageSize(page), THUMBNAIL_LONG_SIDE));
  return codec.encodeJpeg(thumbnail, JPEG_QUALITY).finally(() => thumbnail.dispose());
}

/** Takes ownership of `page`. */
async function encodePage(skia: SkiaApi, codec: ImageCodec, page: SkImage): Promise<EncodedPage> {
  try {
    const [jpeg, thumbnail] = await Promise.all([
      codec.encodeJpeg(page, JPEG_QUALITY),
      encodeThumbnail(skia, codec, page),
    ]);
    return { jpeg, thumbnail, ...getImageSize(page) };
  } finally {
    page.dispose();
  }
}

/** Samples the coarse image, so that thin strokes look the same in every shot of a page. */
function readOverview(images: PhotoImages, geometry: PageGeometry): GrayImage {
  const { skia, photoSize } = images;
  const samplePage = createPageSampler(skia, [images.getCoarse()], photoSize);
  return sampleOverviewPixels(samplePage, resolveGeometry(geometry, photoSize));
}

function createRenderPlan(
  { skia, reduced, photoSize }: PhotoImages,
  geometry: PageGeometry,
): RenderPlan {
  if (!isConvexClockwise(geometry.corners)) {
    throw new RangeError(
      `corners must be convex and clockwise: ${JSON.stringify(geometry.corners)}`,
    );
  }
  const samplePage = createPageSampler(skia, [reduced], photoSize);
  return createPageOverview(samplePage, resolveGeometry(geometry, photoSize));
}

async function renderPage(
  images: PhotoImages,
  codec: ImageCodec,
  plan: RenderPlan,
  waitToResume?: () => Promise<void>,
) {
  const { skia, photoSize } = images;
  const page = await renderCleanPage(skia, await images.loadFull(), photoSize, plan, waitToResume);
  return encodePage(skia, codec, page);
}

function createPhoto(bytes: Uint8Array, images: PhotoImages, codec: ImageCodec): Photo {
  let isDisposed = false;
  let operationCount = 0;
  let lastPlan: RenderPlan | undefined;

  /** Defers disposal until `operation` ends: sign-out can dispose a photo during its render. */
  async function runOperation<T>(operation: () => T | Promise<T>): Promise<T> {
    if (isDisposed) throw new Error("The photo is already disposed");
    operationCount++;
    try {
      return await operation();
    } finally {
      operationCount--;
      if (isDisposed && operationCount === 0) images.dispose();
    }
  }

  function getRenderPlan(geometry: PageGeometry): RenderPlan {
    // Compared as JSON, because the geometry may have been through the database.
    if (lastPlan && JSON.stringify(lastPlan.geometry) === JSON.stringify(geometry)) return lastPlan;
    return createRenderPlan(images, geometry);
  }

  return {
    bytes,
    ...images.photoSize,
    readPreview: () => runOperation(() => readPreview(images)),
    async readPage() {
      const { reading, plan } = await runOperation(() => readPage(images));
      lastPlan = plan;
      return reading;
    },
    readOverview: (geometry) => runOperation(() => readOverview(images, geometry)),
    renderPage: (geometry, waitToResume) =>
      runOperation(() => renderPage(images, codec, getRenderPlan(geometry), waitToResume)),
    dispose() {
      if (!isDisposed && operationCount === 0) images.dispose();
      isDisposed = true;
    },
  };
}

/** One pipeline for the phone, the browser and Node. */
export function createPageReader(skia: SkiaApi, codec: ImageCodec): PageReader {
  return {
    async openPhoto(bytes) {
      const images = await loadPhotoImages(skia, await openValidImage(codec, bytes));
      return createPhoto(bytes, images, codec);
    },

    async rotatePage(jpeg, quarterTurns) {
      const source = await openValidImage(codec, jpeg);
      const page = await source.decode(source).finally(() => source.dispose());
      const rotated = runInScope((track) => rotateImage(skia, track(page), quarterTurns));
      return encodePage(skia, codec, rotated);
    },
  };
}
