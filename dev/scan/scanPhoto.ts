import { readdir } from "node:fs/promises";

import type { EncodedPage, PageReader, PageReading } from "@/vision/types";

export interface ScanResult {
  reading: PageReading;
  page: EncodedPage;
  /** From the encoded bytes until edges, page number and quality are known. */
  verdictMs: number;
  /** From the encoded bytes until the stored page is encoded. */
  totalMs: number;
}

export async function listJpegNames(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  const names = entries
    .filter((entry) => !entry.isDirectory() && /\.jpe?g$/i.test(entry.name))
    .map((entry) => entry.name)
    .sort();
  if (names.length === 0) throw new Error(`${directory} contains no .jpg files`);
  return names;
}

/** Makes the same calls as the app does for one shot. */
export async function scanPhoto(reader: PageReader, bytes: Uint8Array): Promise<ScanResult> {
  const startMs = performance.now();
  const photo = await reader.openPhoto(bytes);
  try {
    const reading = await photo.readPage();
    const verdictMs = performance.now() - startMs;
    const page = await photo.renderPage(reading.geometry);
    return { reading, page, verdictMs, totalMs: performance.now() - startMs };
  } finally {
    photo.dispose();
  }
}
