import type { EncodedImage, ImageCodec } from "./codec";
import { UnreadablePhotoError } from "./types";

/** Above a 64 MP sensor. The camera screen asks for 12 MP at most. */
const MAX_PIXEL_COUNT = 70_000_000;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_IMAGE = 0xd8;
const JPEG_END_OF_IMAGE = 0xd9;
const JPEG_START_OF_SCAN = 0xda;

/** Skia and the phones' decoders fill in the missing rows of a truncated JPEG without an error. */
function isTruncatedJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== JPEG_MARKER_PREFIX || bytes[1] !== JPEG_START_OF_IMAGE) return false;

  // Skip the header segments: an EXIF thumbnail has an end marker of its own.
  let scanOffset = 2;
  while (bytes[scanOffset] === JPEG_MARKER_PREFIX && bytes[scanOffset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[scanOffset + 1] === JPEG_MARKER_PREFIX;
    scanOffset += isFillByte ? 1 : 2 + ((bytes[scanOffset + 2] << 8) | bytes[scanOffset + 3]);
  }
  let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== JPEG_MARKER_PREFIX) {
    offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
  }
  return offset <= scanOffset;
}

/** Rejects with `UnreadablePhotoError` if `bytes` is empty, corrupt or too large. */
export async function openValidImage(codec: ImageCodec, bytes: Uint8Array): Promise<EncodedImage> {
  if (bytes.length === 0) throw new UnreadablePhotoError("empty", "The image has 0 bytes");
  if (isTruncatedJpeg(bytes)) {
    throw new UnreadablePhotoError("corrupt", `The JPEG is truncated after ${bytes.length} bytes`);
  }
  const image = await codec.openImage(bytes);
  const { width, height } = image;
  if (width * height > MAX_PIXEL_COUNT) {
    image.dispose();
    throw new UnreadablePhotoError(
      "too_large",
      `The image is ${width}×${height}, above the limit of ${MAX_PIXEL_COUNT / 1e6} megapixels`,
    );
  }
  return image;
}
