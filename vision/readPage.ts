import { QUALITY_FLAGS, type QualityFlag } from "@/rules/flags";

import { createColorReader } from "./colorReader";
import { findPageOutline, OUTLINE_FRAME_LONG_SIDE } from "./edges/findPageOutline";
import type { OutlineEffort } from "./edges/types";
import { readFooter } from "./footer/readFooter";
import { createFooterSampler } from "./footerSampler";
import { extractGreen, orientImage } from "./grayImage";
import { readMarker } from "./marker/readMarker";
import { limitSize } from "./math";
import { addSafetyMargins, createOutlineGeometry } from "./outlineGeometry";
import { createFrameGeometry, orientGeometry } from "./pageGeometry";
import { createPageOverview } from "./pageOverview";
import type { PhotoImages } from "./photoImages";
import { detectBlur } from "./quality/blur";
import { detectCutOff } from "./quality/cutOff";
import { detectGlare } from "./quality/glare";
import { detectOcclusion } from "./quality/occlusion";
import { samplePageSurface } from "./quality/surface";
import type { RenderPlan } from "./renderPage";
import { readPixels, readScaledPixels } from "./skia/images";
import { createPageSampler } from "./skia/sampler";
import type { PageReading, PreviewReading, RgbaImage } from "./types";

export interface PageAnalysis {
  reading: PageReading;
  /** For rendering `reading.geometry`. */
  plan: RenderPlan;
}

function readFrame(images: PhotoImages, effort: OutlineEffort): RgbaImage {
  const size = limitSize(images.photoSize, OUTLINE_FRAME_LONG_SIDE[effort]);
  return effort === "shot"
    ? readPixels(images.getCoarse(), size)
    : readScaledPixels(images.skia, images.reduced, size);
}

function locatePage(images: PhotoImages, effort: OutlineEffort) {
  const { photoSize } = images;
  const frame = readFrame(images, effort);
  const detail = images.getReducedPixels();
  const outline = findPageOutline({ photoSize, frame, detail, effort });
  const geometry = outline
    ? createOutlineGeometry(outline, photoSize)
    : createFrameGeometry(photoSize);

  const readColor = createColorReader(detail, photoSize);
  const surface = samplePageSurface(geometry, readColor);
  // Without an outline, a wooden desk could not be told from a hand.
  const isOccluded = outline !== null && detectOcclusion(surface, readColor);
  return { frame, outline, geometry, readColor, isOccluded, brightness: surface.paper.level / 255 };
}

export function readPreview(images: PhotoImages): PreviewReading {
  const { outline, frame, brightness, isOccluded } = locatePage(images, "preview");
  return {
    corners: outline && outline.corners,
    brightness,
    isOccluded,
    frame: extractGreen(frame),
  };
}

/** The steps that need only the reduced image. They run while the codec decodes the full one. */
async function surveyPage(images: PhotoImages) {
  const page = locatePage(images, "shot");
  const samplePage = createPageSampler(images.skia, [images.reduced], images.photoSize);
  const { outline, geometry, readColor } = page;
  const storedGeometry = outline ? addSafetyMargins(outline, geometry, readColor) : geometry;
  return { ...page, overview: createPageOverview(samplePage, storedGeometry) };
}

export async function readPage(images: PhotoImages): Promise<PageAnalysis> {
  const { skia, reduced, photoSize } = images;
  const [full, page] = await Promise.all([images.loadFull(), surveyPage(images)]);
  const { outline, geometry, overview } = page;
  const samplePage = createPageSampler(skia, [reduced, full], photoSize);

  const { marker, hasConflictingMarkers, topSideIndex } = readMarker(samplePage, overview);
  const footerResult =
    topSideIndex === null
      ? readFooter(createFooterSampler(samplePage, geometry, outline !== null))
      : null;
  const uprightSideIndex = topSideIndex ?? footerResult?.topLeftIndex ?? 0;
  const plan = {
    geometry: orientGeometry(overview.geometry, uprightSideIndex),
    illumination: orientImage(overview.illumination, uprightSideIndex),
    ink: orientImage(overview.ink, uprightSideIndex),
  };

  const hasDefect: Record<QualityFlag, boolean> = {
    blurred: detectBlur(samplePage, overview, outline !== null),
    glare: detectGlare(overview),
    cut_off: outline !== null && detectCutOff(outline, overview, photoSize),
  };
  const reading = {
    corners: outline && plan.geometry.corners,
    geometry: plan.geometry,
    marker,
    hasConflictingMarkers,
    footer: marker || hasConflictingMarkers ? null : (footerResult?.footer ?? null),
    qualityFlags: QUALITY_FLAGS.filter((flag) => hasDefect[flag]),
    isOccluded: page.isOccluded,
  };
  return { reading, plan };
}
