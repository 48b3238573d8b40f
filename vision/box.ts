/** An axis-aligned rectangle. In pixels or cells, `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function expandBox(
  { left, top, right, bottom }: Box,
  marginX: number,
  marginY = marginX,
): Box {
  return {
    left: left - marginX,
    top: top - marginY,
    right: right + marginX,
    bottom: bottom + marginY,
  };
}

export function mergeBoxes(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
