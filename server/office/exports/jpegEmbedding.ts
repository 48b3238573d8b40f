import { type PDFDocument, type PDFImage, PDFStream } from "@cantoo/pdf-lib";

const STREAM_START = Buffer.from("\nstream\n");
const STREAM_END = Buffer.from("\nendstream");

/** pdf-lib writes a stream one byte at a time, which is the largest cost of exporting a class. */
class BulkCopyStream extends PDFStream {
  constructor(private readonly source: PDFStream) {
    super(source.dict);
  }

  override getContents(): Uint8Array {
    return this.source.getContents();
  }

  override getContentsSize(): number {
    return this.source.getContentsSize();
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    this.updateDict();
    let byteCount = this.dict.copyBytesInto(buffer, offset);
    for (const bytes of [STREAM_START, this.getContents(), STREAM_END]) {
      buffer.set(bytes, offset + byteCount);
      byteCount += bytes.length;
    }
    return byteCount;
  }
}

/** Embeds `jpeg` without decoding or re-encoding it. */
export async function embedJpeg(document: PDFDocument, jpeg: Uint8Array): Promise<PDFImage> {
  const image = await document.embedJpg(jpeg);
  await image.embed();
  document.context.assign(
    image.ref,
    new BulkCopyStream(document.context.lookup(image.ref, PDFStream)),
  );
  return image;
}
