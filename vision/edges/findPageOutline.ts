import type { Point, Quad, Size } from "@/vision/types";

import { chooseProposal } from "./chooseProposal";
import { findBrightRegion } from "./findBrightRegion";
import { MIN_CENTER_DISTANCE } from "./findEdgeLines";
import { findProposals } from "./findProposals";
import { getOffset } from "./geometry";
import { isPrintedBox } from "./isPrintedBox";
import { getArea } from "./polygon";
import { getLargestOverrun, getWeakestSupport, type QuadProposal } from "./proposeQuads";
import {
  createRaster,
  cropAround,
  getFrameCorners,
  type Raster,
  UNITS_PER_LONG_SIDE,
} from "./raster";
import { findCorners, fitSides, measureBow, refineSides } from "./refineOutline";
import type { CurvedSide } from "./sideStrip";
import type { OutlineEffort, OutlineRequest, PageOutline } from "./types";

export const OUTLINE_DETAIL_LONG_SIDE = 800;
export const OUTLINE_FRAME_LONG_SIDE: Record<OutlineEffort, number> = {
  preview: 256,
  shot: OUTLINE_DETAIL_LONG_SIDE / 2,
};

const MIN_FRAME_SHORT_SIDE = 64;
/** Two edges prove little, so they crop only if they remove a large part of the frame. */
const MAX_TWO_EDGE_AREA_FRACTION = 0.75;
/** A complete but faint edge has a support of 0.35, and a border of the frame at most 0.2. */
const COMPLETE_EDGE_SUPPORT = 0.3;
const CLEAR_EDGE_SUPPORT = 0.5;
const MIN_RECENTER_DISTANCE = 16;

/** The outline that was chosen in one view of the photo, relative to the view's `center`. */
interface Detection {
  center: Point;
  detail: Raster;
  proposal: QuadProposal;
}

function detectPage(
  frame: Raster,
  detail: Raster,
  center: Point,
  effort: OutlineEffort,
): Detection {
  const { proposals, features } = findProposals(frame, detail, effort);
  return { center, detail, proposal: chooseProposal(proposals, features) };
}

/** A page with four clear edges that the first search could not propose: it misses the centre. */
function detectOffCenterPage(frame: Raster, detail: Raster): Detection | null {
  const center = findBrightRegion(frame);
  if (!center || Math.hypot(center.x, center.y) < MIN_RECENTER_DISTANCE) return null;
  const detection = detectPage(
    cropAround(frame, center),
    cropAround(detail, center),
    center,
    "preview",
  );
  const photoCenter = { x: -center.x, y: -center.y };
  const missesCenter = detection.proposal.sides.some(
    ({ line }) => getOffset(line, photoCenter) > -2 * MIN_CENTER_DISTANCE,
  );
  // Edges that run on past a corner mean that this is only a part of the page.
  const isWholePage =
    getWeakestSupport(detection.proposal) > CLEAR_EDGE_SUPPORT &&
    getLargestOverrun(detection.proposal) < CLEAR_EDGE_SUPPORT;
  return missesCenter && isWholePage ? detection : null;
}

function isWorthCropping({ sides, corners }: QuadProposal, frame: Raster): boolean {
  const edgeCount = sides.filter((side) => !side.isFrameBorder).length;
  const areaFraction = getArea(corners) / getArea(getFrameCorners(frame));
  return edgeCount > 2 || (edgeCount === 2 && areaFraction < MAX_TWO_EDGE_AREA_FRACTION);
}

function createOutline(
  clockwiseSides: CurvedSide[],
  center: Point,
  { width, height }: Size,
): PageOutline {
  const normals = clockwiseSides.map(({ strip }) => strip.line.normalY);
  const topIndex = normals.indexOf(Math.min(...normals));
  const sides = [...clockwiseSides.slice(topIndex), ...clockwiseSides.slice(0, topIndex)];
  const corners = findCorners(sides);
  const pixelsPerUnit = Math.max(width, height) / UNITS_PER_LONG_SIDE;
  return {
    corners: corners.map(({ x, y }) => ({
      x: (center.x + x) * pixelsPerUnit + width / 2,
      y: (center.y + y) * pixelsPerUnit + height / 2,
    })) as Quad,
    sides: sides.map((side, index) => ({
      isCutByFrame: side.isFrameBorder,
      bow: measureBow(side, corners[index], corners[(index + 1) % 4]).map(
        (offset) => offset * pixelsPerUnit,
      ),
    })),
  };
}

/** Finds the page nearest the photo's centre. Null means that the whole frame should be kept. */
export function findPageOutline(request: OutlineRequest): PageOutline | null {
  const { effort, photoSize } = request;
  const frame = createRaster(request.frame);
  const detail = createRaster(request.detail);
  if (Math.min(frame.width, frame.height) < MIN_FRAME_SHORT_SIDE) return null;

  let detection = detectPage(frame, detail, { x: 0, y: 0 }, effort);
  if (effort === "shot" && getWeakestSupport(detection.proposal) < COMPLETE_EDGE_SUPPORT) {
    detection = detectOffCenterPage(frame, detail) ?? detection;
  }
  if (!isWorthCropping(detection.proposal, frame)) return null;

  const sides = fitSides(detection.proposal);
  if (isPrintedBox(detection.detail, detection.proposal, sides)) return null;
  return createOutline(
    effort === "shot" ? refineSides(detection.detail, sides) : sides,
    detection.center,
    photoSize,
  );
}
