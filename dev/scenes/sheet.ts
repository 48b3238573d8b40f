import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

import { parseMarker } from "@/rules/marker";

import { type CodeOptions, drawCode, type PaperSize } from "./codes";
import {
  type FontVariant,
  HANDWRITING_FACES,
  type HandwritingFace,
  HELD_OUT_FACES,
  type PrintFace,
} from "./fonts";
import { readCanvas, type RgbaImage } from "./image";
import { createRandom } from "./random";
import {
  drawBody,
  drawColoredMarks,
  drawEdgeWriting,
  MARGIN_MM,
  type Regions,
  type SheetCanvas,
  type SheetLayout,
} from "./sheetBody";
import { drawText } from "./text";

export interface FooterOptions {
  text: string;
  /** Default: the sheet's face. */
  face?: PrintFace;
  variant?: FontVariant;
  /** Default: 11. */
  sizePt?: number;
  /** Default: "center". */
  align?: "left" | "center" | "right";
  /** Distance from the baseline to the bottom edge. Default: 14. */
  bottomMm?: number;
  color?: string;
}

export interface SheetOptions {
  /** Selects the faces, the questions and the answers. */
  seed: number;
  /** The page's QR code, such as "MTH7B2|4|12". Default: none. */
  marker?: string | CodeOptions | null;
  /** Further QR codes: a second marker, a URL, a malformed marker. */
  extraCodes?: CodeOptions[];
  /** Default: "Page N of M" if `marker` is a valid marker, otherwise none. */
  footer?: string | FooterOptions | null;
  title?: string;
  /** Default: "questions". "blank" leaves out the heading too. */
  layout?: SheetLayout;
  paper?: "a4" | "letter";
  isLandscape?: boolean;
  face?: PrintFace;
  handwritingFace?: HandwritingFace;
  /** How much darker than the paper a pencil stroke is, from 0 to 1. Default: 0.2 to 0.4. */
  pencilDarkness?: number;
  /** Adds red, green and blue ink and a highlighter stroke. */
  hasColoredMarks?: boolean;
  /** Adds writing 4 mm from each edge. */
  hasEdgeWriting?: boolean;
  /** Pixels on the long side. Default: 2000. */
  longSide?: number;
  /** Runs last, on a context scaled to millimetres. ./text has helpers for text. */
  draw?: (context: SKRSContext2D, paper: PaperSize) => void;
}

/** A flat page. Pass it to `renderScene`, or to `encodePng` in ./image. */
export interface Sheet extends RgbaImage, PaperSize {
  /** Where each kind of writing lies, in fractions of the sheet's width and height. */
  regions: Regions;
}

const PAPER_SIDES_MM = { a4: [210, 297], letter: [215.9, 279.4] };

/** Renders a printed exam page with handwritten answers. Equal options give equal pixels. */
export function renderSheet(options: SheetOptions): Sheet {
  const { seed, paper = "a4", layout = "questions", longSide = 2000 } = options;
  const [shortMm, longMm] = PAPER_SIDES_MM[paper];
  const [widthMm, heightMm] = options.isLandscape ? [longMm, shortMm] : [shortMm, longMm];
  const pixelsPerMm = longSide / longMm;
  const canvas = createCanvas(
    Math.round(widthMm * pixelsPerMm),
    Math.round(heightMm * pixelsPerMm),
  );
  const context = canvas.getContext("2d");
  context.fillStyle = "#fff";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(pixelsPerMm, pixelsPerMm);

  const sheet: SheetCanvas = {
    context,
    widthMm,
    heightMm,
    random: createRandom(seed, "sheet"),
    face: options.face ?? createRandom(seed, "face").pick(HELD_OUT_FACES),
    handwritingFace:
      options.handwritingFace ?? createRandom(seed, "handwriting").pick(HANDWRITING_FACES),
    pencilDarkness: options.pencilDarkness ?? createRandom(seed, "pencil").float(0.2, 0.4),
  };
  const regions = {
    ...drawBody(sheet, layout, options.title),
    ...(options.hasColoredMarks && drawColoredMarks(sheet)),
    ...(options.hasEdgeWriting && drawEdgeWriting(sheet)),
  };

  const marker = typeof options.marker === "string" ? { text: options.marker } : options.marker;
  const footer = options.footer === undefined ? getDefaultFooter(marker?.text) : options.footer;
  if (footer) drawFooter(sheet, typeof footer === "string" ? { text: footer } : footer);
  if (marker) drawCode(context, sheet.random, sheet, marker);
  for (const code of options.extraCodes ?? []) {
    drawCode(context, sheet.random, sheet, { position: "bottom-left", ...code });
  }
  context.fillStyle = "#000";
  options.draw?.(context, { widthMm, heightMm });

  return { ...readCanvas(canvas), widthMm, heightMm, regions: normalizeRegions(regions, sheet) };
}

function getDefaultFooter(markerText = ""): string | null {
  const marker = parseMarker(markerText);
  return marker && `Page ${marker.pageNo} of ${marker.pageCount}`;
}

function drawFooter(sheet: SheetCanvas, footer: FooterOptions): void {
  const {
    text,
    face = sheet.face,
    sizePt = 11,
    align = "center",
    bottomMm = 14,
    variant,
    color,
  } = footer;
  const x = { left: MARGIN_MM, center: sheet.widthMm / 2, right: sheet.widthMm - MARGIN_MM }[align];
  drawText(sheet.context, text, x, sheet.heightMm - bottomMm, {
    face,
    sizePt,
    align,
    variant,
    color,
  });
}

function normalizeRegions(regions: Regions, { widthMm, heightMm }: PaperSize): Regions {
  return Object.fromEntries(
    Object.entries(regions).map(([name, [left, top, right, bottom]]) => [
      name,
      [left / widthMm, top / heightMm, right / widthMm, bottom / heightMm],
    ]),
  );
}
