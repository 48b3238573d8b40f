import sharp, { type Sharp } from "sharp";

import { type Bounds, getBounds } from "@/dev/scenes/camera";
import { readSharp, type RgbaImage, toSharp } from "@/dev/scenes/image";
import { createRandom, type Random } from "@/dev/scenes/random";
import type { ProposalFeatures } from "@/vision/edges/describeProposals";
import { OUTLINE_DETAIL_LONG_SIDE, OUTLINE_FRAME_LONG_SIDE } from "@/vision/edges/findPageOutline";
import { findProposals } from "@/vision/edges/findProposals";
import { getArea, getCropCost, intersectPolygons } from "@/vision/edges/polygon";
import { createRaster, getFrameCorners, UNITS_PER_LONG_SIDE } from "@/vision/edges/raster";
import type { Quad } from "@/vision/types";

import type { TrainingScene } from "./trainingScene";

export interface TrainingExample extends ProposalFeatures {
  /** The cost of cropping to each proposal. */
  costs: number[];
}

const MIN_VIEW_LONG_SIDE = 520;

/** Each side of the crop is a random margin outside the page's bounds, or inside if it is negative. */
function chooseCrop(
  random: Random,
  photo: RgbaImage,
  corners: Quad,
  minMargin: number,
  maxMargin: number,
): Bounds {
  const page = getBounds(corners);
  const getMargin = () => random.float(minMargin, maxMargin) * Math.min(page.width, page.height);
  const left = Math.round(Math.max(0, page.left - getMargin()));
  const top = Math.round(Math.max(0, page.top - getMargin()));
  const right = Math.round(Math.min(photo.width, page.left + page.width + getMargin()));
  const bottom = Math.round(Math.min(photo.height, page.top + page.height + getMargin()));
  return { left, top, width: right - left, height: bottom - top };
}

function shrinkImage(image: Sharp, longSide: number): Sharp {
  return image.resize(longSide, longSide, {
    fit: "inside",
    kernel: "linear",
    withoutEnlargement: true,
  });
}

/** Varies contrast and saturation in place, as different phones' processing does. */
function applyToneCurve({ data }: RgbaImage, random: Random): void {
  const gamma = Math.exp(random.float(-0.5, 0.3));
  const saturation = random.pick([0.1, 0.6, 1, 1, 1.5]);
  const curve = Uint8Array.from({ length: 256 }, (_, level) =>
    Math.round(255 * (level / 255) ** gamma),
  );
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  for (let index = 0; index < pixels.length; index += 4) {
    const green = curve[pixels[index + 1]];
    pixels[index] = green + saturation * (curve[pixels[index]] - green);
    pixels[index + 1] = green;
    pixels[index + 2] = green + saturation * (curve[pixels[index + 2]] - green);
  }
}

async function createExample(
  photo: RgbaImage,
  corners: Quad | null,
  crop: Bounds,
  frameLongSide: number,
): Promise<TrainingExample> {
  const detail = createRaster(
    await readSharp(shrinkImage(toSharp(photo).extract(crop), OUTLINE_DETAIL_LONG_SIDE)),
  );
  const frame = createRaster(await readSharp(shrinkImage(toSharp(detail), frameLongSide)));
  const { proposals, features } = findProposals(frame, detail, "shot");
  const frameCorners = getFrameCorners(frame);
  const pixelsPerUnit = Math.max(crop.width, crop.height) / UNITS_PER_LONG_SIDE;
  const pageCorners = corners?.map(({ x, y }) => ({
    x: (x - crop.left - crop.width / 2) / pixelsPerUnit,
    y: (y - crop.top - crop.height / 2) / pixelsPerUnit,
  }));
  const page = intersectPolygons(pageCorners ?? frameCorners, frameCorners);
  const costs = proposals.map((proposal) =>
    getCropCost(
      getArea(intersectPolygons(proposal.corners, frameCorners)),
      getArea(page),
      getArea(intersectPolygons(page, proposal.corners)),
    ),
  );
  return { ...features, costs };
}

/** The whole scene, a close view of the page, and a view that the page overfills on some sides. */
export async function createExamples(
  seed: number,
  { jpeg, corners }: TrainingScene,
): Promise<TrainingExample[]> {
  const random = createRandom(seed, "outline-views");
  const photo = await readSharp(sharp(jpeg));
  if (random.boolean(0.6)) applyToneCurve(photo, random);
  const crops = [{ left: 0, top: 0, width: photo.width, height: photo.height }];
  if (corners) {
    crops.push(chooseCrop(random, photo, corners, -0.015, 0.09));
    if (random.boolean(0.6))
      crops.push(chooseCrop(random, photo, corners, -0.2, random.pick([0, 0.15])));
  }
  const examples: TrainingExample[] = [];
  for (const crop of crops.filter(
    ({ width, height }) => Math.max(width, height) >= MIN_VIEW_LONG_SIDE,
  )) {
    const frameLongSide = OUTLINE_FRAME_LONG_SIDE[random.boolean(0.75) ? "shot" : "preview"];
    examples.push(await createExample(photo, corners, crop, frameLongSide));
  }
  return examples;
}
