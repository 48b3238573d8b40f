import type { QualityFlag } from "@/rules/flags";
import type { Marker } from "@/rules/marker";

/** Pixel coordinates in the source image, after its EXIF orientation is applied. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Clockwise. Once the page's orientation is known, the first point is its top-left corner. */
export type Quad = [Point, Point, Point, Point];

/**
 * The region of a photo that becomes the stored page. It is saved as JSON with a pending shot.
 * Every field except `corners` is optional, so `{ corners }` describes a manual crop.
 */
export interface PageGeometry {
  corners: Quad;
  /** Width / height of the stored page. The default is A4, in the orientation of `corners`. */
  aspectRatio?: number;
  /**
   * How far each side of the stored page lies outside the straight line from `corners[i]` to the
   * next corner, as a fraction of the page. Each side has at least two evenly spaced samples.
   */
  sideOffsets?: number[][];
}

export interface FooterReading {
  pageNo: number;
  pageCount: number | null;
}

/** Everything that a verdict needs from one photo. JSON-serialisable. */
export interface PageReading {
  /** Null if no page edges were found. `geometry` then covers the whole frame. */
  corners: Quad | null;
  geometry: PageGeometry;
  /** Null if no marker was decoded, or if `hasConflictingMarkers` is true. */
  marker: Marker | null;
  hasConflictingMarkers: boolean;
  /** Read only if the page has no marker. Null unless the match is confident. */
  footer: FooterReading | null;
  qualityFlags: QualityFlag[];
  /** A hand covers the writing area. A thumb on the margin does not count. */
  isOccluded: boolean;
}

/** The result of the fast pass behind the live overlay and the hands-free trigger. */
export interface PreviewReading {
  corners: Quad | null;
  /** Mean luminance of the page, or of the frame if `corners` is null, from 0 to 1. */
  brightness: number;
  isOccluded: boolean;
  /** The downscaled frame that was analysed, for motion detection between passes. */
  frame: GrayImage;
}

/** 8-bit luminance in row-major order. */
export interface GrayImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** 8-bit RGBA in row-major order. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** A grayscale JPEG at quality 0.8, 2000 px on the long side, and its thumbnail. */
export interface EncodedPage {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
  width: number;
  height: number;
}

/** An open photo. It holds native memory until `dispose` is called. */
export interface Photo {
  /** The encoded source image. */
  readonly bytes: Uint8Array;
  readonly width: number;
  readonly height: number;
  readPreview(): Promise<PreviewReading>;
  readPage(): Promise<PageReading>;
  /** The flattened, uncleaned page at one pixel per millimetre. */
  readOverview(geometry: PageGeometry): Promise<GrayImage>;
  /** Awaits `waitToResume` between time slices, so that more urgent work can pause it. */
  renderPage(geometry: PageGeometry, waitToResume?: () => Promise<void>): Promise<EncodedPage>;
  dispose(): void;
}

export interface PageReader {
  /** Rejects with `UnreadablePhotoError` if `bytes` is empty, corrupt or too large. */
  openPhoto(bytes: Uint8Array): Promise<Photo>;
  /** Rotates a stored page clockwise without cleaning it again. */
  rotatePage(jpeg: Uint8Array, quarterTurns: 1 | 2 | 3): Promise<EncodedPage>;
}

export class UnreadablePhotoError extends Error {
  override readonly name = "UnreadablePhotoError";

  constructor(
    readonly reason: "empty" | "corrupt" | "too_large",
    message: string,
  ) {
    super(message);
  }
}
