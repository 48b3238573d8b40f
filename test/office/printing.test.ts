import { PDFDocument } from "@cantoo/pdf-lib";
import { describe, expect } from "vitest";

import { createSamplePaper } from "@/dev/office/samplePaper";
import { findInkBounds } from "@/server/print/inkBounds";
import { SHEET_SIZES } from "@/server/print/sheetLayout";

import { createOfficeSchool, type OfficeSchool, officeTest as test } from "./officeTest";
import {
  decodeCornerCode,
  listMarkers,
  listPageTexts,
  renderPages,
  toSharp,
} from "./pdfInspection";

async function printBooklets(
  school: OfficeSchool,
  bookletKind: string,
  fields = {},
): Promise<Buffer> {
  return (await school.postForm(`${school.sessionPath}/print`, { bookletKind, ...fields })).bytes;
}

describe("a master", () => {
  test("of the school's PDF has a three-field marker in both bottom corners of every page", async ({
    school,
  }) => {
    const file = new File([await createSamplePaper(2)], "paper.pdf");
    await school.postForm(`${school.examPath}/edit`, {
      title: "Mathematics",
      paperKind: "pdf",
      file,
    });
    const pages = await renderPages(await printBooklets(school, "master"));

    const markers = pages.flatMap((page) => [
      decodeCornerCode(page, "left"),
      decodeCornerCode(page, "right"),
    ]);
    expect(await Promise.all(markers)).toEqual([
      "MTH7B2|1|2",
      "MTH7B2|1|2",
      "MTH7B2|2|2",
      "MTH7B2|2|2",
    ]);
  });

  test("has a footer on every page", async ({ school }) => {
    const texts = await listPageTexts(await printBooklets(school, "master"));
    expect(texts.map((text) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual([
      "Page 1 of 3",
      "Page 2 of 3",
      "Page 3 of 3",
    ]);
  });

  test("has markers at least 20 mm wide with a blank quiet zone", async ({ school }) => {
    // At 5 pixels a millimetre, the bottom-left 30 mm square must hold nothing but the code.
    const [page] = await renderPages(await printBooklets(school, "master"), 297 * 5);
    const corner = { left: 0, top: page.height - 150, width: 150, height: 150 };
    const data = await toSharp(page).extract(corner).extractChannel(0).raw().toBuffer();
    const { left, right, bottom, top } = findInkBounds(
      { ...corner, data },
      { width: 30, height: 30 },
    )!;
    const quietZoneMm = (4 * (right - left)) / 21;

    expect(right - left + 2 * quietZoneMm).toBeGreaterThanOrEqual(20);
    expect(Math.min(left, bottom, 30 - right, 30 - top)).toBeGreaterThanOrEqual(quietZoneMm);
  });

  test("of a lined booklet can be on Letter", async ({ school }) => {
    const document = await PDFDocument.load(
      await printBooklets(school, "master", { sheetFormat: "letter" }),
    );
    expect(document.getPage(0).getSize()).toEqual(SHEET_SIZES.letter);
  });
});

describe("named booklets", () => {
  test("carry a distinct id for each student, which the phone also receives", async ({
    school,
  }) => {
    const markers = await listMarkers(await printBooklets(school, "named"));
    const bookletIds = (await school.getRemoteSession()).students.map(({ bookletId }) => bookletId);

    expect(new Set(bookletIds).size).toBe(3);
    expect(markers).toEqual(
      bookletIds.flatMap((id) => [1, 2, 3].map((pageNo) => `MTH7B2|${pageNo}|3|${id}`)),
    );
  });

  test("keep their id in a reprint for one student", async ({ school }) => {
    await printBooklets(school, "named");
    const { id: studentId, bookletId } = (await school.getRemoteSession()).students[1];
    expect(await listMarkers(await printBooklets(school, "named", { studentId }))).toEqual(
      [1, 2, 3].map((pageNo) => `MTH7B2|${pageNo}|3|${bookletId}`),
    );
  });

  test("show the student's name on each of their pages", async ({ school }) => {
    const texts = await listPageTexts(await printBooklets(school, "named"));
    expect(
      texts.flatMap((text, index) => (text.includes("No. 2 · Bella Okafor") ? [index + 1] : [])),
    ).toEqual([4, 5, 6]);
  });

  test("draw a name in Chinese as visible ink", async ({ server }) => {
    const school = await createOfficeSchool(server, { studentNames: ["王小明"], pageCount: 1 });
    const countInk = async (kind: string) =>
      (await renderPages(await printBooklets(school, kind)))[0].data.filter((value) => value < 128)
        .length;
    expect((await countInk("named")) - (await countInk("numbered"))).toBeGreaterThan(150);
  });

  test("can show only the number", async ({ school }) => {
    const [text] = await listPageTexts(await printBooklets(school, "numbered"));

    expect(text).toContain("No. 1");
    expect(text).not.toContain("Aarav");
  });

  test("each start on a new sheet when printed on both sides", async ({ school }) => {
    const texts = await listPageTexts(
      await printBooklets(school, "named", { isDoubleSided: "true" }),
    );
    expect(
      texts.flatMap((text, index) => (text.includes("Page 1 of 3") ? [index + 1] : [])),
    ).toEqual([1, 5, 9]);
  });

  test("are listed as out of date from a renumbering until their reprint", async ({ school }) => {
    const getPrintPageText = async () =>
      (await school.getPage(`${school.sessionPath}/print`)).getText();
    await printBooklets(school, "numbered");
    await school.postForm(school.getStudentPath(1), { displayName: "Aarav Mehta", rosterNo: 9 });
    expect(await getPrintPageText()).toContain("Aarav Mehta was No. 1 and is now No. 9");

    await printBooklets(school, "numbered");
    expect(await getPrintPageText()).not.toContain("is now No.");
  });

  test("warn beforehand of a name that cannot be printed", async ({ server }) => {
    const school = await createOfficeSchool(server, { studentNames: ["Ann \u{13000}"] });
    expect((await school.getPage(`${school.sessionPath}/print`)).getText()).toContain(
      "cannot print a character in the name Ann",
    );
  });
});
