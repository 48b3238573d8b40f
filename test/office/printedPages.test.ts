import { expect, test } from "vitest";

import { createNodePageReader } from "@/dev/node/pageReader";
import { createSamplePaper } from "@/dev/office/samplePaper";
import { renderScene, type SceneOptions } from "@/dev/scenes/scene";
import { createBookletPdf } from "@/server/print/bookletPdf";
import { preparePaper } from "@/server/print/examPaper";
import { createLinedPaper } from "@/server/print/linedPaper";
import { SHEET_SIZES, type SheetFormat } from "@/server/print/sheetLayout";

import { renderPages, toSharp } from "./pdfInspection";

const EXAM = { title: "Mathematics", paperCode: "MTH7B2", pageCount: 2 };
const BOOKLET = { bookletId: "K7Q2M9XD", rosterNo: 3, displayName: "Chloe Nguyen" };
const EXPECTED_MARKER = { paperCode: "MTH7B2", pageNo: 2, pageCount: 2, bookletId: "K7Q2M9XD" };
const PIXELS_PER_POINT = 2.4;

const PREPARED_PAPERS = {
  a4: await preparePaper(await createSamplePaper(2, "a4")),
  letter: await preparePaper(await createSamplePaper(2, "letter")),
};
const pageReader = await createNodePageReader();

interface PrintOptions {
  /** The page size of the PDF. */
  format?: SheetFormat;
  /** The paper in the printer. */
  tray?: SheetFormat;
  /** The fraction of the paper that the print may fill. */
  scale?: number;
  isLined?: boolean;
}

/** Returns a PNG of page 2 of a named booklet, as it leaves a printer. */
async function printPage({
  format = "a4",
  tray = format,
  scale = 1,
  isLined,
}: PrintOptions = {}): Promise<Buffer> {
  const paper = isLined ? await createLinedPaper(EXAM, format) : PREPARED_PAPERS[format].pdf;
  const [, page] = await renderPages(
    await createBookletPdf({ exam: EXAM, paper, booklets: [BOOKLET] }),
    2000,
  );

  const [width, height] = [SHEET_SIZES[tray].width, SHEET_SIZES[tray].height].map(
    (points) => points * PIXELS_PER_POINT,
  );
  const [xMargin, yMargin] = [width, height].map((length) =>
    Math.round((length * (1 - scale)) / 2),
  );
  return toSharp(page)
    .resize(Math.round(width * scale), Math.round(height * scale), {
      fit: "contain",
      background: "white",
    })
    .extend({ left: xMargin, right: xMargin, top: yMargin, bottom: yMargin, background: "white" })
    .png()
    .toBuffer();
}

async function photographAndRead(options: SceneOptions) {
  const photo = await pageReader.openPhoto((await renderScene(options)).jpeg);
  try {
    return await photo.readPage();
  } finally {
    photo.dispose();
  }
}

test.for<[string, PrintOptions, number]>([
  ["A4", {}, 1],
  ["Letter", { format: "letter" }, 2],
  ["a lined booklet", { isLined: true }, 3],
  ["A4 shrunk to fit Letter", { tray: "letter", scale: 0.95 }, 4],
  ["Letter shrunk to fit A4", { format: "letter", tray: "a4", scale: 0.95 }, 5],
  ["A4 shrunk to 85%", { scale: 0.85 }, 6],
])("the app reads a desk photo of %s without a warning", async ([, options, seed]) => {
  const reading = await photographAndRead({ page: await printPage(options), seed });
  expect(reading).toMatchObject({
    marker: EXPECTED_MARKER,
    corners: expect.any(Array),
    qualityFlags: [],
  });
});

test.for<[string, Partial<SceneOptions>]>([
  ["photocopied", { kind: "photocopy" }],
  ["stapled", { kind: "stapled" }],
  ["torn through one marker", { kind: "torn", damagedCorner: "bottom-left" }],
])("the app reads a printed page that is %s", async ([, scene]) => {
  const reading = await photographAndRead({ page: await printPage(), seed: 7, ...scene });
  expect(reading.marker).toEqual(EXPECTED_MARKER);
});
