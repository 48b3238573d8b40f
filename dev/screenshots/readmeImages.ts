import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createCanvas, loadImage } from "@napi-rs/canvas";

import { REPOSITORY_ROOT } from "@/dev/start/expoCli";
import { PALETTES } from "@/theme/palette";

import { DEFAULT_VARIANT } from "./variants";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "docs/images");
const MARGIN = 10;
const CORNER_RADIUS = 36;

const README_IMAGES = [
  {
    fileName: "app-dark.webp",
    variantName: "phone-dark",
    stateNames: ["sessions", "class-list", "student", "camera", "camera-wrong-paper"],
  },
  {
    fileName: "app-light.webp",
    variantName: "phone-light",
    stateNames: ["sign-in", "review-flagged", "adjust-corners", "hand-back", "uploads-sending"],
  },
];

/** Writes the README's pictures from the screenshots in `screenshotDirectory`. */
export async function writeReadmeImages(screenshotDirectory: string): Promise<void> {
  const { width, height } = DEFAULT_VARIANT.viewport;
  const cellWidth = width + 2 * MARGIN;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const { fileName, variantName, stateNames } of README_IMAGES) {
    const canvas = createCanvas(stateNames.length * cellWidth, height + 2 * MARGIN);
    const context = canvas.getContext("2d");
    context.strokeStyle = PALETTES.light.muted;
    context.lineWidth = 4;

    for (const [index, stateName] of stateNames.entries()) {
      const screenshot = await loadImage(
        path.join(screenshotDirectory, variantName, `${stateName}.png`),
      );
      const x = index * cellWidth + MARGIN;
      context.save();
      context.beginPath();
      context.roundRect(x, MARGIN, width, height, CORNER_RADIUS);
      context.stroke();
      context.clip();
      context.drawImage(screenshot, x, MARGIN, width, height);
      context.restore();
    }
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await canvas.encode("webp", 88));
  }
}
