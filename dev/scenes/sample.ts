import { formatMarker } from "@/rules/marker";
import type { Quad } from "@/vision/types";

import { type CodeOptions, CORNER_NAMES, type CornerName } from "./codes";
import { createRandomFooter } from "./footers";
import { createRandom, type Random } from "./random";
import { renderScene, type SceneOptions } from "./scene";
import { SCENE_KINDS, type SceneKind, type SceneSettings } from "./settings";
import { renderSheet, type Sheet, type SheetOptions } from "./sheet";
import type { Box } from "./sheetBody";

/** Kinds that are defined by what is printed on the sheet, rather than by how it is photographed. */
const SHEET_KINDS = [
  "footer-only",
  "footer-turned",
  "code-destroyed",
  "no-number",
  "small-code",
  "faded-code",
  "rotated-code",
  "stray-code",
  "twin-codes",
  "edge-writing",
  "faint-pencil",
  "nearly-blank",
  "landscape",
  "letter",
] as const;

export type SampleKind = SceneKind | (typeof SHEET_KINDS)[number];
export const SAMPLE_KINDS: SampleKind[] = [...SCENE_KINDS, ...SHEET_KINDS];

export interface SampleOptions extends Omit<SceneOptions, "page" | "otherPage" | "kind"> {
  kind: SampleKind;
}

export interface SampleTruth {
  kind: SampleKind;
  seed: number;
  width: number;
  height: number;
  corners: Quad | null;
  /** Null if the page number has to be typed. */
  readFrom: "code" | "footer" | null;
  marker: string | null;
  footer: string | null;
  pageNo: number | null;
  pageCount: number;
  /** The warning that the photo must raise. Null for a good shot. */
  defect: "blur" | "glare" | "cut-off" | "occlusion" | "conflicting-markers" | null;
  /** The pencil answer, in fractions of the sheet. */
  pencil: Box | null;
}

export interface Sample {
  jpeg: Buffer;
  sheet: Sheet;
  truth: SampleTruth;
}

const PAPERS = [
  { paperCode: "MTH7B2", pageCount: 12 },
  { paperCode: "ENG7A1", pageCount: 8 },
  { paperCode: "BIO9K4", pageCount: 20 },
  { paperCode: "HIS8Q6", pageCount: 64 },
];

const DEFECTS: Partial<Record<SampleKind, SampleTruth["defect"]>> = {
  blurred: "blur",
  "motion-blurred": "blur",
  glare: "glare",
  "side-out": "cut-off",
  hand: "occlusion",
  "fold-code": "conflicting-markers",
};

const UNCODED_KINDS: SampleKind[] = ["footer-only", "footer-turned", "no-number"];

/** Renders a random sheet in a random scene of one kind, with what a reader should find in it. */
export async function renderSample({ kind, ...options }: SampleOptions): Promise<Sample> {
  const { seed } = options;
  const random = createRandom(seed, "sample");
  const paper = random.pick(PAPERS);
  const pageNo = random.integer(1, paper.pageCount);
  const footer = createRandomFooter(random, pageNo, paper.pageCount);

  // Neither the code nor a damaged corner may cover the footer, or each other.
  const freeCorners = CORNER_NAMES.filter((name) => name !== `bottom-${footer.align}`);
  const codeCorner = random.pick(freeCorners);
  const spareCorner = random.pick(freeCorners.filter((name) => name !== codeCorner));
  const code = { text: formatMarker({ ...paper, pageNo, bookletId: null }), position: codeCorner };
  const otherCode = formatMarker({
    ...paper,
    pageNo: (pageNo % paper.pageCount) + 1,
    bookletId: null,
  });

  const sheet = renderSheet({
    seed,
    marker: UNCODED_KINDS.includes(kind) ? null : code,
    footer: kind === "no-number" ? null : footer,
    layout: random.pick(["questions", "questions", "boxed", "table"] as const),
    hasColoredMarks: random.boolean(0.25),
    ...getSheetOverrides(kind, random, code, spareCorner),
  });
  const scene = await renderScene({
    page: sheet,
    otherPage: renderSheet({
      seed: seed + 1,
      marker: {
        text: otherCode,
        sizeMm: 20,
        position: kind === "fold-code" ? spareCorner : random.pick(CORNER_NAMES),
      },
    }),
    damagedCorner: spareCorner,
    ...getSceneOverrides(kind, random),
    ...options,
  });

  const hasNumber = kind !== "no-number" && kind !== "no-page";
  const hasCode = hasNumber && kind !== "code-destroyed" && !UNCODED_KINDS.includes(kind);
  const source = hasCode ? "code" : "footer";
  const truth: SampleTruth = {
    kind,
    seed,
    width: scene.width,
    height: scene.height,
    corners: scene.corners,
    readFrom: hasNumber && kind !== "fold-code" ? source : null,
    marker: hasCode ? code.text : null,
    footer: hasNumber ? footer.text : null,
    pageNo: hasNumber ? pageNo : null,
    pageCount: paper.pageCount,
    defect: DEFECTS[kind] ?? null,
    pencil: sheet.regions.pencil ?? null,
  };
  return { jpeg: scene.jpeg, sheet, truth };
}

function getSheetOverrides(
  kind: SampleKind,
  random: Random,
  code: CodeOptions,
  spareCorner: CornerName,
): Partial<SheetOptions> {
  switch (kind) {
    case "code-destroyed":
      return { marker: { ...code, isDestroyed: true } };
    case "small-code":
      return { marker: { ...code, sizeMm: 16 } };
    case "faded-code":
      return { marker: { ...code, fade: random.float(0.5, 0.72) } };
    case "rotated-code":
      return {
        marker: {
          ...code,
          rotation: 45,
          position: { x: random.float(150, 180), y: random.float(60, 230) },
        },
      };
    case "stray-code":
      return {
        extraCodes: [
          {
            text: random.pick(["https://example.org/revision", "MTH7B2|4"]),
            position: spareCorner,
          },
        ],
      };
    case "twin-codes":
      return { extraCodes: [{ ...code, position: spareCorner }] };
    case "edge-writing":
      return { hasEdgeWriting: true };
    case "faint-pencil":
      return { pencilDarkness: 0.1 };
    case "nearly-blank":
      return { layout: "nearly-blank", hasColoredMarks: false };
    case "landscape":
      return { isLandscape: true };
    case "letter":
      return { paper: "letter" };
    case "overfill":
      // The frame cuts off the corners, so the code goes near the middle.
      return { layout: "table", marker: { ...code, position: { x: 150, y: 110 } } };
    default:
      return {};
  }
}

/** Adds the mild faults that ordinary photos have on top of their kind: soft focus and a shadow. */
function getSceneOverrides(
  kind: SampleKind,
  random: Random,
): Partial<SceneSettings> & { kind: SceneKind } {
  const sceneKind =
    SCENE_KINDS.find((name) => name === kind) ?? random.pick(["plain", "plain", "tilt30"] as const);
  const hasMildShadow = kind !== "shadow" && kind !== "dim" && random.boolean(0.25);
  return {
    kind: kind === "footer-turned" ? "turned" : sceneKind,
    rotation: kind === "landscape" ? random.pick([0, 90, 270]) + random.float(-6, 6) : undefined,
    defocusMm: kind === "blurred" ? undefined : random.float(0.04, 0.13),
    shadow: hasMildShadow ? random.float(0.15, 0.4) : undefined,
  };
}
