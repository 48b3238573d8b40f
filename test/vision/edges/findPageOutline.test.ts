import { describe, expect, it } from "vitest";

import { createRandom } from "@/dev/scenes/random";
import type { SheetOptions } from "@/dev/scenes/sheet";
import { drawHandwriting } from "@/dev/scenes/text";

import {
  findOutline,
  getCornerErrorMm,
  getPixelsPerMm,
  type PhotoOptions,
  renderPhoto,
} from "./outlineHelpers";

const SEEDS = [9001, 9002, 9003];
/** Writing 4 mm from the edge must be kept. */
const MAX_CORNER_ERROR_MM = 3;

const drawBorder: SheetOptions["draw"] = (context, { widthMm, heightMm }) => {
  context.strokeStyle = "#111";
  context.lineWidth = 1.2;
  context.strokeRect(22, 30, widthMm - 44, heightMm - 60);
};

const drawRuling: SheetOptions["draw"] = (context, { widthMm, heightMm }) => {
  context.fillStyle = "#a9bcd8";
  for (let y = 8; y < heightMm - 5; y += 8) context.fillRect(0, y, widthMm, 0.25);
  context.fillStyle = "#d9646e";
  context.fillRect(18, 0, 0.3, heightMm);
};

async function measureCornerErrorMm(options: PhotoOptions): Promise<number> {
  const photo = await renderPhoto(options);
  return getCornerErrorMm(await findOutline(photo), photo.corners);
}

describe.each(SEEDS)("with scene seed %i", (seed) => {
  it.each([
    "plain",
    "tilt45",
    "diagonal",
    "distant",
    "shadow",
    "dim",
    "colored-paper",
    "white-desk",
    "patterned-desk",
    "cluttered",
    "stack",
    "booklet",
    "creased",
    "thumb",
    "covered-corner",
    "dog-ear",
    "torn",
    "corner-out",
    "blurred",
  ] as const)("locates the corners in a %s scene", async (kind) => {
    expect(await measureCornerErrorMm({ seed, kind })).toBeLessThan(MAX_CORNER_ERROR_MM);
  });

  it("prefers a faint paper edge to a bold printed border", async () => {
    const sheet = { layout: "table", draw: drawBorder } as const;
    expect(await measureCornerErrorMm({ seed, kind: "white-desk", sheet })).toBeLessThan(
      MAX_CORNER_ERROR_MM,
    );
  });

  it("does not take ruling for the top sheet of a pile", async () => {
    expect(
      await measureCornerErrorMm({ seed, kind: "tilt30", sheet: { draw: drawRuling } }),
    ).toBeLessThan(MAX_CORNER_ERROR_MM);
  });

  it("locates a page that misses the centre of the photo", async () => {
    const options = { seed, desk: "dark", fill: 0.4, clutterCount: 0 } as const;
    const { corners, height } = await renderPhoto(options);
    const top = Math.min(...corners!.map(({ y }) => y));
    const shift = { x: 0, y: 0.53 - top / height };
    expect(await measureCornerErrorMm({ ...options, shift })).toBeLessThan(MAX_CORNER_ERROR_MM);
  });

  it("returns null for a bordered table on a page that overfills the frame", async () => {
    const photo = await renderPhoto({
      seed,
      kind: "overfill",
      sheet: { layout: "table", draw: drawBorder },
    });
    expect(await findOutline(photo)).toBeNull();
  });

  it("returns null for a desk with no page", async () => {
    expect(await findOutline(await renderPhoto({ seed, kind: "no-page" }))).toBeNull();
  });

  it("flags the one side that the frame cuts", async () => {
    const outline = await findOutline(await renderPhoto({ seed, kind: "side-out" }));
    expect(outline?.sides.filter((side) => side.isCutByFrame)).toHaveLength(1);
  });

  it("measures the bow of a booklet's top edge", async () => {
    const photo = await renderPhoto({ seed, kind: "booklet", bowMm: 5, tilt: 0 });
    const outline = await findOutline(photo);
    const bowMm = Math.max(...outline!.sides[0].bow) / getPixelsPerMm(photo.corners!);
    expect(Math.abs(bowMm - 5)).toBeLessThan(1);
  });

  it("reports no bow where thumbs cover a straight edge", async () => {
    const outline = await findOutline(await renderPhoto({ seed, hand: "two-thumbs" }));
    expect(new Set(outline?.sides.flatMap((side) => side.bow))).toEqual(new Set([0]));
  });

  it("locates the corners in the preview pass", async () => {
    const photo = await renderPhoto({ seed, kind: "shadow" });
    expect(getCornerErrorMm(await findOutline(photo, "preview"), photo.corners)).toBeLessThan(
      MAX_CORNER_ERROR_MM,
    );
  });
});

