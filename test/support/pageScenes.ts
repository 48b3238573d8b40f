import sharp from "sharp";

import { createNodePageReader } from "@/dev/node/pageReader";
import { scanPhoto } from "@/dev/scan/scanPhoto";
import { renderScene, type SceneOptions } from "@/dev/scenes/scene";
import { renderSheet, type SheetOptions } from "@/dev/scenes/sheet";
import type { Box } from "@/dev/scenes/sheetBody";
import type { GrayImage } from "@/vision/types";

export const MARKER_TEXT = "MTH7B2|4|12";

type SceneOverrides = Partial<Omit<SceneOptions, "page">>;

/** Photographs a sheet that has `MARKER_TEXT` in its top right corner, unless overridden. */
export async function photographSheet(
  sheetOptions: Partial<SheetOptions> = {},
  sceneOptions: SceneOverrides = {},
) {
  const sheet = renderSheet({ seed: 1, marker: MARKER_TEXT, ...sheetOptions });
  return { sheet, ...(await renderScene({ page: sheet, seed: 1, ...sceneOptions })) };
}

export async function openPhoto(bytes: Uint8Array) {
  return (await createNodePageReader()).openPhoto(bytes);
}

export async function readSheet(...options: Parameters<typeof photographSheet>) {
  const photo = await openPhoto((await photographSheet(...options)).jpeg);
  return photo.readPage().finally(() => photo.dispose());
}

export async function previewSheet(...options: Parameters<typeof photographSheet>) {
  const scene = await photographSheet(...options);
  const photo = await openPhoto(scene.jpeg);
  return { scene, preview: await photo.readPreview().finally(() => photo.dispose()) };
}

/** Reads and renders a sheet. `stored` is the decoded page. */
export async function storeSheet(...options: Parameters<typeof photographSheet>) {
  const { sheet, jpeg } = await photographSheet(...options);
  const { reading, page } = await scanPhoto(await createNodePageReader(), jpeg);
  return { sheet, reading, page, stored: await decodeGray(page.jpeg) };
}

export async function decodeGray(jpeg: Uint8Array): Promise<GrayImage> {
  const { data, info } = await sharp(jpeg).greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/**
 * A percentile (0 is the darkest pixel) of the levels in `box`, which is in fractions of `image`.
 */
export function getLevel({ data, width, height }: GrayImage, box: Box, fraction: number): number {
  const [left, top, right, bottom] = box.map((value, index) =>
    Math.round(value * (index % 2 === 0 ? width : height)),
  );
  const rows = [];
  for (let y = top; y < bottom; y++) rows.push(data.subarray(y * width + left, y * width + right));
  const levels = Buffer.concat(rows).sort();
  return levels[Math.floor(fraction * (levels.length - 1))];
}

/** Converts a rectangle on a portrait A4 sheet from millimetres to fractions. */
export function createBoxMm(x: number, y: number, width: number, height: number): Box {
  return [x / 210, y / 297, (x + width) / 210, (y + height) / 297];
}

/** A `draw` option that fills rectangles, each given in millimetres as [x, y, width, height]. */
export function fillRectangles(color: string, ...rectangles: number[][]): SheetOptions["draw"] {
  return (context) => {
    context.fillStyle = color;
    for (const [x, y, width, height] of rectangles) context.fillRect(x, y, width, height);
  };
}
