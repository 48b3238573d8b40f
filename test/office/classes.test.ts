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

test("a class is not restored while another has its name", async ({ school }) => {
  await school.postForm(`${school.classPath}/archive`);
  await school.postForm(`${CLASSES_PATH}/new`, { name: "7B" });
  expect((await school.postForm(`${school.classPath}/restore`)).getText()).toContain(
    "Another class is now called 7B",
  );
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

test("a student whose class has no session is renamed at once", async ({ server, school }) => {
  await server.db.deleteFrom("sessions").where("id", "=", school.session.id).execute();
  await school.postForm(school.getStudentPath(1), { displayName: "Aarav Shah", rosterNo: 1 });
  expect((await school.getPage(school.classPath)).getText()).toContain("01 Aarav Shah");
});

test("a reused student ID asks first while pages may be waiting on a phone", async ({ school }) => {
  await school.importList(school.classPath, "ID,Name\n3,Chloe Nguyen");
  const response = await school.importList(school.classPath, "ID,Name\n3,Dan Kovač");

  expect(response.getText()).toContain("Tick the box to confirm the new names");
  expect((await school.getRemoteSession()).students[2].displayName).toBe("Chloe Nguyen");
});

test("renumbering a student who has a booklet says to print it again", async ({ school }) => {
  await school.postForm(`${school.sessionPath}/print`, { bookletKind: "numbered" });
  const { headers } = await school.postForm(school.getStudentPath(1), {
    displayName: "Aarav Mehta",
    rosterNo: 9,
  });
  expect(decodeURIComponent(headers.get("set-cookie")!)).toContain("print it again");
});

test("renaming a student who has pages asks first", async ({ school }) => {
  await school.uploadPage(1, 1);
  const fields = { displayName: "Aarav Shah", rosterNo: 1 };

  expect((await school.postForm(school.getStudentPath(1), fields)).getText()).toContain(
    "Aarav Mehta may already have pages",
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