describe("a faint, tilted line near the bottom edge", () => {
  const drawTiltedLine: NonNullable<SheetOptions["draw"]> = (context, { widthMm, heightMm }) => {
    context.strokeStyle = "#ddd";
    context.lineWidth = 0.6;
    context.beginPath();
    context.moveTo(0, heightMm - 9);
    context.lineTo(widthMm, heightMm - 15);
    context.stroke();
  };
  const measureWith = (draw: SheetOptions["draw"]) =>
    measureCornerErrorMm({
      seed: 1,
      desk: "dark",
      sheet: { layout: "nearly-blank", footer: null, draw },
    });

  it("is taken for a sheet's edge when the paper beyond it is blank", async () => {
    expect(await measureWith(drawTiltedLine)).toBeCloseTo(15, -1);
  });

  it("is not cropped to when a pencil answer lies beyond it", async () => {
    const errorMm = await measureWith((context, paper) => {
      drawTiltedLine(context, paper);
      drawHandwriting(context, "so x = 42", 120, paper.heightMm - 4, {
        face: "kalam",
        color: "#aaa",
      });
    });
    expect(errorMm).toBeLessThan(MAX_CORNER_ERROR_MM);
  });
});

it("returns null for a faint box in A4 proportions with writing outside it", async () => {
  const draw: SheetOptions["draw"] = (context) => {
    context.strokeStyle = "#eee";
    context.lineWidth = 1;
    context.strokeRect(35, 45, 140, 198);
    drawHandwriting(context, "so x = 42", 90, 254, { face: "kalam", color: "#bbb" });
  };
  const sheet = { layout: "blank", marker: null, draw } as const;
  expect(await findOutline(await renderPhoto({ seed: 1, kind: "overfill", sheet }))).toBeNull();
});

it("orders the corners clockwise from the top left of the photo", async () => {
  const photo = await renderPhoto({ seed: 1, rotation: 180 });
  const outline = await findOutline(photo);
  const quadrants = outline?.corners.map(
    ({ x, y }) =>
      `${y < photo.height / 2 ? "top" : "bottom"} ${x < photo.width / 2 ? "left" : "right"}`,
  );
  expect(quadrants).toEqual(["top left", "top right", "bottom right", "bottom left"]);
});

describe("an image without structure", () => {
  it.each([
    [1, 1],
    [800, 2],
    [800, 130],
    [64, 64],
    [800, 800],
  ])("gives null for %i×%i pixels of noise", async (width, height) => {
    const random = createRandom(1, "noise");
    const data = new Uint8Array(width * height * 4).map((_, index) =>
      index % 4 === 3 ? 255 : random.integer(0, 255),
    );
    expect(await findOutline({ data, width, height })).toBeNull();
  });

  it.each([0, 255])("gives null for the uniform level %i", async (level) => {
    expect(
      await findOutline({
        data: new Uint8Array(600 * 800 * 4).fill(level),
        width: 600,
        height: 800,
      }),
    ).toBeNull();
  });
});
