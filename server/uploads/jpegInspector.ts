export interface ImageDimensions {
  width: number;
  height: number;
}

// Marker codes of ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive: the frame types that browsers and PDF readers decode. */
const START_OF_FRAME_CODES = [0xc0, 0xc1, 0xc2];
const END_MARKER = Buffer.from([MARKER_PREFIX, END_OF_IMAGE]);
/** A frame header up to its width. A complete file has this many bytes from any segment's start. */
const LOOKAHEAD_BYTES = 9;

/**
 * Checks a JPEG's structure as it streams past: a frame header, a scan, and an end marker after
 * that scan. Unlike a decode, this needs neither the whole file in memory nor milliseconds of CPU.
 */
export class JpegInspector {
  private state: "start" | "segments" | "scan" | "complete" | "invalid" = "start";
  private dimensions: ImageDimensions | null = null;
  /** The start of a segment that was split between chunks. */
  private pendingBytes: Buffer = Buffer.alloc(0);
  /** How much of the current segment lies in later chunks. */
  private skipCount = 0;
  private lastScanByte: number | undefined;

  get isInvalid(): boolean {
    return this.state === "invalid";
  }

  update(chunk: Buffer): void {
    if (this.state === "scan") this.readScan(chunk);
    else if (this.state === "start" || this.state === "segments") this.readSegments(chunk);
  }

  /** Null unless the bytes so far form a complete JPEG. */
  getDimensions(): ImageDimensions | null {
    return this.state === "complete" ? this.dimensions : null;
  }

  private readSegments(chunk: Buffer): void {
    const bytes = this.pendingBytes.length > 0 ? Buffer.concat([this.pendingBytes, chunk]) : chunk;
    let offset = this.skipCount;
    while (this.state !== "scan" && !this.isInvalid && offset + LOOKAHEAD_BYTES <= bytes.length) {
      offset += this.readSegment(bytes.subarray(offset));
    }

    if (this.state === "scan") this.readScan(bytes.subarray(offset));
    else this.pendingBytes = bytes.subarray(offset);
    this.skipCount = Math.max(0, offset - bytes.length);
  }

  /** Returns the length of the segment that starts at `bytes[0]`. */
  private readSegment(bytes: Buffer): number {
    const code = bytes[1];
    if (bytes[0] !== MARKER_PREFIX || code === END_OF_IMAGE) {
      this.state = "invalid";
      return 0;
    }
    if (this.state === "start") {
      this.state = code === START_OF_IMAGE ? "segments" : "invalid";
      return 2;
    }
    // A marker may be preceded by fill bytes.
    if (code === MARKER_PREFIX) return 1;

    if (START_OF_FRAME_CODES.includes(code)) {
      const height = bytes.readUInt16BE(5);
      const width = bytes.readUInt16BE(7);
      if (width === 0 || height === 0 || this.dimensions !== null) this.state = "invalid";
      this.dimensions = { width, height };
    } else if (code === START_OF_SCAN) {
      this.state = this.dimensions ? "scan" : "invalid";
    }
    return 2 + bytes.readUInt16BE(2);
  }

  /** Entropy-coded data escapes 0xFF, so the end marker cannot occur inside it. */
  private readScan(bytes: Buffer): void {
    const isSplitMarker = this.lastScanByte === MARKER_PREFIX && bytes[0] === END_OF_IMAGE;
    if (isSplitMarker || bytes.includes(END_MARKER)) this.state = "complete";
    this.lastScanByte = bytes.at(-1) ?? this.lastScanByte;
  }
}
