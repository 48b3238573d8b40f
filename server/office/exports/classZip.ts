import { Readable } from "node:stream";

import { ZipFile } from "yazl";

import type { StoredScript } from "@/server/office/scripts/scriptStore";
import type { MediaStorage } from "@/server/storage/mediaStorage";

import { type FileNaming, listScriptFileNames } from "./fileNames";
import { createReportCsv } from "./reportCsv";
import { createScriptPdf } from "./scriptPdf";

export const REPORT_FILE_NAME = "Missing, flagged and absent.csv";

/**
 * Streams a PDF for each student who has pages, and the report. A PDF is built only once the reader
 * has taken the one before, so memory does not grow with the class.
 */
export function createClassZip(
  storage: MediaStorage,
  session: { id: string },
  scripts: readonly StoredScript[],
  naming: FileNaming,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // The download must fail, not end early as if it were complete.
  zip.on("error", (error: Error) => output.destroy(error));

  const fileNames = listScriptFileNames(scripts, naming);
  for (const [index, script] of scripts.entries()) {
    if (script.pages.length === 0) continue;
    // JPEG data does not compress further.
    zip.addReadStreamLazy(fileNames[index], { compress: false }, (callback) => {
      createScriptPdf(storage, script).then(
        (pdf) => callback(null, Readable.from([pdf], { objectMode: false })),
        (error: Error) => zip.emit("error", error),
      );
    });
  }
  zip.addBuffer(Buffer.from(createReportCsv(session, scripts, naming)), REPORT_FILE_NAME);
  zip.end();
  return output;
}
