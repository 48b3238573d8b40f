import { readSharp, toSharp } from "@/dev/scenes/image";
import { renderScenePixels, type SceneOptions } from "@/dev/scenes/scene";
import { renderSheet, type SheetOptions } from "@/dev/scenes/sheet";
import { findPageOutline, OUTLINE_FRAME_LONG_SIDE } from "@/vision/edges/findPageOutline";
import type { OutlineEffort, PageOutline } from "@/vision/edges/types";
import { getDistance, limitSize } from "@/vision/math";
import type { Point, RgbaImage } from "@/vision/types";

const A4_PERIMETER_MM = 2 * (210 + 297);

export type PhotoOptions = Omit<SceneOptions, "page"> & { sheet?: Partial<SheetOptions> };

export function renderPhoto({ sheet, ...scene }: PhotoOptions) {
  const page = renderSheet({ seed: scene.seed, marker: "MTH7B2|4|12", longSide: 900, ...sheet });
  return renderScenePixels({ page, otherPage: page, width: 600, height: 800, ...scene });
}

export async function findOutline(photo: RgbaImage, effort: OutlineEffort = "shot") {
  const { width, height } = limitSize(photo, OUTLINE_FRAME_LONG_SIDE[effort]);
  const frame = await readSharp(
    toSharp(photo).resize(width, height, { fit: "fill", kernel: "linear" }),
  );
  return findPageOutline({ photoSize: photo, frame, detail: photo, effort });
}

export function getPixelsPerMm(corners: Point[]): number {
  const sideLengths = corners.map((corner, index) => getDistance(corner, corners[(index + 1) % 4]));
  return sideLengths.reduce((sum, length) => sum + length) / A4_PERIMETER_MM;
}

/** The largest distance from an expected corner to the nearest corner of `outline`. */
export function getCornerErrorMm(
  outline: PageOutline | null,
  expectedCorners: Point[] | null,
): number {
  if (!outline || !expectedCorners) return Infinity;
  const errors = expectedCorners.map((expected) =>
    Math.min(...outline.corners.map((corner) => getDistance(corner, expected))),
  );
  return Math.max(...errors) / getPixelsPerMm(expectedCorners);
}
