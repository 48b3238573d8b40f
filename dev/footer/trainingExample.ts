import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

import {
  type Face,
  type FontVariant,
  loadFont,
  TRAINING_FACES,
  TRAINING_HANDWRITING_FACES,
} from "@/dev/scenes/fonts";
import type { Random } from "@/dev/scenes/random";
import type { LineStyle } from "@/vision/footer/classes";
import type { Sequence } from "@/vision/footer/network";
import { CROP_HEIGHT, CROP_PADDING, normalizeLine } from "@/vision/footer/normalizeLine";

import { degradeCrop } from "./degradeCrop";
import { drawGraphics, drawPenText, measurePenText } from "./penStrokes";
import {
  createDistractorText,
  createFooterText,
  createNumber,
  createWords,
  encodeLabels,
} from "./trainingText";

export interface TrainingExample {
  input: Sequence;
  style: LineStyle;
  /** Null unless the line is upright print. */
  labels: number[] | null;
}

/** Something to draw, whose ink fills a box with its top-left at the origin. */
interface Drawing {
  width: number;
  height: number;
  draw(context: SKRSContext2D): void;
}

const FONT_SIZE_PX = 40;
const STROKE_HEIGHT_PX = 28;
const MAX_CROP_WIDTH = 260;
const LIGHT_FACES: Face[] = [
  "jost",
  "lato",
  "montserrat",
  "open-sans",
  "source-sans-3",
  "source-serif-4",
  "spectral",
];
const REGULAR_ONLY_FACES: Face[] = ["didact-gothic", "questrial"];
const UPRIGHT_ONLY_FACES: Face[] = [
  ...REGULAR_ONLY_FACES,
  "inconsolata",
  "lexend",
  "manrope",
  "oswald",
  "outfit",
  "quicksand",
];
const BOLD_FACES = TRAINING_FACES.filter((face) => !REGULAR_ONLY_FACES.includes(face));
const ITALIC_FACES = TRAINING_FACES.filter((face) => !UPRIGHT_ONLY_FACES.includes(face));

const context = createCanvas(MAX_CROP_WIDTH, CROP_HEIGHT).getContext("2d");

export function createTrainingExample(random: Random): TrainingExample {
  for (;;) {
    const { style, drawing, text } = createContent(random);
    const isInverted = style === "invertedPrint" || style === "invertedHandwriting";
    const { coverage, width, isClipped } = rasterizeDrawing(drawing, isInverted, random);
    const input = normalizeLine(degradeCrop(coverage, width, CROP_HEIGHT, random));
    if (input) return { input, style, labels: text && !isClipped ? encodeLabels(text) : null };
  }
}

function createContent(random: Random): { style: LineStyle; drawing: Drawing; text?: string } {
  const percentile = random.float(0, 100);
  if (percentile < 63) {
    const createText =
      percentile < 41 ? createFooterText : percentile < 57 ? createDistractorText : createWords;
    const text = createText(random);
    return { style: "print", drawing: createPrint(text, random), text };
  }
  if (percentile < 76) {
    const createText =
      percentile < 67 ? createFooterText : percentile < 69 ? createDistractorText : createWords;
    return { style: "invertedPrint", drawing: createPrint(createText(random), random) };
  }
  if (percentile < 89) return { style: "handwriting", drawing: createHandwrittenNumber(random) };
  if (percentile < 94) {
    const style = random.pick(["handwriting", "invertedHandwriting"] as const);
    return { style, drawing: createHandwriting(createWords(random), random) };
  }
  return {
    style: "other",
    drawing: random.pick([createGraphics, createSidewaysNumber, createSidewaysLines])(random),
  };
}

function createPrint(text: string, random: Random): Drawing {
  const percentile = random.float(0, 100);
  if (percentile < 6)
    return createTextDrawing(text, random.pick(LIGHT_FACES), "300-normal", random);
  if (percentile < 26)
    return createTextDrawing(text, random.pick(BOLD_FACES), "700-normal", random);
  if (percentile < 36)
    return createTextDrawing(text, random.pick(ITALIC_FACES), "400-italic", random);
  return createTextDrawing(text, random.pick(TRAINING_FACES), "400-normal", random);
}

function createHandwriting(text: string, random: Random): Drawing {
  return createTextDrawing(text, random.pick(TRAINING_HANDWRITING_FACES), "400-normal", random);
}

function createHandwrittenNumber(random: Random): Drawing {
  if (random.boolean(0.65))
    return createHandwriting(random.pick([createNumber, createFooterText])(random), random);
  const [first, second] = [createNumber(random), createNumber(random)];
  const text = random.pick([first, first, first, `${first}/${second}`, `-${first}-`]);
  return {
    width: measurePenText(text, STROKE_HEIGHT_PX),
    height: STROKE_HEIGHT_PX,
    draw: (target) => drawPenText(target, random, text, STROKE_HEIGHT_PX),
  };
}

