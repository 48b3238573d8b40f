import { once } from "node:events";
import type { Readable } from "node:stream";

import ZipStream from "zip-stream";

import type { StoredScript } from "@/server/office/scripts/scriptStore";
import type { MediaStorage } from "@/server/storage/mediaStorage";

import { type FileNaming, listScriptFileNames } from "./fileNames";
import { createReportCsv } from "./reportCsv";
import { createScriptPdf } from "./scriptPdf";

export const REPORT_FILE_NAME = "Missing, flagged and absent.csv";

/** Without a Unix mode, Info-ZIP reads file names in a DOS code page despite the UTF-8 flag. */
const FILE_MODE = 0o644;

/** Waits until the reader has taken the previous entry. JPEG data is stored, not compressed. */
async function writeEntry(zip: ZipStream, name: string, bytes: Uint8Array): Promise<void> {
  if (zip.writableNeedDrain) await once(zip, "drain");
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  await new Promise<void>((resolve, reject) => {
    zip.entry(content, { name, store: true, mode: FILE_MODE }, (error) =>
      error ? reject(error) : resolve(),
    );
  });
}

/**
 * Streams a PDF for each student who has pages, and the report. Each PDF is built while the reader
 * takes the one before, so memory does not grow with the class.
 */
export function createClassZip(
  storage: MediaStorage,
  session: { id: string },
  scripts: readonly StoredScript[],
  naming: FileNaming,
): Readable {
  const zip = new ZipStream();

  async function writeEntries(): Promise<void> {
    const fileNames = listScriptFileNames(scripts, naming);
    for (const [index, script] of scripts.entries()) {
      if (zip.destroyed) return;
      if (script.pages.length === 0) continue;
      await writeEntry(zip, fileNames[index], await createScriptPdf(storage, script));
    }
    await writeEntry(zip, REPORT_FILE_NAME, Buffer.from(createReportCsv(session, scripts, naming)));
    zip.finalize();
  }

  // The download must fail, not end early as if it were complete.
  writeEntries().catch((error: Error) => zip.destroy(error));
  return zip;
}
