// Renders the app's icons from the mark: `npm run icons`.

import path from "node:path";

import sharp from "sharp";

import { MARK_PATHS, MARK_VIEW_BOX_SIZE } from "@/theme/mark";
import { PALETTES } from "@/theme/palette";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/images");

interface IconSpec {
  fileName: string;
  size: number;
  /** The mark's share of the icon's width. */
  markFraction: number;
  color: string;
  background?: string;
}

// Android masks an adaptive icon down to a circle of 66/108 of its width.
const ADAPTIVE_MARK_FRACTION = 0.48;

const ICONS: IconSpec[] = [
  {
    fileName: "icon.png",
    size: 1024,
    markFraction: 0.68,
    color: PALETTES.dark.accent,
    background: PALETTES.dark.page,
  },
  {
    fileName: "adaptive-icon.png",
    size: 1024,
    markFraction: ADAPTIVE_MARK_FRACTION,
    color: PALETTES.dark.accent,
  },
  {
    fileName: "monochrome-icon.png",
    size: 1024,
    markFraction: ADAPTIVE_MARK_FRACTION,
    color: "#ffffff",
  },
  { fileName: "splash-icon.png", size: 1024, markFraction: 0.7, color: PALETTES.light.accent },
  { fileName: "favicon.png", size: 64, markFraction: 1, color: PALETTES.light.accent },
];

function createSvg({ size, markFraction, color }: IconSpec): string {
  const viewBoxSize = MARK_VIEW_BOX_SIZE / markFraction;
  const origin = (MARK_VIEW_BOX_SIZE - viewBoxSize) / 2;
  const viewBox = [origin, origin, viewBoxSize, viewBoxSize].join(" ");
  const paths = MARK_PATHS.map(({ d, opacity }) => `<path d="${d}" opacity="${opacity}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${viewBox}" fill="${color}" fill-rule="evenodd">${paths.join("")}</svg>`;
}

async function writeIcons(): Promise<void> {
  for (const icon of ICONS) {
    await sharp(Buffer.from(createSvg(icon)))
      // The App Store rejects an icon with an alpha channel.
      .flatten(icon.background !== undefined && { background: icon.background })
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
  }
}

void writeIcons();
