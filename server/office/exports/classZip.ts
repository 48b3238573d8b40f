import type { Readable } from "node:stream";

import type { StoredScript } from "@/server/office/scripts/scriptStore";
import type { MediaStorage } from "@/server/storage/mediaStorage";

import { type FileNaming, listScriptFileNames } from "./fileNames";
import { createReportCsv } from "./reportCsv";
import { createScriptPdf } from "./scriptPdf";
import { createZipStream, type ZipEntry } from "./zipStream";

export const REPORT_FILE_NAME = "Missing, flagged and absent.csv";

/**
 * Streams a PDF for each student who has pages, and the report. The PDFs are built one at a time,
 * so memory does not grow with the class.
 */
export function createClassZip(
  storage: MediaStorage,
  session: { id: string },
  scripts: readonly StoredScript[],
  naming: FileNaming,
): Readable {
  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    const fileNames = listScriptFileNames(scripts, naming);
    for (const [index, script] of scripts.entries()) {
      if (script.pages.length === 0) continue;
      yield { fileName: fileNames[index], bytes: await createScriptPdf(storage, script) };
    }
    const report = createReportCsv(session, scripts, naming);
    yield { fileName: REPORT_FILE_NAME, bytes: Buffer.from(report) };
  }

  return createZipStream(generateEntries());
}
