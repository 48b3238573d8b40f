import { deflateSync } from "node:zlib";

import { degrees, PDFDocument, PDFName, type PDFPage } from "@cantoo/pdf-lib";
import { describe, expect, test } from "vitest";

import { createSamplePaper } from "@/dev/office/samplePaper";
import { createBookletPdf } from "@/server/print/bookletPdf";
import { preparePaper } from "@/server/print/examPaper";
import { getBoxSize } from "@/server/print/geometry";
import { findInkBounds } from "@/server/print/inkBounds";
import { type RenderedPage, renderPdfPages, RenderTimeoutError } from "@/server/print/pdfRendering";
import { SHEET_SIZES } from "@/server/print/sheetLayout";

import { listMarkers, renderPages } from "./pdfInspection";

const { a4: A4, letter: LETTER } = SHEET_SIZES;
const LANDSCAPE_A4 = { width: A4.height, height: A4.width };
const EXAM = { title: "Mathematics", paperCode: "MTH7B2", pageCount: 1 };

async function createPdf(drawPage: (page: PDFPage) => void, size = A4): Promise<Buffer> {
  const document = await PDFDocument.create();
  drawPage(document.addPage([size.width, size.height]));
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

function setContent(page: PDFPage, content: string | Uint8Array, filter?: string): void {
  page.node.set(
    PDFName.Contents,
    page.doc.context.register(page.doc.context.stream(content, { Filter: filter })),
  );
}

async function stampPdf(source: Buffer): Promise<Uint8Array> {
  return createBookletPdf({ exam: EXAM, paper: (await preparePaper(source)).pdf, booklets: null });
}

async function stampBlankSheet(size = A4): Promise<Uint8Array> {
  const paper = await createPdf((page) => setContent(page, ""), size);
  return createBookletPdf({ exam: EXAM, paper, booklets: null });
}

async function findPreparedInk(source: Buffer) {
  const [page] = await renderPages((await preparePaper(source)).pdf, A4.height);
  return findInkBounds(page, A4);
}

function countSharedInk(a: RenderedPage, b: RenderedPage): number {
  return a.data.filter((value, index) => value < 250 && b.data[index] < 250).length;
}

describe.for([
  { name: "A4", size: A4, rotation: 0, expectedSheet: A4 },
  { name: "Letter", size: LETTER, rotation: 0, expectedSheet: LETTER },
  { name: "landscape", size: LANDSCAPE_A4, rotation: 0, expectedSheet: A4 },
  { name: "rotated Letter", size: LETTER, rotation: 90, expectedSheet: LETTER },
  { name: "A3", size: { width: 842, height: 1191 }, rotation: 0, expectedSheet: A4 },
])("a page in $name that is printed to its edges", ({ size, rotation, expectedSheet }) => {
  test("is shrunk, whole, to where the stamp covers none of it", async () => {
    const source = await createPdf((page) => {
      page.drawRectangle({ x: 0, y: 0, ...size });
      page.setRotation(degrees(rotation));
    }, size);
    const prepared = await preparePaper(source);
    const [content] = await renderPages(prepared.pdf, 600);
    const [stamp] = await renderPages(await stampBlankSheet(expectedSheet), 600);
    const ink = getBoxSize(findInkBounds(content, expectedSheet)!);

    expect(prepared.shrunkPageNos).toEqual([1]);
    expect(content.width).toBe(stamp.width);
    expect(countSharedInk(content, stamp)).toBe(0);
    expect(ink.width / ink.height).toBeCloseTo(expectedSheet.width / expectedSheet.height, 2);
  });
});

test("a page with ordinary margins keeps its scale, so a diagram can be measured", async () => {
  const diagram = { width: A4.width - 144, height: A4.height - 144 };
  const ink = await findPreparedInk(
    await createPdf((page) => page.drawRectangle({ x: 72, y: 72, ...diagram })),
  );
  expect(Math.abs(getBoxSize(ink!).height - diagram.height)).toBeLessThan(2.5);
});

test.for([
  { size: LANDSCAPE_A4, rotation: 90 },
  { size: A4, rotation: 180 },
  { size: LANDSCAPE_A4, rotation: -90 },
])(
  "a page with /Rotate $rotation and an offset origin prints as a viewer shows it",
  async ({ size, rotation }) => {
    const source = await createPdf((page) => {
      page.setMediaBox(50, 30, size.width, size.height);
      page.drawRectangle({ x: 200, y: 180, width: 100, height: 40 });
      page.setRotation(degrees(rotation));
    });
    const expected = findInkBounds((await renderPages(source, A4.height))[0], A4);
    expect(await findPreparedInk(source)).toEqual(expected);
  },
);

test("a correction that was added as an annotation is printed", async () => {
  const source = await createPdf((page) => {
    const { context } = page.doc;
    const appearance = context.register(context.stream("0 0 10 10 re f", { BBox: [0, 0, 10, 10] }));
    page.node.addAnnot(
      context.register(
        context.obj({ Subtype: "Stamp", F: 4, Rect: [200, 300, 260, 340], AP: { N: appearance } }),
      ),
    );
  });
  const ink = await findPreparedInk(source);
  expect([ink?.left, ink?.top]).toEqual([expect.closeTo(200, -0.5), expect.closeTo(340, -0.5)]);
});

test.for<[string, (page: PDFPage) => void]>([
  [
    "on a hidden layer",
    (page) => {
      const { context, catalog } = page.doc;
      const layer = context.register(context.obj({ Type: "OCG" }));
      catalog.set(PDFName.of("OCProperties"), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
      page.node.set(PDFName.Resources, context.obj({ Properties: { Answers: layer } }));
      setContent(page, "/OC /Answers BDC 200 300 100 100 re f EMC");
    },
  ],
  [
    "outside the crop box",
    (page) => {
      page.drawRectangle({ x: 200, y: 150, width: 100, height: 20 });
      page.setCropBox(0, 200, A4.width, A4.height - 200);
    },
  ],
])("answers %s are not printed", async ([, drawAnswers]) => {
  const [stamped] = await renderPages(await stampPdf(await createPdf(drawAnswers)), 300);
  const [blank] = await renderPages(await stampBlankSheet(), 300);
  expect(Buffer.compare(stamped.data, blank.data)).toBe(0);
});

test("rendering is stopped at its timeout", async () => {
  const source = await createPdf((page) =>
    setContent(page, "0 0 m 595 842 l 595 0 l f ".repeat(100_000)),
  );
  await expect(renderPdfPages(source, { longSidePixels: 4000, timeoutMs: 500 })).rejects.toThrow(
    RenderTimeoutError,
  );
});

test("content that leaves its graphics state unbalanced does not displace the markers", async () => {
  const source = await createPdf((page) =>
    setContent(page, "0.5 0 0 0.5 0 0 cm q q 400 600 100 100 re f"),
  );
  expect(await listMarkers(await stampPdf(source))).toEqual(["MTH7B2|1|1"]);
});

test.for<[string, () => Promise<Buffer>, string]>([
  [
    "encrypted",
    () => createPdf((page) => page.doc.encrypt({ userPassword: "secret" })),
    "protected by a password",
  ],
  ["truncated", async () => (await createSamplePaper(3)).subarray(0, -400), "damaged"],
  ["only a header and a trailer", async () => Buffer.from("%PDF-1.7\ngarbage\n%%EOF"), "damaged"],
  [
    "corrupt inside a page",
    () => createPdf((page) => setContent(page, "not deflate data", "FlateDecode")),
    "damaged",
  ],
  [
    "small but inflates beyond the limit",
    () =>
      createPdf((page) =>
        setContent(page, deflateSync(Buffer.alloc(65 * 2 ** 20, " "), { level: 1 }), "FlateDecode"),
      ),
    "too complex",
  ],
  ["65 pages long", () => createSamplePaper(65), "has 65 pages, and an exam can have at most 64"],
  [
    "already stamped",
    async () => Buffer.from(await stampBlankSheet()),
    "already has Sheaf’s codes",
  ],
  ["empty", async () => Buffer.alloc(0), "not a PDF"],
])("a PDF that is %s is refused", async ([, createSource, expected]) => {
  await expect(preparePaper(await createSource())).rejects.toThrow(expected);
});
