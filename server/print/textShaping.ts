import createBidi from "bidi-js";
import type { SvgPathCommand } from "harfbuzzjs";

import { findFont, hasGlyphs, type LoadedFont } from "./fonts";

export interface PositionedGlyph {
  outline: SvgPathCommand[];
  x: number;
  y: number;
}

/** One line of text in font units, with its glyphs ordered from left to right. */
export interface ShapedText {
  text: string;
  glyphs: PositionedGlyph[];
  width: number;
}

/** A substring with one font and one direction. `start` is its UTF-16 offset in the line. */
interface TextRun {
  start: number;
  text: string;
  font: LoadedFont | null;
  bidiLevel: number;
}

const KANA_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter("und", { granularity: "grapheme" });

function listVisibleCodePoints(text: string): number[] {
  return [...text.replace(IGNORABLE_PATTERN, "")].map((character) => character.codePointAt(0)!);
}

/** Splits `text` into runs, in visual order. */
async function splitIntoRuns(text: string): Promise<TextRun[]> {
  const isJapanese = KANA_PATTERN.test(text);
  const embedding = bidi.getEmbeddingLevels(text);
  const runs: TextRun[] = [];
  let offset = 0;

  async function appendCluster(cluster: string): Promise<void> {
    const codePoints = listVisibleCodePoints(cluster);
    const lastRun = runs.at(-1);
    const font =
      lastRun?.font && hasGlyphs(lastRun.font, codePoints)
        ? lastRun.font
        : await findFont(codePoints, isJapanese);

    // A letter and its combining mark can be in different subsets of a family.
    if (font === null && codePoints.length > 1) {
      for (const character of cluster) await appendCluster(character);
      return;
    }

    const bidiLevel = embedding.levels[offset];
    if (lastRun?.font === font && lastRun.bidiLevel === bidiLevel) lastRun.text += cluster;
    else runs.push({ start: offset, text: cluster, font, bidiLevel });
    offset += cluster.length;
  }

  for (const { segment } of graphemeSegmenter.segment(text)) await appendCluster(segment);

  const visualOrder = bidi.getReorderedIndices(text, embedding);
  return runs.sort((a, b) => visualOrder.indexOf(a.start) - visualOrder.indexOf(b.start));
}

/** Whether the bundled fonts cover every visible character of `text`. */
export async function canShapeText(text: string): Promise<boolean> {
  const runs = await splitIntoRuns(text.normalize("NFC"));
  return runs.every((run) => run.font !== null || listVisibleCodePoints(run.text).length === 0);
}

/**
 * Applies the Unicode bidirectional algorithm, font fallback and OpenType shaping to one line.
 * Characters without a glyph are left out.
 */
export async function shapeText(text: string): Promise<ShapedText> {
  const harfbuzz = await import("harfbuzzjs");
  const shaped: ShapedText = { text, glyphs: [], width: 0 };

  for (const run of await splitIntoRuns(text.normalize("NFC"))) {
    if (run.font === null) continue;
    const { font } = run.font;
    const buffer = new harfbuzz.Buffer();
    buffer.addText(run.text);
    buffer.setDirection(run.bidiLevel % 2 === 1 ? harfbuzz.Direction.RTL : harfbuzz.Direction.LTR);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);

    const positions = buffer.getGlyphPositions();
    for (const [index, { codepoint: glyphId }] of buffer.getGlyphInfos().entries()) {
      const { xAdvance, xOffset, yOffset } = positions[index];
      const outline = font.glyphToJson(glyphId);
      shaped.glyphs.push({ outline, x: shaped.width + xOffset, y: yOffset });
      shaped.width += xAdvance;
    }
  }
  return shaped;
}
