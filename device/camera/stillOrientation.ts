// iOS and Android tag a still by the phone's physical orientation, even in a portrait-only app. A
// phone held flat over a desk flips between orientations at random, while its preview never turns.

const MARKER_EXIF = 0xffe1;
const MARKERS_START_OF_FRAME = [0xffc0, 0xffc1, 0xffc2];
const EXIF_SIGNATURE = 0x45786966;
const TIFF_LITTLE_ENDIAN = 0x4949;
const TAG_ORIENTATION = 0x0112;
const IFD_ENTRY_BYTES = 12;

/** A back camera's landscape pixels, rotated 90° clockwise. */
const ORIENTATION_PORTRAIT = 6;

/** Clockwise quarter turns from the orientation that the camera chose to that of the preview. */
export type QuarterTurns = 0 | 1 | 2 | 3;
const QUARTER_TURNS_BY_ORIENTATION: Record<number, QuarterTurns> = { 6: 0, 1: 1, 8: 2, 3: 3 };

interface TagValue {
  offset: number;
  isLittleEndian: boolean;
}

/**
 * Rewrites the EXIF orientation of `jpeg` in place, so that it decodes like the portrait preview,
 * and returns the rotation applied. A still with portrait pixels or no orientation is unchanged.
 */
export function alignStillWithPreview(jpeg: Uint8Array): QuarterTurns {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  let tag: TagValue | null = null;

  for (let offset = 2; offset + 9 <= view.byteLength; offset += 2 + view.getUint16(offset + 2)) {
    const marker = view.getUint16(offset);
    if (marker === MARKER_EXIF && view.getUint32(offset + 4) === EXIF_SIGNATURE) {
      tag = findOrientationTag(view, offset + 10);
    } else if (MARKERS_START_OF_FRAME.includes(marker)) {
      const isLandscape = view.getUint16(offset + 7) > view.getUint16(offset + 5);
      if (!tag || !isLandscape) return 0;

      const orientation = view.getUint16(tag.offset, tag.isLittleEndian);
      view.setUint16(tag.offset, ORIENTATION_PORTRAIT, tag.isLittleEndian);
      return QUARTER_TURNS_BY_ORIENTATION[orientation] ?? 0;
    }
  }
  return 0;
}

function findOrientationTag(view: DataView, tiffOffset: number): TagValue | null {
  const isLittleEndian = view.getUint16(tiffOffset) === TIFF_LITTLE_ENDIAN;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);

  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * IFD_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === TAG_ORIENTATION) {
      return { offset: entryOffset + 8, isLittleEndian };
    }
  }
  return null;
}
