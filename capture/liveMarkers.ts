import { type Marker, parseMarker } from "@/rules/marker";
import { getDistance } from "@/vision/math";
import type { Point, Quad } from "@/vision/types";

import type { LiveCode, StillInterval } from "./cameraTypes";
import { containsPoint, getCenter, mapQuad } from "./outline";

/** expo-camera drops identical reads for 500 ms, so a code in view can be silent for that long. */
export const MAX_READ_AGE_MS = 700;
/** Longer than the slowest still, so that the reads before it survive until it is analysed. */
const RETENTION_MS = 15_000;
const MIN_STEADY_MS = 150;
/** Encoding and writing a still take at least this long after its exposure. */
const MIN_DELIVERY_MS = 60;
const MAX_STEADY_DRIFT = 0.012;

export interface MarkerRead {
  text: string;
  marker: Marker;
  center: Point;
  radius: number;
  readAt: number;
  /** The marker was not recently seen in this position, so its sheet has appeared or moved. */
  isNew: boolean;
}

/** The markers that the live scanner has recently reported. */
export class LiveMarkerLog {
  private reads: MarkerRead[] = [];

  /** Returns null, and records nothing, if `code` is not a marker or has no position. */
  recordCode({ text, corners }: LiveCode, readAt: number): MarkerRead | null {
    const marker = parseMarker(text);
    if (!marker || corners.length === 0) return null;

    const center = getCenter(corners);
    const radius = Math.max(...corners.map((corner) => getDistance(corner, center)));
    this.reads = this.reads.filter((other) => readAt - other.readAt < RETENTION_MS);
    const isNew = this.reads.every(
      (other) => other.text !== text || getDistance(other.center, center) > radius,
    );
    const read = { text, marker, center, radius, readAt, isNew };
    this.reads.push(read);
    return read;
  }

  /** Returns the read inside `outline` that is closest in time to the still. */
  findNearestRead(outline: Quad, still: StillInterval): MarkerRead | null {
    const getLag = ({ readAt }: MarkerRead) => Math.abs(readAt - still.requestedAt);
    const reads = this.listReads(outline, still.requestedAt - MAX_READ_AGE_MS);
    return reads.sort((a, b) => getLag(a) - getLag(b))[0] ?? null;
  }

  /** Returns the marker that alone lay inside `outline` both just before and just after the still. */
  findBracketingMarker(outline: Quad, still: StillInterval): Marker | null {
    const reads = this.listBracketingReads(outline, still.requestedAt, still.receivedAt);
    return reads[0]?.marker ?? null;
  }

  /** Whether a marker inside `outline` stood still from shortly before the still until after it. */
  hasHeldStill(outline: Quad, still: StillInterval): boolean {
    const startTime = still.requestedAt - MIN_STEADY_MS;
    const reads = this.listBracketingReads(outline, startTime, still.receivedAt - MIN_DELIVERY_MS);
    return (
      reads.length > 0 &&
      reads.every(({ center }) => getDistance(center, reads[0].center) <= MAX_STEADY_DRIFT)
    );
  }

  private listReads(outline: Quad, startTime: number): MarkerRead[] {
    return this.reads.filter(
      ({ center, readAt }) => readAt >= startTime && containsPoint(outline, center),
    );
  }

  /** Returns the reads that span the interval, or none unless all are of the same marker. */
  private listBracketingReads(outline: Quad, startTime: number, endTime: number): MarkerRead[] {
    const reads = this.listReads(outline, startTime - MAX_READ_AGE_MS);
    const firstIndex = reads.filter(({ readAt }) => readAt <= startTime).length - 1;
    const lastIndex = reads.findIndex(({ readAt }) => readAt >= endTime);
    if (firstIndex < 0 || lastIndex < 0) return [];

    const span = reads.slice(firstIndex, lastIndex + 1);
    return span.every(({ text }) => text === span[0].text) ? span : [];
  }
}

/** Moves and scales `outline` as the marker on it moved from `from` to `to`. */
export function followMarker(outline: Quad, from: MarkerRead, to: MarkerRead): Quad {
  // A code is a tenth of the page, so a small error in its size is a large one at the far corner.
  const ratio = to.radius / from.radius;
  const scale = Math.abs(ratio - 1) > 0.1 ? ratio : 1;
  return mapQuad(outline, ({ x, y }) => ({
    x: to.center.x + (x - from.center.x) * scale,
    y: to.center.y + (y - from.center.y) * scale,
  }));
}
