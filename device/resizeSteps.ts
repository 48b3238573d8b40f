import type { Size } from "@/vision/types";

/** Android resizes with one bilinear sample per pixel, so a large step would drop thin strokes. */
export function listResizeSteps(source: Size, target: Size): Size[] {
  const stepCount = Math.max(1, Math.round(Math.log2(source.width / target.width)));
  return Array.from({ length: stepCount }, (_, index) => {
    const factor = 2 ** (stepCount - 1 - index);
    return { width: factor * target.width, height: factor * target.height };
  });
}
