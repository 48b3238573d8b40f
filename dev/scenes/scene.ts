import sharp from "sharp";

import type { Quad } from "@/vision/types";

import { createCamera, getBounds, projectPage } from "./camera";
import type { PaperSize } from "./codes";
import { compositeLayers, type Layer } from "./compositor";
import { createDeskLayer } from "./desk";
import { createHandLayers } from "./hands";
import { readSharp, type RgbaImage, toSharp } from "./image";
import { applyGlare, applyLighting } from "./lighting";
import { createPaperLayer } from "./paper";
import { createRandom } from "./random";
import {
  applyDefocus,
  applyMotionBlur,
  applyNoise,
  encodeJpeg,
  type ExifOrientation,
} from "./sensor";
import { resolveSettings, type SceneKind, type SceneSettings } from "./settings";
import { renderSheet } from "./sheet";

/** A result of `renderSheet`, raw RGBA pixels, or the bytes of a PNG or JPEG file. */
export type PageImage = RgbaImage | Uint8Array;

export interface SceneOptions extends Partial<SceneSettings> {
  page: PageImage;
  /** Selects the desk, the light and the camera's pose. */
  seed: number;
  /** A preset of `SceneSettings`. Default: "plain". */
  kind?: SceneKind;
  /** The facing page, or the sheet under a fold or in the pile. Default: an uncoded sheet. */
  otherPage?: PageImage;
  /** The size after `exifOrientation` is applied. Default: 1500 × 2000. */
  width?: number;
  height?: number;
  exifOrientation?: ExifOrientation;
  /** From 1 to 100. Default: 88. */
  jpegQuality?: number;
  /** Varies the sensor noise alone, as between two frames of a steady view. Default: `seed`. */
  noiseSeed?: number;
}

export interface SceneTruth {
  width: number;
  height: number;
  /**
   * Clockwise from the page's own top-left corner, after EXIF orientation. They may lie outside
   * the frame. Null if the page is absent or overfills the frame.
   */
  corners: Quad | null;
  settings: SceneSettings;
}

export interface Scene extends SceneTruth {
  jpeg: Buffer;
}

const PAGE_LONG_SIDE_MM = 297;
/** Bilinear sampling aliases if a texture has more than this many pixels per frame pixel. */
const MAX_MINIFICATION = 1.6;

/** Photographs a flat page on a desk. Equal options give equal bytes. */
export async function renderScene(options: SceneOptions): Promise<Scene> {
  const frame = await renderScenePixels(options);
  const jpeg = await encodeJpeg(frame, options.jpegQuality ?? 88, options.exifOrientation ?? 1);
  const { width, height, corners, settings } = frame;
  return { jpeg, width, height, corners, settings };
}

/** Like `renderScene`, but returns RGBA pixels and ignores the JPEG options. */
export async function renderScenePixels(options: SceneOptions): Promise<SceneTruth & RgbaImage> {
  const {
    page,
    otherPage,
    seed,
    kind = "plain",
    width = 1500,
    height = 2000,
    ...overrides
  } = options;
  const settings = resolveSettings(seed, kind, overrides);
  const size = { width, height };
  const pagePixels = await decodePage(page);
  const paper = getPaperSize(pagePixels);
  const camera = createCamera(createRandom(seed, "camera"), settings, paper, size);
  const corners = projectPage(camera, paper);
  const pixelsPerMm = getPerimeter(corners) / (2 * (paper.widthMm + paper.heightMm));

  const layers = createHandLayers(createRandom(seed, "hands"), settings, paper);
  if (settings.framing !== "no-page") {
    layers.push(
      createPaperLayer(seed, await limitResolution(pagePixels, pixelsPerMm), paper, settings),
    );
    layers.push(...(await createOtherSheetLayers(seed, otherPage, paper, pixelsPerMm, settings)));
  }
  layers.push(createDeskLayer(seed, settings, paper, camera, size));

  let frame = compositeLayers(layers, camera, size);
  applyLighting(frame, createRandom(seed, "light"), settings);
  if (settings.hasGlare) applyGlare(frame, createRandom(seed, "glare"), getBounds(corners));
  frame = await applyDefocus(frame, settings.defocusMm * pixelsPerMm);
  frame = applyMotionBlur(frame, createRandom(seed, "motion"), settings.motionBlurMm * pixelsPerMm);
  applyNoise(frame, createRandom(options.noiseSeed ?? seed, "noise"), settings.noise);

  const hasOutline = settings.framing !== "no-page" && settings.framing !== "overfill";
  return { ...frame, corners: hasOutline ? corners : null, settings };
}

/** Creates the facing page, the sheet under a fold and the pile, front to back. */
async function createOtherSheetLayers(
  seed: number,
  otherPage: PageImage | undefined,
  paper: PaperSize,
  pixelsPerMm: number,
  settings: SceneSettings,
): Promise<Layer[]> {
  const { gutter, pileCount } = settings;
  const isUnderFold = settings.cornerDamage === "folded-under";
  if (!gutter && !isUnderFold && pileCount === 0) return [];

  const isLandscape = paper.widthMm > paper.heightMm;
  const pixels = await decodePage(otherPage ?? renderSheet({ seed: seed + 1, isLandscape }));
  const otherPaper = getPaperSize(pixels);
  const sheet = createPaperLayer(seed, await limitResolution(pixels, pixelsPerMm), otherPaper, {
    ...settings,
    cornerDamage: null,
    gutter: gutter && (gutter === "left" ? "right" : "left"),
  });

  const layers = isUnderFold ? [sheet] : [];
  if (gutter) {
    const distance = (paper.widthMm + otherPaper.widthMm) / 2;
    layers.push({ ...sheet, center: { x: gutter === "left" ? -distance : distance, y: 0 } });
  }
  const random = createRandom(seed, "pile");
  const spread = settings.cornerDamage === "stapled" ? 2 : random.float(3, 10);
  for (let index = 0; index < pileCount; index++) {
    const center = { x: random.float(-spread, spread), y: random.float(-spread, spread) };
    layers.push({ ...sheet, center, rotation: random.float(-spread, spread) / 2 });
  }
  return layers;
}

async function decodePage(page: PageImage): Promise<RgbaImage> {
  return "width" in page ? page : readSharp(sharp(page).flatten({ background: "#fff" }));
}

function getPaperSize({ width, height }: RgbaImage): PaperSize {
  const mmPerPixel = PAGE_LONG_SIDE_MM / Math.max(width, height);
  return { widthMm: width * mmPerPixel, heightMm: height * mmPerPixel };
}

async function limitResolution(page: RgbaImage, pixelsPerMm: number): Promise<RgbaImage> {
  const maxWidth = Math.round(getPaperSize(page).widthMm * pixelsPerMm * MAX_MINIFICATION);
  return page.width <= maxWidth ? page : readSharp(toSharp(page).resize(maxWidth));
}

function getPerimeter(corners: Quad): number {
  return corners.reduce((sum, corner, index) => {
    const next = corners[(index + 1) % 4];
    return sum + Math.hypot(next.x - corner.x, next.y - corner.y);
  }, 0);
}
