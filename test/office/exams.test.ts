import { expect } from "vitest";

import { createSamplePaper } from "@/dev/office/samplePaper";
import { EXAMS_PATH } from "@/server/office/paths";
import { countFiles } from "@/test/support/apiClient";

import { type OfficeSchool, officeTest as test } from "./officeTest";

const LINED_EXAM = { title: "Mathematics", paperCode: "MTH7B2", paperKind: "lined", pageCount: 3 };
const NEW_EXAM_PATH = `${EXAMS_PATH}/new`;

async function createPdfFields(pageCount: number) {
  return {
    ...LINED_EXAM,
    paperKind: "pdf",
    file: new File([await createSamplePaper(pageCount)], "数学.pdf"),
  };
}

test("an exam takes its page count from its PDF, and gets a code if none is given", async ({
  school,
}) => {
  const { location } = await school.postForm(NEW_EXAM_PATH, {
    ...(await createPdfFields(2)),
    paperCode: "",
  });
  expect((await school.getPage(location)).getText()).toMatch(/MAT[A-Z2-9]{3} · 2 pages.*数学\.pdf/);
});

test.for([
  [{ paperCode: "mth7b2" }, "Mathematics already has this code"],
  [{ paperCode: "MTH|7B" }, "Use exactly 6 letters"],
  [{ pageCount: 65 }, "Enter a number from 1 to 64"],
  [{ paperKind: "pdf" }, "Choose the exam paper’s PDF"],
  [{ paperKind: "pdf", file: new File(["PK"], "paper.docx") }, "This file is not a PDF"],
] as const)("a new exam with %o is refused", async ([fields, expected], { school }) => {
  const response = await school.postForm(NEW_EXAM_PATH, {
    ...LINED_EXAM,
    paperCode: "",
    ...fields,
  });
  expect(response.getText()).toContain(expected);
});

test("a preview does not freeze the code and the page count", async ({ school }) => {
  expect((await school.getPage(`${school.examPath}/preview.png`)).headers.get("content-type")).toBe(
    "image/png",
  );
  await school.postForm(`${school.examPath}/edit`, {
    ...LINED_EXAM,
    paperCode: "MTH7B3",
    pageCount: 4,
  });
  expect((await school.getRemoteSession()).exam).toMatchObject({
    paperCode: "MTH7B3",
    pageCount: 4,
  });
});

test.for<[string, (school: OfficeSchool) => Promise<unknown>]>([
  ["a master is printed", (school) => school.postForm(`${school.examPath}/print`)],
  [
    "booklets are printed",
    (school) => school.postForm(`${school.sessionPath}/print`, { bookletKind: "named" }),
  ],
  ["a page is captured", (school) => school.uploadPage(1, 1)],
])("only the title can change once %s", async ([, freezeExam], { school }) => {
  await freezeExam(school);
  for (const edit of [
    { title: "Algebra" },
    { paperCode: "MTH7B3" },
    { pageCount: 4 },
    await createPdfFields(2),
  ]) {
    await school.postForm(`${school.examPath}/edit`, { ...LINED_EXAM, ...edit });
    expect((await school.getRemoteSession()).exam).toMatchObject({
      title: "Algebra",
      paperCode: "MTH7B2",
      pageCount: 3,
    });
  }
});

test("a form that is refused for another field asks for the PDF again", async ({ school }) => {
  const response = await school.postForm(`${school.examPath}/edit`, {
    ...(await createPdfFields(1)),
    title: "",
  });
  expect(response.getText()).toContain("Choose 数学.pdf again");
});

test("a frozen exam accepts a corrected PDF of the same length", async ({ school }) => {
  await school.uploadPage(1, 1);
  expect((await school.postForm(`${school.examPath}/edit`, await createPdfFields(3))).status).toBe(
    303,
  );
});

test("replaced and refused PDFs leave no stored file behind", async ({ server, school }) => {
  const initialCount = await countFiles(server.mediaDirectory);
  const fields = await createPdfFields(1);
  await school.postForm(`${school.examPath}/edit`, fields);
  await school.postForm(`${school.examPath}/edit`, fields);
  await school.postForm(NEW_EXAM_PATH, fields);
  expect(await countFiles(server.mediaDirectory)).toBe(initialCount + 1);
});
