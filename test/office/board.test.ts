import { describe, expect } from "vitest";

import {
  CLASSES_PATH,
  EXAMS_PATH,
  HOME_PATH,
  SCHOOL_PATH,
  SESSIONS_PATH,
} from "@/server/office/paths";

import { createOfficeSchool, type OfficeSchool, officeTest as test } from "./officeTest";

/** The active page numbers of each student, as the phone receives them. */
async function listPageNos(school: OfficeSchool): Promise<number[][]> {
  const { students } = await school.getRemoteSession();
  return students.map(({ pages }) => pages.map(({ pageNo }) => pageNo));
}

describe("the board", () => {
  test("counts received, missing, flagged and absent", async ({ school }) => {
    await school.uploadPage(2, 1, { flags: ["blurred"] });
    await school.postForm(`${school.getScriptPath(1)}/absent`);
    expect((await school.getPage(school.sessionPath)).getText()).toMatch(
      /1 of 3 students done 1 page received 2 missing 1 to check 1 absent/,
    );
  });

  test("answers 304 until a page arrives", async ({ school }) => {
    const path = `${school.sessionPath}/board`;
    const init = {
      headers: { "if-none-match": (await school.getPage(path)).headers.get("etag")! },
    };
    expect((await school.getPage(path, init)).status).toBe(304);

    await school.uploadPage(1, 1);
    expect((await school.getPage(path, init)).status).toBe(200);
  });

  test("names the student and the page in every warning, and links to the fix", async ({
    school,
  }) => {
    await school.uploadPage(1, 2);
    for (const pageNo of [1, 2]) await school.uploadPage(2, pageNo);
    const flagged = await school.uploadPage(2, 3, { flags: ["wrong_paper"] });
    const response = await school.getPage(`${school.sessionPath}?view=warnings`);

    expect(response.getText()).toContain("Aarav Mehta · Pages 1, 3 missing Ask the teacher");
    expect(response.getText()).toContain(
      "Bella Okafor · Page 3: different exam paper If the sheet belongs to this exam, choose Looks fine",
    );
    expect(response.bytes.toString()).toContain(`href="${school.getScriptPath(1)}"`);
    expect(response.bytes.toString()).toContain(`href="${flagged.path}"`);
  });

  test("lists a duplicate pair as one thing to fix", async ({ school }) => {
    for (const pageNo of [1, 2, 2, 3]) await school.uploadPage(1, pageNo);
    expect((await school.getPage(`${school.sessionPath}?view=warnings`)).getText()).toContain(
      "To fix 1 Aarav Mehta · Page 2: captured twice",
    );
  });

  test("keeps a removed student who has pages", async ({ school }) => {
    await school.uploadPage(1, 1);
    await school.postForm(`${school.getStudentPath(1)}/archive`);
    expect((await school.getPage(school.sessionPath)).getText()).toContain("Aarav Mehta Removed");
  });
});

test("the viewer lists earlier versions, with who captured each and when", async ({ school }) => {
  const first = await school.uploadPage(1, 1, { capturedAt: "2021-03-04T09:15:00Z" });
  const retake = await school.uploadPage(1, 1, {
    capturedAt: "2021-03-04T09:20:00Z",
    supersedes: [first.id],
  });
  expect((await school.getPage(retake.path)).getText()).toContain(
    "In use Captured by Test Teacher 4 Mar 2021, 09:20 Earlier version Captured by Test Teacher 4 Mar 2021, 09:15",
  );
});

describe("moving a page", () => {
  test("adds a capture of the same image and changes no stored row", async ({ server, school }) => {
    const page = await school.uploadPage(1, 1);
    const selectRow = () =>
      server.db.selectFrom("captures").selectAll().where("id", "=", page.id).execute();
    const originalRows = await selectRow();
    const { location } = await school.postForm(page.path, {
      studentId: school.session.students[1].id,
      pageNo: 3,
    });

    expect(await listPageNos(school)).toEqual([[], [3], []]);
    expect((await school.getPage(`${location}/image`)).bytes).toEqual(page.jpeg);
    expect(await selectRow()).toEqual(originalRows);
  });

  test("onto an occupied slot keeps both and flags them", async ({ school }) => {
    await school.uploadPage(1, 2);
    const page = await school.uploadPage(1, 1);
    const { location } = await school.postForm(page.path, {
      studentId: school.teacher.studentId,
      pageNo: 2,
    });

    expect(await listPageNos(school)).toEqual([[2, 2], [], []]);
    expect((await school.getPage(location)).getText()).toContain(
      "Page 2, version 2 of 2: captured twice",
    );
  });

  test("as an extra sheet stops it counting toward Complete", async ({ school }) => {
    for (const pageNo of [1, 2]) await school.uploadPage(1, pageNo);
    const page = await school.uploadPage(1, 3);
    await school.postForm(page.path, {
      studentId: school.teacher.studentId,
      pageNo: 3,
      isExtra: "true",
    });
    expect((await school.teacher.getStudent()).status).toBe("in_progress");
  });

  test("twice at once makes one copy", async ({ school }) => {
    const page = await school.uploadPage(1, 1);
    await Promise.all(
      [2, 2].map((pageNo) =>
        school.postForm(page.path, { studentId: school.teacher.studentId, pageNo }),
      ),
    );
    expect(await listPageNos(school)).toEqual([[2], [], []]);
  });

  test("beyond the page count is refused", async ({ school }) => {
    const page = await school.uploadPage(1, 1);
    const response = await school.postForm(page.path, {
      studentId: school.teacher.studentId,
      pageNo: 4,
    });
    expect(response.getText()).toContain("Enter a page number from 1 to 3");
  });

  test("to a student of another class is refused", async ({ server, school }) => {
    const { students } = await server.createSession({
      schoolId: school.session.schoolId,
      teacherIds: [],
    });
    const page = await school.uploadPage(1, 1);
    expect(
      (await school.postForm(page.path, { studentId: students[0].id, pageNo: 1 })).getText(),
    ).toContain("Choose a student of this class");
  });
});

