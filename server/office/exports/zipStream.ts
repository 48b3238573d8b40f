import { Readable } from "node:stream";
import { crc32 } from "node:zlib";

import { Zip, type ZipInputFile } from "fflate";

const COMPRESSION_METHOD_STORE = 0;
/** Without Unix attributes, Info-ZIP reads file names in a DOS code page despite the UTF-8 flag. */
const UNIX_FILE_ATTRIBUTES = { os: 3, attrs: 0o644 << 16 };

export interface ZipEntry {
  fileName: string;
  bytes: Uint8Array;
}

/** Unlike fflate's `ZipPassThrough`, this computes the checksum in native code. */
function addStoredEntry(zip: Zip, { fileName, bytes }: ZipEntry): void {
  const file: ZipInputFile = {
    ...UNIX_FILE_ATTRIBUTES,
    filename: fileName,
    compression: COMPRESSION_METHOD_STORE,
    size: bytes.length,
    crc: crc32(bytes),
  };
  // `add` sets `file.ondata`.
  zip.add(file);
  file.ondata!(null, bytes as Uint8Array<ArrayBuffer>, true);
}

async function* generateZipChunks(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for await (const entry of entries) {
    addStoredEntry(zip, entry);
    yield* pendingChunks.splice(0);
  }
  zip.end();
  yield* pendingChunks;
}

/** Streams an uncompressed ZIP. The next entry is requested only once the previous one is read. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  return Readable.from(generateZipChunks(entries), { objectMode: false });
}
