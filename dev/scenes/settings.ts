import type { Point } from "@/vision/types";

import { CORNER_NAMES, type CornerName } from "./codes";
import { createRandom, type Random } from "./random";

export const DESK_KINDS = [
  "wood",
  "planks",
  "laminate",
  "dark",
  "white",
  "stone",
  "checked",
  "striped",
  "cutting-mat",
] as const;
export type DeskKind = (typeof DESK_KINDS)[number];

export const SKIN_TONES = [
  "#f6d9c5",
  "#eec1a2",
  "#dfa982",
  "#c68c62",
  "#a56c45",
  "#7d4d30",
  "#573421",
  "#3b2418",
];

/** Every property of a photo. A `kind` is a preset of these, and each can be overridden. */
export interface SceneSettings {
  /** Degrees between the camera's axis and the desk's normal, up to 50. */
  tilt: number;
  /** Degrees. At 0 the top of the frame is farthest from the camera. */
  tiltDirection: number;
  /** Degrees clockwise by which the page is turned in the frame. */
  rotation: number;
  /** The fraction of the frame that the page spans on its tighter axis. */
  fill: number;
  framing: "whole" | "corner-out" | "side-out" | "overfill" | "no-page";
  /** Moves the view by these fractions of the frame, as camera shake does. */
  shift: Point;
  desk: DeskKind;
  clutterCount: number;
  /** The number of sheets under the page. */
  pileCount: number;
  /** The side of the page that is bound to a facing page. */
  gutter: "left" | "right" | null;
  /** How far the page's edges curve away from the straight lines between its corners. */
  bowMm: number;
  /** "folded-under" hides a large corner and shows `otherPage` in its place. */
  cornerDamage: "folded" | "folded-under" | "torn" | "stapled" | null;
  damagedCorner: CornerName;
  isPhotocopy: boolean;
  isCreased: boolean;
  /** A CSS colour for tinted paper. */
  paperColor: string | null;
  /** Only "over-writing" covers the writing area. */
  hand: "thumb" | "two-thumbs" | "fingers" | "corner" | "over-writing" | null;
  /** A CSS colour. */
  skinTone: string;
  /** The level of white paper where it is best lit, from 0 to 2. Above 1 it is overexposed. */
  brightness: number;
  /** Red, green and blue gains from 0 to 1. */
  lightColor: [number, number, number];
  /** The fraction of the light that the phone's shadow removes. */
  shadow: number;
  hasGlare: boolean;
  /** Gaussian sigma, measured on the page. Handwriting is hard to read above about 0.45. */
  defocusMm: number;
  /** Streak length, measured on the page. */
  motionBlurMm: number;
  /** Standard deviation in 8-bit levels. */
  noise: number;
}

const NEUTRAL_LIGHTS: SceneSettings["lightColor"][] = [
  [1, 1, 1],
  [1, 0.97, 0.9],
  [0.95, 0.97, 1],
  [0.98, 1, 0.94],
];
const COLORED_LIGHTS: SceneSettings["lightColor"][] = [
  [1, 0.82, 0.58],
  [1, 0.85, 0.76],
  [0.7, 0.85, 1],
  [0.85, 1, 0.78],
];

