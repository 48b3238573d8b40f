import type { LiveCode } from "@/capture/cameraTypes";
import { createRandom } from "@/dev/scenes/random";
import {
  createLabelledImage,
  createLabelledPhoto,
  labelledPageReader,
  readImageLabel,
} from "@/dev/standins/phone/labelledImages";
import { WHOLE_PHOTO } from "@/dev/standins/phone/labelledShot";
import { parseMarker } from "@/rules/marker";
import type { GrayImage, PageReader, PageReading, Quad } from "@/vision/types";

import type { CameraView } from "./fakeCamera";

// Views whose stills carry their own reading as JSON, so that tests of timing need no pixels.

export interface ViewScript extends Partial<
  Pick<PageReading, "footer" | "qualityFlags" | "isOccluded">
> {
  /** The marker that the still shows. */
  markerText?: string | null;
  /** Selects the handwriting. */
  writer?: string;
  /** Selects the writing in one field of 80 by 20 mm. */
  shortAnswer?: string;
  hasEdges?: boolean;
  /** The page's position and size, in fractions of the frame. */
  offset?: number;
  size?: number;
  brightness?: number;
}

export function createLiveCode(text: string, x = 0.7): LiveCode {
  const corners = [
    [0, 0],
    [0.1, 0],
    [0.1, 0.1],
    [0, 0.1],
  ].map(([dx, dy]) => ({ x: x + dx, y: 0.2 + dy }));
  return { text, corners };
}

export function createView(
  markerText: string | null,
  script: ViewScript = {},
  codes = markerText === null ? [] : [createLiveCode(markerText, 0.7 + (script.offset ?? 0))],
): CameraView {
  return { jpeg: createLabelledImage(JSON.stringify({ markerText, ...script })), codes };
}

export const EMPTY_DESK = createView(null, { hasEdges: false });

/** Noise that stands for handwriting, on an A4 page at one pixel per millimetre. */
function createOverview(writer: string, shortAnswer: string): GrayImage {
  const width = 210;
  const height = 297;
  const pageRandom = createRandom(1, writer);
  const fieldRandom = createRandom(2, shortAnswer);
  const data = new Uint8Array(width * height).map(() => pageRandom.integer(100, 255));
  for (let y = 25; y < 45; y++) {
    for (let x = 25; x < 105; x++) data[y * width + x] = fieldRandom.integer(100, 255);
  }
  return { width, height, data };
}

let openedPhotoCount = 0;

export const scriptedPageReader: PageReader = {
  ...labelledPageReader,
  async openPhoto(bytes) {
    const label = readImageLabel(bytes);
    const {
      markerText,
      writer = "ann",
      shortAnswer = writer,
      hasEdges = true,
      offset = 0,
      size = 0.8,
      brightness = 0.8,
      ...overrides
    }: ViewScript = JSON.parse(label);
    // Sensor noise makes every real still unique.
    const photo = createLabelledPhoto(label + " ".repeat(openedPhotoCount++));
    const pageCorners = WHOLE_PHOTO.map(({ x, y }) => ({
      x: (0.9 - size + offset) * photo.width + x * size,
      y: 0.1 * photo.height + y * size,
    })) as Quad;

    const reading: PageReading = {
      corners: hasEdges ? pageCorners : null,
      geometry: { corners: hasEdges ? pageCorners : WHOLE_PHOTO },
      marker: parseMarker(markerText ?? ""),
      hasConflictingMarkers: false,
      footer: null,
      qualityFlags: [],
      isOccluded: false,
      ...overrides,
    };
    const frame = {
      width: 3,
      height: 4,
      data: new Uint8Array(12).fill(reading.isOccluded ? 90 : 200 + 500 * offset),
    };
    return {
      ...photo,
      readPreview: async () => ({ ...reading, brightness, frame }),
      readPage: async () => reading,
      readOverview: async () => createOverview(writer, shortAnswer),
    };
  },
};
