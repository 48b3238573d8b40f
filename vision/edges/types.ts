import type { Quad, RgbaImage, Size } from "@/vision/types";

export interface OutlineRequest {
  /** The size of the source photo. The result is in its pixels. */
  photoSize: Size;
  /** The whole photo, area-averaged to `OUTLINE_FRAME_LONG_SIDE[effort]`. */
  frame: RgbaImage;
  /** The whole photo at about `OUTLINE_DETAIL_LONG_SIDE`. */
  detail: RgbaImage;
  effort: OutlineEffort;
}

/** "preview" is the cheaper pass behind the overlay: it does not refine the sides. */
export type OutlineEffort = "preview" | "shot";

export interface OutlineSide {
  /** The page continues beyond the frame, so this side is the frame's border, not a paper edge. */
  isCutByFrame: boolean;
  /**
   * The distance of the paper edge from the straight line between the side's corners, in photo
   * pixels, positive outwards. The samples are evenly spaced, and the first and last are 0.
   */
  bow: number[];
}

export interface PageOutline {
  /** Clockwise from the top left of the photo. A corner may lie outside the frame. */
  corners: Quad;
  /** `sides[i]` runs from `corners[i]` to `corners[(i + 1) % 4]`. */
  sides: OutlineSide[];
}
