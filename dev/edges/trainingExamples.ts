import sharp from "sharp";

import { type Bounds, getBounds } from "@/dev/scenes/camera";
import { readSharp, type RgbaImage, toSharp } from "@/dev/scenes/image";
import { createRandom, type Random } from "@/dev/scenes/random";
import type { ProposalFeatures } from "@/vision/edges/describeProposals";
import { OUTLINE_FRAME_LONG_SIDE } from "@/vision/edges/findPageOutline";
import { findProposals } from "@/vision/edges/findProposals";
import { getArea, getCropCost, intersectPolygons } from "@/vision/edges/polygon";
import { createRaster, getFrameCorners } from "@/vision/edges/raster";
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

async function createExample(
  photo: RgbaImage,
  corners: Quad | null,
  crop: Bounds,
  frameLongSide: number,
): Promise<TrainingExample> {
  const detail = createRaster(await readSharp(toSharp(photo).extract(crop)));
  const frame = createRaster(
    await readSharp(
      toSharp(detail).resize(frameLongSide, frameLongSide, { fit: "inside", kernel: "linear" }),
    ),
  );
  const { proposals, features } = findProposals(frame, detail, "shot");
  const frameCorners = getFrameCorners(frame);
  const pageCorners = corners?.map(({ x, y }) => ({
    x: (x - crop.left - crop.width / 2) / detail.pixelsPerUnit,
    y: (y - crop.top - crop.height / 2) / detail.pixelsPerUnit,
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