test("moving a booklet to a student who has pages swaps the two", async ({ school }) => {
  for (const pageNo of [1, 2]) await school.uploadPage(1, pageNo);
  await school.uploadPage(2, 3);
  const fields = {
    studentId: school.session.students[1].id,
    firstPageId: (await school.getPage(school.getScriptPath(1))).getFieldValue("firstPageId"),
  };

  // A repeated request must not swap them back.
  await Promise.all([1, 2].map(() => school.postForm(school.getScriptPath(1), fields)));
  expect(await listPageNos(school)).toEqual([[3], [1, 2], []]);
});

test("passing a page keeps its flag on record", async ({ school }) => {
  const page = await school.uploadPage(1, 1, { flags: ["blurred"] });
  await school.postForm(`${page.path}/check`);
  expect((await school.teacher.getStudent()).pages).toMatchObject([
    { flags: ["blurred"], isChecked: true },
  ]);
});

describe("Use this version", () => {
  test("brings back a page that was set aside", async ({ school }) => {
    const page = await school.uploadPage(1, 1);
    await school.postForm(`${page.path}/set-aside`);
    expect(await listPageNos(school)).toEqual([[], [], []]);

    await school.postForm(`${page.path}/restore`);
    expect(await listPageNos(school)).toEqual([[1], [], []]);
  });

  test("replaces a retake", async ({ school }) => {
    const first = await school.uploadPage(1, 1);
    await school.uploadPage(1, 1, { supersedes: [first.id] });
    const { location } = await school.postForm(`${first.path}/restore`);

    expect(await listPageNos(school)).toEqual([[1], [], []]);
    expect((await school.getPage(`${location}/image`)).bytes).toEqual(first.jpeg);
  });

  test("undoes a move, and leaves the other student's own page", async ({ school }) => {
    const ownPage = await school.uploadPage(2, 1);
    const page = await school.uploadPage(1, 1);
    await school.postForm(page.path, { studentId: school.session.students[1].id, pageNo: 1 });
    await school.postForm(`${page.path}/restore`);

    expect(await listPageNos(school)).toEqual([[1], [1], []]);
    expect((await school.getRemoteSession()).students[1].pages[0].id).toBe(ownPage.id);
  });
});

test("the office can undo a teacher's absence mark", async ({ school }) => {
  await school.teacher.putAbsence(crypto.randomUUID());
  expect((await school.teacher.getStudent()).status).toBe("absent");

  await school.postForm(`${school.getScriptPath(1)}/present`);
  expect((await school.teacher.getStudent()).status).toBe("pending");
});

test("names stay text on every page that shows them", async ({ server }) => {
  const name = '"><img src=x onerror=alert(1)>';
  const school = await createOfficeSchool(server, {
    className: name,
    examTitle: name,
    studentNames: [name, "Ann Ray"],
  });
  const page = await school.uploadPage(1, 1, { flags: ["glare"] });
  await school.postForm(`${page.path}/check`);

  const { sessionPath, classPath, examPath } = school;
  const paths = [
    ...[HOME_PATH, CLASSES_PATH, EXAMS_PATH, SCHOOL_PATH, `${SESSIONS_PATH}/new`],
    ...["", "?view=warnings", "/edit", "/print", "/export"].map((suffix) => sessionPath + suffix),
    ...[classPath, `${classPath}/edit`, `${classPath}/import`, examPath, `${examPath}/edit`],
    ...[school.getStudentPath(1), school.getScriptPath(1), page.path],
  ];
  for (const path of paths) {
    const markup = (await school.getPage(path)).bytes.toString();
    expect(markup, path).toContain("&quot;&gt;&lt;img src=x");
    expect(markup, path).not.toContain("<img src=x");
  }
});
