import { mkdir, readFile, realpath, writeFile } from "node:fs/promises";
import path from "node:path";

import type { QualityFlag } from "@/rules/flags";
import { formatMarker, MAX_PAGE_COUNT } from "@/rules/marker";
import { type PageReader, UnreadablePhotoError } from "@/vision/types";

import { listJpegNames, scanPhoto, type ScanResult } from "./scanPhoto";

/** One line of results.jsonl. */
export interface ScanRecord {
  file: string;
  corners: number[][] | null;
  marker: string | null;
  pageNo: number | null;
  blurred: boolean;
  qualityFlags?: QualityFlag[];
  isOccluded?: boolean;
  verdictMs?: number;
  ms?: number;
  /** Why the photo could not be read. No page is written for it. */
  error?: string;
}

function createRecord(file: string, { reading, verdictMs, totalMs }: ScanResult): ScanRecord {
  const { corners, marker, footer, qualityFlags, isOccluded } = reading;
  const pageNo = (marker ?? footer)?.pageNo ?? 0;
  return {
    file,
    corners: corners && corners.map(({ x, y }) => [Number(x.toFixed(1)), Number(y.toFixed(1))]),
    marker: marker && formatMarker(marker),
    pageNo: pageNo >= 1 && pageNo <= MAX_PAGE_COUNT ? pageNo : null,
    blurred: qualityFlags.includes("blurred"),
    qualityFlags,
    isOccluded,
    verdictMs: Math.round(verdictMs),
    ms: Math.round(totalMs),
  };
}

/** Writes the stored page for each JPEG in `inputDirectory`, and results.jsonl. */
export async function scanDirectory(
  reader: PageReader,
  inputDirectory: string,
  outputDirectory: string,
): Promise<ScanRecord[]> {
  const files = await listJpegNames(inputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  if ((await realpath(inputDirectory)) === (await realpath(outputDirectory))) {
    throw new Error("The output directory is the input directory: the photos would be overwritten");
  }

  const records: ScanRecord[] = [];
  for (const file of files) {
    try {
      const result = await scanPhoto(reader, await readFile(path.join(inputDirectory, file)));
      await writeFile(path.join(outputDirectory, file), result.page.jpeg);
      records.push(createRecord(file, result));
    } catch (error) {
      if (!(error instanceof UnreadablePhotoError)) throw error;
      const nothingFound = { corners: null, marker: null, pageNo: null, blurred: false };
      records.push({ file, ...nothingFound, error: error.message });
    }
  }
  const lines = records.map((record) => `${JSON.stringify(record)}\n`);
  await writeFile(path.join(outputDirectory, "results.jsonl"), lines.join(""));
  return records;
}