function createGraphics(random: Random): Drawing {
  const width = STROKE_HEIGHT_PX * random.float(0.3, 2);
  return {
    width,
    height: STROKE_HEIGHT_PX,
    draw: (target) => drawGraphics(target, random, width, STROKE_HEIGHT_PX),
  };
}

function createSidewaysNumber(random: Random): Drawing {
  const upright = createPrint(createNumber(random), random);
  return {
    width: upright.height,
    height: upright.width,
    draw(target) {
      target.translate(upright.height / 2, upright.width / 2);
      target.rotate((random.sign() * Math.PI) / 2);
      target.translate(-upright.width / 2, -upright.height / 2);
      upright.draw(target);
    },
  };
}

/** One glyph from each of several lines, as the line finder groups them on a sideways page. */
function createSidewaysLines(random: Random): Drawing {
  const createGlyph = random.pick([createPrint, createHandwriting]);
  const pitch = STROKE_HEIGHT_PX * random.float(1.3, 2.6);
  const lineCount = random.integer(3, 4);
  return {
    width: pitch * lineCount,
    height: STROKE_HEIGHT_PX,
    draw(target) {
      const direction = random.sign();
      target.translate(0, STROKE_HEIGHT_PX / 2);
      target.rotate((direction * Math.PI) / 2);
      for (let index = 0; index < lineCount; index++) {
        const glyph = createGlyph(createWords(random).slice(-random.integer(1, 3)), random);
        target.save();
        target.translate(-glyph.width / 2, -direction * (index + 0.5) * pitch - glyph.height / 2);
        glyph.draw(target);
        target.restore();
      }
    },
  };
}

function createTextDrawing(
  text: string,
  face: Face,
  variant: FontVariant,
  random: Random,
): Drawing {
  context.font = loadFont(face, FONT_SIZE_PX, variant);
  context.letterSpacing = `${(random.boolean(0.04) ? random.float(2, 8) : random.float(-1, 1.5)).toFixed(1)}px`;
  context.wordSpacing = `${random.float(-1, 5).toFixed(1)}px`;
  const metrics = context.measureText(text);
  const [x, y] = [metrics.actualBoundingBoxLeft, metrics.actualBoundingBoxAscent];
  return {
    width: x + metrics.actualBoundingBoxRight,
    height: y + metrics.actualBoundingBoxDescent,
    draw(target) {
      target.fillText(text, x, y);
      target.lineWidth = random.float(0.2, 1.2);
      if (random.boolean(0.15)) target.strokeText(text, x, y);
    },
  };
}

/** Frames `drawing` as loosely as the line finder does, with a slight slope and stretch. */
function rasterizeDrawing(drawing: Drawing, isInverted: boolean, random: Random) {
  const lineHeight = CROP_HEIGHT / (1 + 2 * CROP_PADDING.y);
  const scaleY = (lineHeight * random.float(0.74, 1.06)) / drawing.height;
  const scaleX = scaleY * random.float(0.82, 1.2);
  const fullWidth = Math.round(
    drawing.width * scaleX + 2 * lineHeight * CROP_PADDING.x * random.pick([0.4, 0.4, 0.4, 1]),
  );
  const width = Math.min(fullWidth, MAX_CROP_WIDTH);

  context.clearRect(0, 0, MAX_CROP_WIDTH, CROP_HEIGHT);
  context.save();
  context.translate(width / 2 + random.float(-2, 2), CROP_HEIGHT / 2 + random.float(-1.5, 1.5));
  const slope = random.float(-1, 1) * random.float(0, Math.min(0.08, 6 / width));
  context.rotate(slope + (isInverted ? Math.PI : 0));
  context.transform(scaleX, 0, scaleY * random.float(-0.06, 0.06), scaleY, 0, 0);
  context.translate(-drawing.width / 2, -drawing.height / 2);
  context.lineJoin = "round";
  drawing.draw(context);
  context.restore();
  // A rule just above or below the line, and a speck of toner.
  if (random.boolean(0.06))
    context.fillRect(0, random.pick([0, CROP_HEIGHT - 4]) + random.float(0, 3), width, 1.2);
  if (random.boolean(0.1))
    context.fillRect(random.float(0, width), random.float(0, CROP_HEIGHT), 1.6, 1.6);

  const { data } = context.getImageData(0, 0, width, CROP_HEIGHT);
  const coverage = new Float32Array(width * CROP_HEIGHT);
  for (let index = 0; index < coverage.length; index++) coverage[index] = data[index * 4 + 3] / 255;
  return { coverage, width, isClipped: fullWidth > width };
}
