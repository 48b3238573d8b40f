import { describe, expect, it } from "vitest";

import { isValidCrop, moveCorner } from "@/utils/cropCorners";
import { createFrameGeometry } from "@/vision/pageGeometry";

const FRAME = { width: 300, height: 400 };
const CORNERS = createFrameGeometry(FRAME).corners;
const [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] = CORNERS;

it("moveCorner clamps the corner to the frame", () => {
  expect(moveCorner(CORNERS, 1, { x: 50, y: 20 }, FRAME)[1]).toEqual({ x: 300, y: 20 });
});

describe("isValidCrop", () => {
  it("accepts the outline of an upside-down page", () => {
    expect(isValidCrop([BOTTOM_RIGHT, BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT], FRAME)).toBe(true);
  });

  it("rejects a mirrored outline", () => {
    expect(isValidCrop([TOP_RIGHT, TOP_LEFT, BOTTOM_LEFT, BOTTOM_RIGHT], FRAME)).toBe(false);
  });

  it("rejects a concave outline", () => {
    expect(isValidCrop(moveCorner(CORNERS, 0, { x: 200, y: 300 }, FRAME), FRAME)).toBe(false);
  });

  it("rejects an outline that is too small to read", () => {
    expect(isValidCrop(createFrameGeometry({ width: 30, height: 40 }).corners, FRAME)).toBe(false);
  });
});
