import { promisify } from "node:util";
import { inflate } from "node:zlib";

const inflateAsync = promisify(inflate);
const STREAM_START_PATTERN = />>\s{0,8}stream\r?\n?/g;
const IMAGE_PATTERN = /\/Subtype\s*\/Image\b/;

/**
 * Whether the deflated streams of `pdf` expand to more than `maxBytes` in total. pdf-lib inflates
 * them synchronously and without a limit. It never inflates images, so they do not count.
 */
export async function exceedsInflatedSize(pdf: Buffer, maxBytes: number): Promise<boolean> {
  const text = pdf.toString("latin1");
  let remainingBytes = maxBytes;
  let previousOffset = 0;

  for (const { 0: keyword, index } of text.matchAll(STREAM_START_PATTERN)) {
    const precedingText = text.slice(previousOffset, index);
    previousOffset = index;
    if (IMAGE_PATTERN.test(precedingText.slice(precedingText.lastIndexOf("obj")))) continue;

    try {
      const stream = pdf.subarray(index + keyword.length);
      remainingBytes -= (await inflateAsync(stream, { maxOutputLength: remainingBytes + 1 }))
        .length;
    } catch (error) {
      // Any other error means that the stream is not deflated.
      if ((error as NodeJS.ErrnoException).code === "ERR_BUFFER_TOO_LARGE") return true;
    }
    if (remainingBytes < 0) return true;
  }
  return false;
}