const PRESETS = {
  plain: () => ({}),
  tilt30: () => ({ tilt: 30 }),
  tilt45: (random) => ({ tilt: 45, fill: random.float(0.86, 0.95) }),
  turned: (random) => ({ rotation: random.pick([90, 180, 270]) + random.float(-8, 8) }),
  diagonal: (random) => ({
    rotation: random.sign() * random.float(25, 50),
    fill: random.float(0.9, 0.96),
  }),
  distant: (random) => ({ fill: random.float(0.5, 0.62), clutterCount: random.integer(2, 6) }),
  shadow: (random) => ({ shadow: random.float(0.35, 0.62) }),
  dim: (random) => ({ brightness: random.float(0.26, 0.42), noise: random.float(3, 5.5) }),
  "colored-light": (random) => ({ lightColor: random.pick(COLORED_LIGHTS) }),
  "colored-paper": (random) => ({
    paperColor: random.pick(["#fbf0b4", "#cfe4f7", "#f8d5df", "#d6efd2"]),
  }),
  glare: (random) => ({ hasGlare: true, brightness: random.float(0.68, 0.8) }),
  noisy: (random) => ({ brightness: random.float(0.5, 0.7), noise: random.float(7, 10) }),
  "white-desk": () => ({ desk: "white" }),
  "patterned-desk": (random) => ({
    desk: random.pick(["checked", "striped", "cutting-mat"] as const),
  }),
  cluttered: (random) => ({ clutterCount: random.integer(9, 14), fill: random.float(0.66, 0.8) }),
  stack: (random) => ({ pileCount: random.integer(2, 5), fill: random.float(0.74, 0.86) }),
  booklet: (random) => ({
    gutter: random.pick(["left", "right"] as const),
    bowMm: random.float(2, 6),
    fill: random.float(0.7, 0.84),
  }),
  creased: (random) => ({ isCreased: true, bowMm: random.float(1, 3) }),
  thumb: (random) => ({ hand: random.pick(["thumb", "two-thumbs", "fingers"] as const) }),
  "covered-corner": () => ({ hand: "corner" }),
  hand: () => ({ hand: "over-writing" }),
  "dog-ear": () => ({ cornerDamage: "folded" }),
  torn: () => ({ cornerDamage: "torn" }),
  stapled: () => ({ cornerDamage: "stapled", damagedCorner: "top-left", pileCount: 2 }),
  "fold-code": () => ({ cornerDamage: "folded-under" }),
  "corner-out": (random) => ({
    framing: "corner-out",
    rotation: random.sign() * random.float(7, 14),
    fill: random.float(0.88, 0.95),
  }),
  "side-out": (random) => ({ framing: "side-out", rotation: random.float(-3, 3) }),
  overfill: (random) => ({
    framing: "overfill",
    tilt: random.float(0, 3),
    rotation: random.float(-1, 1),
  }),
  photocopy: () => ({ isPhotocopy: true }),
  blurred: (random) => ({ defocusMm: random.float(0.55, 1) }),
  "motion-blurred": (random) => ({ motionBlurMm: random.float(2.5, 4.5) }),
  "no-page": (random) => ({ framing: "no-page", clutterCount: random.integer(0, 5) }),
} satisfies Record<string, (random: Random) => Partial<SceneSettings>>;

export type SceneKind = keyof typeof PRESETS;
export const SCENE_KINDS = Object.keys(PRESETS) as SceneKind[];

/** Applies the preset for `kind` to seeded defaults, then the defined fields of `overrides`. */
export function resolveSettings(
  seed: number,
  kind: SceneKind,
  overrides: Partial<SceneSettings>,
): SceneSettings {
  const random = createRandom(seed, "settings");
  const defaults: SceneSettings = {
    tilt: random.float(0, 16),
    tiltDirection: random.float(-35, 35),
    rotation: random.float(-7, 7),
    fill: random.float(0.78, 0.93),
    framing: "whole",
    shift: { x: 0, y: 0 },
    desk: random.pick(["wood", "wood", "planks", "laminate", "dark", "stone"] as const),
    clutterCount: random.integer(0, 2),
    pileCount: 0,
    gutter: null,
    bowMm: 0,
    cornerDamage: null,
    // The top-right corner holds the marker of a default sheet.
    damagedCorner: random.pick(CORNER_NAMES.filter((name) => name !== "top-right")),
    isPhotocopy: false,
    isCreased: false,
    paperColor: null,
    hand: null,
    skinTone: random.pick(SKIN_TONES),
    brightness: random.float(0.76, 0.95),
    lightColor: random.pick(NEUTRAL_LIGHTS),
    shadow: 0,
    hasGlare: false,
    defocusMm: 0,
    motionBlurMm: 0,
    noise: random.float(1, 2.5),
  };
  const definedOverrides = Object.entries(overrides).filter(([, value]) => value !== undefined);
  return { ...defaults, ...PRESETS[kind](random), ...Object.fromEntries(definedOverrides) };
}
