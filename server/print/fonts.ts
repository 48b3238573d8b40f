import { readFile } from "node:fs/promises";

import type { Font } from "harfbuzzjs";

/** Glyph coordinates and advances are in thousandths of an em. */
export const UNITS_PER_EM = 1000;
const FONT_WEIGHT = 500;

// prettier-ignore
const VARIABLE_FONT_SCRIPTS = [
  "arabic", "hebrew", "armenian", "georgian", "ethiopic", "syriac", "thaana",
  "bengali", "gurmukhi", "gujarati", "oriya", "tamil", "telugu", "kannada", "malayalam",
  "sinhala", "ol-chiki", "meetei-mayek", "thai", "lao", "khmer",
  "canadian-aboriginal", "cherokee", "sc", "tc", "jp", "kr",
];
const STATIC_FONT_SCRIPTS = ["myanmar", "tifinagh", "nko", "mongolian"];
const JAPANESE_PACKAGE = "@fontsource-variable/noto-sans-jp";

/** In fallback order. The first covers Latin, Greek, Cyrillic and Devanagari. */
const FONT_PACKAGES = [
  "@fontsource-variable/noto-sans",
  ...VARIABLE_FONT_SCRIPTS.map((script) => `@fontsource-variable/noto-sans-${script}`),
  ...STATIC_FONT_SCRIPTS.map((script) => `@fontsource/noto-sans-${script}`),
  "@fontsource-variable/noto-serif-tibetan",
];

export interface LoadedFont {
  font: Font;
  codePoints: Set<number>;
}

/** Fontsource splits a family into files by Unicode range, so only those in use are loaded. */
interface FontSubset {
  packageName: string;
  fileName: string;
  ranges: { first: number; last: number }[];
  loadedFont?: Promise<LoadedFont>;
}

let subsetIndex: Promise<FontSubset[]> | undefined;

/** Parses a CSS `unicode-range` value such as "U+0600-06FF,U+204F". */
function parseUnicodeRanges(value: string): FontSubset["ranges"] {
  return value.split(",").map((range) => {
    const [first, last = first] = range.replace("U+", "").split("-");
    return { first: parseInt(first, 16), last: parseInt(last, 16) };
  });
}

async function listSubsets(packageName: string): Promise<FontSubset[]> {
  const [scope, family] = packageName.split("/");
  const weight = scope === "@fontsource-variable" ? "wght" : "400";
  const json = await readFile(require.resolve(`${packageName}/unicode.json`), "utf8");
  return Object.entries<string>(JSON.parse(json)).map(([subsetName, ranges]) => ({
    packageName,
    fileName: `${family}-${subsetName.replace(/[[\]]/g, "")}-${weight}-normal.woff2`,
    ranges: parseUnicodeRanges(ranges),
  }));
}

async function loadFont({ packageName, fileName }: FontSubset): Promise<LoadedFont> {
  const harfbuzz = await import("harfbuzzjs");
  const { default: decompress } = await import("woff2-encoder/decompress");
  const woff2 = await readFile(require.resolve(`${packageName}/files/${fileName}`));
  const face = new harfbuzz.Face(new harfbuzz.Blob(await decompress(woff2)));
  const font = new harfbuzz.Font(face);
  font.setScale(UNITS_PER_EM, UNITS_PER_EM);
  font.setVariations([new harfbuzz.Variation("wght", FONT_WEIGHT)]);
  return { font, codePoints: new Set(face.collectUnicodes()) };
}

export function hasGlyphs(font: LoadedFont, codePoints: readonly number[]): boolean {
  return codePoints.every((codePoint) => font.codePoints.has(codePoint));
}

/**
 * Returns the first font that covers all of `codePoints`, or null. `isJapanese` selects the
 * Japanese forms of Han characters instead of the Chinese ones.
 */
export async function findFont(
  codePoints: readonly number[],
  isJapanese: boolean,
): Promise<LoadedFont | null> {
  subsetIndex ??= Promise.all(FONT_PACKAGES.map(listSubsets)).then((lists) => lists.flat());
  const subsets = await subsetIndex;
  const preferred = isJapanese
    ? subsets.filter(({ packageName }) => packageName === JAPANESE_PACKAGE)
    : [];
  const [codePoint] = codePoints;
  for (const subset of [...preferred, ...subsets]) {
    if (!subset.ranges.some(({ first, last }) => codePoint >= first && codePoint <= last)) continue;
    const font = await (subset.loadedFont ??= loadFont(subset));
    if (hasGlyphs(font, codePoints)) return font;
  }
  return null;
}
