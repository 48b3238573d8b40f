import { formatMarker } from "@/rules/marker";

import { findPageOutline, OUTLINE_FRAME_LONG_SIDE } from "./edges/findPageOutline";
import type { OutlineEffort } from "./edges/types";
import { convertToGray } from "./grayImage";
import { readMarkers } from "./marker/readMarkers";
import { getBytePercentile, limitSize } from "./math";
import { createOutlineGeometry } from "./outlineGeometry";
import { createFrameGeometry, orientGeometry } from "./pageGeometry";
import { createPageOverview } from "./pageOverview";
import type { PhotoImages } from "./photoImages";
import { getImageSize, readPixels, readScaledPixels } from "./skia/images";
import { createPageSampler } from "./skia/sampler";
import type { PageReading, PreviewReading } from "./types";

function locatePage({ skia, reduced, photoSize }: PhotoImages, effort: OutlineEffort) {
  const frame = readScaledPixels(
    skia,
    reduced,
    limitSize(photoSize, OUTLINE_FRAME_LONG_SIDE[effort]),
  );
  const detail = readPixels(reduced, getImageSize(reduced));
  const outline = findPageOutline({ photoSize, frame, detail, effort });
  const geometry = outline
    ? createOutlineGeometry(outline, photoSize)
    : createFrameGeometry(photoSize);
  return { frame, outline, geometry };
}

export function readPreview(images: PhotoImages): PreviewReading {
  const { frame, outline } = locatePage(images, "preview");
  const gray = convertToGray(frame);
  return {
    corners: outline?.corners ?? null,
    brightness: getBytePercentile(gray.data, 0.8) / 255,
    isOccluded: false,
    frame: gray,
  };
}

export async function readPage(images: PhotoImages): Promise<PageReading> {
  const { skia, reduced, photoSize } = images;
  const { outline, geometry } = locatePage(images, "shot");
  const overview = createPageOverview(createPageSampler(skia, reduced, photoSize), geometry);
  const sampleFull = createPageSampler(skia, await images.loadFull(), photoSize);
  const markers = readMarkers(sampleFull, overview);
  const hasConflictingMarkers = new Set(markers.map(({ marker }) => formatMarker(marker))).size > 1;
  const upright = orientGeometry(geometry, markers[0]?.topSideIndex ?? 0);
  return {
    corners: outline && upright.corners,
    geometry: upright,
    marker: hasConflictingMarkers ? null : (markers[0]?.marker ?? null),
    hasConflictingMarkers,
    footer: null,
    qualityFlags: [],
    isOccluded: false,
  };
}
