import { describe, expect } from "vitest";

import { CLASSES_PATH, HOME_PATH, SCHOOL_PATH, SESSIONS_PATH } from "@/server/office/paths";
import { AUDIT_PAGE_SIZE } from "@/server/office/school/schoolStore";
import { SESSIONS_PER_PAGE } from "@/server/office/sessions/sessionQueries";

import { createOfficeSchool, type OfficeSchool, officeTest as test } from "./officeTest";

const DUE_FIELDS = { dueDate: "2027-07-01", dueTime: "16:00" };
const NEW_SESSION_PATH = `${SESSIONS_PATH}/new`;

async function createSessionFields(school: OfficeSchool) {
  const { location } = await school.postForm(`${CLASSES_PATH}/new`, { name: "7A" });
  return {
    ...DUE_FIELDS,
    classId: location.split("/")[3],
    examId: school.session.examId,
    teacherIds: [school.teacher.teacher.id],
  };
}

test("a new session reaches each of its teachers", async ({ server, school }) => {
  const second = await server.createUser({ schoolId: school.session.schoolId });
  const fields = await createSessionFields(school);
  await school.postForm(NEW_SESSION_PATH, {
    ...fields,
    teacherIds: [...fields.teacherIds, second.id],
  });

  for (const token of [school.teacher.token, await server.createToken(second.id)]) {
    const { body } = await school.teacher.request("/sessions", { token });
    expect(body.sessions.map(({ classGroup }) => classGroup.name)).toContain("7A");
  }
});

test("the due time is read in the school's time zone", async ({ school }) => {
  await school.postForm(`${SCHOOL_PATH}/edit`, { name: "Hillside", timeZone: "Asia/Kolkata" });
  await school.postForm(`${school.sessionPath}/edit`, {
    ...DUE_FIELDS,
    teacherIds: school.teacher.teacher.id,
  });
  expect((await school.getRemoteSession()).dueAt).toBe("2027-07-01T10:30:00.000Z");
});

test("a class cannot have two sessions of one exam", async ({ school }) => {
  const response = await school.postForm(NEW_SESSION_PATH, {
    ...(await createSessionFields(school)),
    classId: school.session.classId,
  });
  expect(response.getText()).toContain("already has a session of this exam");
});

test.for(["classId", "examId", "teacherIds"])(
  "another school's %s creates no session",
  async (field, { server, school }) => {
    const other = await createOfficeSchool(server);
    const otherFields = { ...other.session, teacherIds: other.teacher.teacher.id };
    const response = await school.postForm(NEW_SESSION_PATH, {
      ...(await createSessionFields(school)),
      [field]: otherFields[field],
    });

    expect(response.status).toBe(422);
    expect((await school.getPage(HOME_PATH)).getText()).toContain("Open 1 ");
  },
);

describe("a refused page is accepted once the office undoes the cause", () => {
  test.for<[string, (school: OfficeSchool) => string, string, string, string]>([
    ["closed session", (school) => school.sessionPath, "close", "reopen", "session_closed"],
    ["archived session", (school) => school.sessionPath, "archive", "restore", "session_closed"],
    ["archived class", (school) => school.classPath, "archive", "restore", "session_closed"],
    ["archived exam", (school) => school.examPath, "archive", "restore", "session_closed"],
    [
      "removed student",
      (school) => school.getStudentPath(1),
      "archive",
      "restore",
      "student_not_in_class",
    ],
  ])("%s", async ([, getPath, action, undoAction, expectedCode], { school }) => {
    await school.postForm(`${getPath(school)}/${action}`);
    expect((await school.uploadPage(1, 1)).refusalCode).toBe(expectedCode);

    await school.postForm(`${getPath(school)}/${undoAction}`);
    expect((await school.uploadPage(1, 1)).id).toBeDefined();
  });

  test("unassigned teacher", async ({ server, school }) => {
    const second = await server.createUser({ schoolId: school.session.schoolId });
    await school.postForm(`${school.sessionPath}/edit`, { ...DUE_FIELDS, teacherIds: second.id });
    expect((await school.uploadPage(1, 1)).refusalCode).toBe("session_not_assigned");

    await school.postForm(`${school.sessionPath}/edit`, {
      ...DUE_FIELDS,
      teacherIds: school.teacher.teacher.id,
    });
    expect((await school.uploadPage(1, 1)).id).toBeDefined();
  });
});

describe("the list of sessions", () => {
  test("counts complete and absent students as done", async ({ school }) => {
    for (const pageNo of [1, 2, 3])
      await school.uploadPage(2, pageNo, { flags: pageNo === 1 ? ["glare"] : [] });
    await school.teacher.putAbsence(crypto.randomUUID());
    expect((await school.getPage(HOME_PATH)).getText()).toContain(
      "2 of 3 students · 1 to check 66%",
    );
  });

  test("searches class, exam and code", async ({ server, school }) => {
    await server.createSession({
      schoolId: school.session.schoolId,
      teacherIds: [],
      className: "9C",
      examTitle: "Science",
    });
    const text = (await school.getPage(`${HOME_PATH}?search=9c+SCIEN`)).getText();

    expect(text).toContain("9C Science");
    expect(text).not.toContain("MTH7B2");
  });

  test("continues on a second page", async ({ server, school }) => {
    for (let index = 0; index < SESSIONS_PER_PAGE; index++) {
      await server.createSession({
        schoolId: school.session.schoolId,
        teacherIds: [],
        dueAt: new Date(),
      });
    }
    expect((await school.getPage(HOME_PATH)).getText()).not.toContain("MTH7B2");
    expect((await school.getPage(`${HOME_PATH}?page=2`)).getText()).toContain("MTH7B2");
  });
});

describe("the activity log", () => {
  test("says who changed what, newest first", async ({ school }) => {
    await school.postForm(`${school.classPath}/edit`, { name: "8B" });
    await school.postForm(`${school.sessionPath}/close`);
    expect((await school.getPage(SCHOOL_PATH)).getText()).toMatch(
      /Closed Mathematics for 8B\. Grace Okoye · .*Changed 7B: name from 7B to 8B\./,
    );
  });

  test("leaves out refused changes and other schools", async ({ server, school }) => {
    const other = await createOfficeSchool(server);
    await other.postForm(`${CLASSES_PATH}/new`, { name: "9C" });
    await school.postForm(`${CLASSES_PATH}/new`, { name: "7B" });
    expect((await school.getPage(SCHOOL_PATH)).getText()).not.toContain("Added the class");
  });

  test("links to older entries", async ({ server, school }) => {
    const entries = Array.from({ length: AUDIT_PAGE_SIZE + 1 }, (_, index) => ({
      schoolId: school.session.schoolId,
      action: "test",
      summary: `Entry ${index}.`,
    }));
    await server.db.insertInto("auditLog").values(entries).execute();

    const [olderPath] = /\/office\/school\?before=\d+/.exec(
      (await school.getPage(SCHOOL_PATH)).bytes.toString(),
    )!;
    expect((await school.getPage(olderPath)).getText().match(/Entry \d+/g)).toEqual(["Entry 0"]);
  });
});
