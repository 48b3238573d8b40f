import { createRequire } from "node:module";

import { GlobalFonts } from "@napi-rs/canvas";

/** Print faces that the footer model is trained on. Each name is a package under @fontsource/. */
export const TRAINING_FACES = [
  "alegreya-sans",
  "archivo-narrow",
  "arimo",
  "arvo",
  "barlow",
  "bitter",
  "cabin",
  "caladea",
  "cardo",
  "carlito",
  "comic-neue",
  "courier-prime",
  "cousine",
  "crimson-text",
  "dejavu-sans",
  "didact-gothic",
  "eb-garamond",
  "fira-sans",
  "gelasio",
  "inconsolata",
  "inter",
  "josefin-sans",
  "jost",
  "karla",
  "lato",
  "lexend",
  "libre-baskerville",
  "libre-caslon-text",
  "libre-franklin",
  "manrope",
  "merriweather",
  "montserrat",
  "noto-serif",
  "old-standard-tt",
  "open-sans",
  "oswald",
  "outfit",
  "overpass",
  "playfair-display",
  "questrial",
  "quicksand",
  "raleway",
  "rubik",
  "source-code-pro",
  "source-sans-3",
  "source-serif-4",
  "spectral",
  "tinos",
  "vollkorn",
  "work-sans",
] as const;

/** Print faces that the footer model never sees. Sheets are set in these by default. */
export const HELD_OUT_FACES = [
  "heebo",
  "ibm-plex-mono",
  "lora",
  "nunito",
  "poppins",
  "pt-sans",
  "pt-serif",
  "stix-two-text",
] as const;

const COMMON_HANDWRITING_FACES = [
  "caveat",
  "gloria-hallelujah",
  "homemade-apple",
  "indie-flower",
  "reenie-beanie",
] as const;

export const TRAINING_HANDWRITING_FACES = [
  ...COMMON_HANDWRITING_FACES,
  "cedarville-cursive",
  "covered-by-your-grace",
  "mansalva",
  "shadows-into-light",
] as const;

export const HELD_OUT_HANDWRITING_FACES = ["architects-daughter", "kalam"] as const;

/** The faces in which a sheet's answers are written. */
export const HANDWRITING_FACES = [...COMMON_HANDWRITING_FACES, ...HELD_OUT_HANDWRITING_FACES];

export type PrintFace = (typeof TRAINING_FACES)[number] | (typeof HELD_OUT_FACES)[number];
export type HandwritingFace = (typeof HANDWRITING_FACES)[number];
export type Face = PrintFace | HandwritingFace | (typeof TRAINING_HANDWRITING_FACES)[number];
export type FontVariant = "300-normal" | "400-normal" | "700-normal" | "400-italic";

const requireModule = createRequire(__filename);
const registeredFamilies = new Set<string>();

/** Registers the font on first use and returns a value for the canvas `font` property. */
export function loadFont(face: Face, sizePx: number, variant: FontVariant = "400-normal"): string {
  const family = `${face}-latin-${variant}`;
  if (!registeredFamilies.has(family)) {
    const path = requireModule.resolve(`@fontsource/${face}/files/${family}.woff2`);
    if (!GlobalFonts.registerFromPath(path, family)) throw new Error(`Cannot load font ${path}`);
    registeredFamilies.add(family);
  }
  return `${sizePx.toFixed(2)}px "${family}"`;
}
