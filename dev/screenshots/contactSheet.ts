import { writeFile } from "node:fs/promises";
import path from "node:path";

import { createCanvas, GlobalFonts, loadImage } from "@napi-rs/canvas";

import type { Variant } from "./variants";

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;
const GAP = 16;
const CAPTION_HEIGHT = 32;
const CAPTION_FONT_PATH = path.join(__dirname, "../../assets/fonts/GoogleSansFlex-Medium.ttf");

/** Tiles the screenshots of one variant into `<outputDirectory>/<variant>-<n>.jpg`. */
export async function writeContactSheets(
  imagePaths: string[],
  { name, viewport }: Variant,
  outputDirectory: string,
): Promise<void> {
  GlobalFonts.registerFromPath(CAPTION_FONT_PATH, "Caption");
  const cellWidth = viewport.width + GAP;
  const cellHeight = viewport.height + CAPTION_HEIGHT;

  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const sheetPaths = imagePaths.slice(start, start + IMAGES_PER_SHEET);
    const rowCount = Math.ceil(sheetPaths.length / COLUMN_COUNT);
    const canvas = createCanvas(COLUMN_COUNT * cellWidth + GAP, rowCount * cellHeight + GAP);
    const context = canvas.getContext("2d");
    context.fillStyle = "#55575f";
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = "white";
    context.font = "17px Caption";

    for (const [index, imagePath] of sheetPaths.entries()) {
      const x = GAP + (index % COLUMN_COUNT) * cellWidth;
      const y = CAPTION_HEIGHT + Math.floor(index / COLUMN_COUNT) * cellHeight;
      context.fillText(path.basename(imagePath, ".png"), x, y - 7);
      context.drawImage(await loadImage(imagePath), x, y, viewport.width, viewport.height);
    }
    const fileName = `${name}-${start / IMAGES_PER_SHEET + 1}.jpg`;
    await writeFile(path.join(outputDirectory, fileName), await canvas.encode("jpeg", 90));
  }
}
