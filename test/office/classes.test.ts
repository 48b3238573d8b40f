import { expect } from "vitest";

import { CLASSES_PATH } from "@/server/office/paths";

import { officeTest as test } from "./officeTest";

test("a class name is free again once the class is archived", async ({ school }) => {
  expect((await school.postForm(`${CLASSES_PATH}/new`, { name: "7b" })).getText()).toContain(
    "already a class",
  );

  await school.postForm(`${school.classPath}/archive`);
  expect((await school.postForm(`${CLASSES_PATH}/new`, { name: "7b" })).status).toBe(303);
});

test("a renamed class reaches the phone", async ({ school }) => {
  await school.postForm(`${school.classPath}/edit`, { name: "8B" });
  expect((await school.getRemoteSession()).classGroup.name).toBe("8B");
});

test("a new student gets the next roster number", async ({ school }) => {
  await school.postForm(`${school.classPath}/students/new`, {
    displayName: "Dan Kovač",
    rosterNo: "",
    externalId: "",
  });
  expect((await school.getRemoteSession()).students[3]).toMatchObject({
    rosterNo: 4,
    displayName: "Dan Kovač",
  });
});

test.for([
  [{ displayName: "Dan Kovač", rosterNo: 2 }, "Bella Okafor already has this number"],
  [{ displayName: "bella okafor" }, "Bella Okafor is already in this class"],
] as const)("adding %o is refused", async ([fields, expected], { school }) => {
  expect((await school.postForm(`${school.classPath}/students/new`, fields)).getText()).toContain(
    expected,
  );
});

test("a student without pages is renamed at once", async ({ school }) => {
  await school.postForm(school.getStudentPath(1), { displayName: "Aarav Shah", rosterNo: 1 });
  expect((await school.teacher.getStudent()).displayName).toBe("Aarav Shah");
});

test("renaming a student who has pages asks first", async ({ school }) => {
  await school.uploadPage(1, 1);
  const fields = { displayName: "Aarav Shah", rosterNo: 1 };

  expect((await school.postForm(school.getStudentPath(1), fields)).getText()).toContain(
    "Aarav Mehta already has pages",
  );
  expect((await school.teacher.getStudent()).displayName).toBe("Aarav Mehta");

  await school.postForm(school.getStudentPath(1), { ...fields, isRenameConfirmed: "true" });
  expect((await school.teacher.getStudent()).displayName).toBe("Aarav Shah");
});

test("a student who is put back gets a new number if theirs was taken", async ({ school }) => {
  await school.postForm(`${school.getStudentPath(1)}/archive`);
  await school.postForm(`${school.classPath}/students/new`, {
    displayName: "Dan Kovač",
    rosterNo: 1,
  });
  await school.postForm(`${school.getStudentPath(1)}/restore`);
  expect((await school.getRemoteSession()).students[3]).toMatchObject({
    rosterNo: 4,
    displayName: "Aarav Mehta",
  });
});
