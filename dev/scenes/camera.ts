import type { Point, Quad } from "@/vision/types";

import type { PaperSize } from "./codes";
import type { Random } from "./random";
import type { SceneSettings } from "./settings";

// The scene maker has its own projection code, so that its ground truth cannot inherit a bug from
// the geometry under test.

/** A 3×3 homography in row-major order. */
export type Matrix = number[];

export interface Size {
  width: number;
  height: number;
}

export interface Bounds extends Size {
  left: number;
  top: number;
}

const FIT_ITERATIONS = 30;
const OVERFILL_RATIO = 1.1;

export function multiplyMatrices(...matrices: Matrix[]): Matrix {
  return matrices.reduce((a, b) =>
    a.map((_, index) => {
      const column = index % 3;
      const row = index - column;
      return a[row] * b[column] + a[row + 1] * b[column + 3] + a[row + 2] * b[column + 6];
    }),
  );
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

export function createRotation(degrees: number): Matrix {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

export function projectPoint(matrix: Matrix, { x, y }: Point): Point {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}

export function projectRectangle(matrix: Matrix, { left, top, width, height }: Bounds): Quad {
  return [
    projectPoint(matrix, { x: left, y: top }),
    projectPoint(matrix, { x: left + width, y: top }),
    projectPoint(matrix, { x: left + width, y: top + height }),
    projectPoint(matrix, { x: left, y: top + height }),
  ];
}

export function projectPage(camera: Matrix, { widthMm, heightMm }: PaperSize): Quad {
  return projectRectangle(camera, {
    left: -widthMm / 2,
    top: -heightMm / 2,
    width: widthMm,
    height: heightMm,
  });
}

export function getBounds(points: Point[]): Bounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/**
 * Positions a pinhole camera to frame the page as `settings` ask. Returns the homography from the
 * desk (millimetres from the page's centre) to the photo (pixels).
 */
export function createCamera(
  random: Random,
  settings: SceneSettings,
  paper: PaperSize,
  frame: Size,
): Matrix {
  const focalLength = Math.max(frame.width, frame.height) * random.float(0.76, 0.92);
  const intrinsics = [focalLength, 0, frame.width / 2, 0, focalLength, frame.height / 2, 0, 0, 1];
  const tilt = (settings.tilt * Math.PI) / 180;
  const pose = multiplyMatrices(
    createRotation(settings.tiltDirection),
    [1, 0, 0, 0, Math.cos(tilt), Math.sin(tilt), 0, -Math.sin(tilt), Math.cos(tilt)],
    createRotation(settings.rotation - settings.tiltDirection),
  );
  const getTargetOrigin = createFraming(random, settings, frame);

  // The desk is the plane z = 0, so the translation replaces the third column of the rotation.
  [pose[2], pose[5], pose[8]] = [0, 0, 500];
  for (let iteration = 0; iteration < FIT_ITERATIONS; iteration++) {
    const bounds = getBounds(projectPage(multiplyMatrices(intrinsics, pose), paper));
    const spans = [bounds.width / frame.width, bounds.height / frame.height];
    const sizeError =
      settings.framing === "overfill"
        ? Math.min(...spans) / OVERFILL_RATIO
        : Math.max(...spans) / settings.fill;
    const target = getTargetOrigin(bounds);
    // Half steps keep the iteration stable under strong perspective.
    const stepMmPerPixel = pose[8] / focalLength / 2;
    pose[2] += (target.x + settings.shift.x * frame.width - bounds.left) * stepMmPerPixel;
    pose[5] += (target.y + settings.shift.y * frame.height - bounds.top) * stepMmPerPixel;
    pose[8] *= Math.sqrt(sizeError);
  }
  return multiplyMatrices(intrinsics, pose);
}

/** Returns a function from the size of the page's bounding box to its top-left in the frame. */
function createFraming(
  random: Random,
  { framing }: SceneSettings,
  frame: Size,
): (page: Size) => Point {
  const jitter = framing === "overfill" ? 0 : 0.22;
  const slackX = 0.5 + random.float(-jitter, jitter);
  const slackY = 0.5 + random.float(-jitter, jitter);
  const overhang = framing === "side-out" ? random.float(0.16, 0.26) : random.float(0.02, 0.04);
  const isCut = framing === "side-out" || framing === "corner-out";
  const cutSide = isCut ? random.pick(["left", "right", "top", "bottom"]) : null;

  return (page) => {
    const x = (frame.width - page.width) * slackX;
    const y = (frame.height - page.height) * slackY;
    if (cutSide === "left") return { x: -overhang * page.width, y };
    if (cutSide === "right") return { x: frame.width - (1 - overhang) * page.width, y };
    if (cutSide === "top") return { x, y: -overhang * page.width };
    if (cutSide === "bottom") return { x, y: frame.height - page.height + overhang * page.width };
    return { x, y };
  };
}
