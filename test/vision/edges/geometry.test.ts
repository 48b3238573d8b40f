import { describe, expect, it } from "vitest";

import { createCamera, projectPage } from "@/dev/scenes/camera";
import { createRandom } from "@/dev/scenes/random";
import { resolveSettings } from "@/dev/scenes/settings";
import { fitRobustCurve } from "@/vision/edges/fitSideCurve";
import { getArea, getCropCost, intersectPolygons } from "@/vision/edges/polygon";
import { evaluatePolynomial } from "@/vision/edges/polynomial";
import { estimateTrueShape } from "@/vision/edges/quadFeatures";
import { spreadStations } from "@/vision/edges/sideStrip";
import type { Quad } from "@/vision/types";

function createSquare(left: number, top: number, size: number): Quad {
  return [
    { x: left, y: top },
    { x: left + size, y: top },
    { x: left + size, y: top + size },
    { x: left, y: top + size },
  ];
}

describe("intersectPolygons", () => {
  it("returns the overlap of two squares", () => {
    expect(getArea(intersectPolygons(createSquare(0, 0, 4), createSquare(1, 2, 4)))).toBe(6);
  });

  it("returns no points for disjoint squares", () => {
    expect(intersectPolygons(createSquare(0, 0, 1), createSquare(5, 5, 1))).toEqual([]);
  });
});

describe("getCropCost", () => {
  it("is higher for cutting a tenth of the page than for keeping twice as much desk", () => {
    expect(getCropCost(90, 100, 90)).toBeGreaterThan(getCropCost(120, 100, 100));
  });
});

describe("estimateTrueShape", () => {
  it("recovers the proportions of A4 at a tilt of 30 degrees", () => {
    const paper = { widthMm: 210, heightMm: 297 };
    const camera = createCamera(
      createRandom(1, "camera"),
      resolveSettings(1, "tilt30", {}),
      paper,
      { width: 192, height: 256 },
    );
    const corners = projectPage(camera, paper).map(({ x, y }) => ({ x: x - 96, y: y - 128 }));
    expect(estimateTrueShape(corners as Quad).aspectRatio).toBeCloseTo(Math.SQRT2, 1);
  });
});

describe("fitRobustCurve", () => {
  it("ignores outliers", () => {
    const points = spreadStations(40).map((x, index) => ({
      x,
      y: index === 20 || index === 21 ? -5 : 2 * (1 - x * x),
    }));
    expect(evaluatePolynomial(fitRobustCurve(points), 0)).toBeCloseTo(2, 1);
  });

  it("fits a straight line to points that cover half of the side", () => {
    const points = spreadStations(40)
      .filter((x) => x < 0)
      .map((x) => ({ x, y: x * x }));
    expect(fitRobustCurve(points)).toHaveLength(2);
  });
});
