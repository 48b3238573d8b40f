import type { Point } from "@/vision/types";

import type { QuarterTurns } from "./stillOrientation";

export interface ScannerView {
  width: number;
  height: number;
  /** As measured on the latest still. */
  quarterTurns: QuarterTurns;
}

/** Converts a corner from `onBarcodeScanned` to fractions of the still's width and height. */
export type CodePointMapper = (point: Point, view: ScannerView) => Point;

export const mapIosCodePoint: CodePointMapper = ({ x, y }, { width, height }) => ({
  x: x / width,
  y: y / height,
});

/**
 * Android scans a frame that is rotated by the phone's physical orientation, then scales the
 * corners to fill the view without rotating them back (ExpoCameraView.kt).
 */
export const mapAndroidCodePoint: CodePointMapper = (point, { width, height, quarterTurns }) => {
  const frameWidth = quarterTurns % 2 === 0 ? width : (height * height) / width;
  const x = (point.x + (frameWidth - width) / 2) / frameWidth;
  const y = point.y / height;

  switch (quarterTurns) {
    case 0:
      return { x, y };
    case 1:
      return { x: 1 - y, y: x };
    case 2:
      return { x: 1 - x, y: 1 - y };
    case 3:
      return { x: y, y: 1 - x };
  }
};
