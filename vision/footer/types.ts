import type { FooterReading, GrayImage, Quad } from "@/vision/types";

export type QuarterTurns = 0 | 1 | 2 | 3;

/** A rectified page whose orientation is not known yet. */
export interface FooterSampler {
  /** Width over height, with the outline's first corner as the top-left. */
  aspectRatio: number;
  /** False if no page edges were found, so that the "page" is the whole frame. */
  hasOutline: boolean;
  /**
   * Renders a rectangle of the uncleaned page. `corners` are the output's top-left, top-right,
   * bottom-right and bottom-left, where (0, 0) is the outline's first corner and (1, 1) its third.
   * Downscaling must be filtered, and points outside the photo must be black.
   */
  renderRegion(corners: Quad, width: number, height: number): GrayImage;
}

export interface FooterResult {
  /** Null unless the reading is confident. */
  footer: FooterReading | null;
  /** The index of the outline corner that is the upright page's top-left. Null if unsure. */
  topLeftIndex: QuarterTurns | null;
}
