import { expect } from "vitest";

import { MAX_LIST_BYTES } from "@/server/office/imports/tables";
import { PEOPLE_PATH } from "@/server/office/paths";

import { createOfficeSchool, type OfficeSchool, officeTest as test } from "./officeTest";

const SHIFTED_LIST = "Roll No;Name\n1;Aaliyah Bello\n2;Aarav Mehta\n3;Bella Okafor\n4;Chloe Nguyen";
const INITIAL_ROSTER = ["1 Aarav Mehta", "2 Bella Okafor", "3 Chloe Nguyen"];
const SHIFTED_ROSTER = ["1 Aaliyah Bello", "2 Aarav Mehta", "3 Bella Okafor", "4 Chloe Nguyen"];

async function listRoster(school: OfficeSchool): Promise<string[]> {
  const { students } = await school.getRemoteSession();
  return students.map(({ rosterNo, displayName }) => `${rosterNo} ${displayName}`);
}

test("a preview shows the changes and saves nothing", async ({ school }) => {
  const preview = await school.postForm(`${school.classPath}/import`, { pastedRows: SHIFTED_LIST });

  expect(preview.getText()).toContain("1 new 3 updated 0 unchanged");
  expect(await listRoster(school)).toEqual(INITIAL_ROSTER);
});

test("a new pupil shifts the numbers, and scripts keep their owner", async ({ school }) => {
  const page = await school.uploadPage(1, 1);
  await school.importList(school.classPath, new File([SHIFTED_LIST], "7B.csv"));

  const { students } = await school.getRemoteSession();
  expect(students.slice(0, 2)).toMatchObject([
    { rosterNo: 1, displayName: "Aaliyah Bello", pages: [] },
    { rosterNo: 2, displayName: "Aarav Mehta", pages: [{ id: page.id }] },
  ]);
});

test("a preview warns that shifted numbers outdate printed booklets", async ({ school }) => {
  await school.postForm(`${school.sessionPath}/print`, { bookletKind: "numbered" });
  const preview = await school.postForm(`${school.classPath}/import`, { pastedRows: SHIFTED_LIST });
  expect(preview.getText()).toContain("print them again");
});

test("importing again doubles nobody", async ({ school }) => {
  await school.importList(school.classPath, SHIFTED_LIST);
  expect((await school.importList(school.classPath, SHIFTED_LIST)).status).toBe(303);
  expect(await listRoster(school)).toEqual(SHIFTED_ROSTER);
});

test("saving one preview twice at once doubles nobody", async ({ school }) => {
  const preview = await school.postForm(`${school.classPath}/import`, { pastedRows: SHIFTED_LIST });
  await Promise.all([1, 2].map(() => school.savePreview(school.classPath, preview)));
  expect(await listRoster(school)).toEqual(SHIFTED_ROSTER);
});

test("one bad row imports nothing and keeps the pasted text", async ({ school }) => {
  const response = await school.importList(school.classPath, `${SHIFTED_LIST}\nfive;Dan Kovač`);

  expect(response.getText()).toMatch(/Row 6: “five”.*five;Dan Kovač/);
  expect(await listRoster(school)).toEqual(INITIAL_ROSTER);
});

test("a preview that is out of date is shown again instead of saved", async ({ school }) => {
  const preview = await school.postForm(`${school.classPath}/import`, {
    pastedRows: "Aarav Mehta",
  });
  await school.postForm(`${school.classPath}/students/new`, { displayName: "Dan Kovač" });
  const response = await school.savePreview(school.classPath, preview, {
    shouldRemoveUnlisted: "true",
  });

  expect(response.getText()).toContain("Something has changed since your preview");
  expect(await listRoster(school)).toHaveLength(4);
});

test("renaming a student who has pages asks first", async ({ school }) => {
  await school.uploadPage(1, 1);

  expect((await school.importList(school.classPath, "Mehta, Aarav")).getText()).toContain(
    "Tick the box",
  );
  expect(await listRoster(school)).toEqual(INITIAL_ROSTER);

  await school.importList(school.classPath, "Mehta, Aarav", { isRenameConfirmed: "true" });
  expect(await listRoster(school)).toContain("1 Mehta, Aarav");
});

test("students who are not in the list are removed only on request", async ({ school }) => {
  await school.importList(school.classPath, "Bella Okafor");
  expect(await listRoster(school)).toEqual(INITIAL_ROSTER);

  await school.importList(school.classPath, "Bella Okafor", { shouldRemoveUnlisted: "true" });
  expect(await listRoster(school)).toEqual(["2 Bella Okafor"]);
});

test("names with quotes and markup are saved as previewed", async ({ school }) => {
  await school.importList(school.classPath, 'Name\nRobert "Bob" <b>O\'Neil</b> & Co; =1');
  expect(await listRoster(school)).toContain('4 Robert "Bob" <b>O\'Neil</b> & Co; =1');
});

test("a file over the limit is refused, not truncated", async ({ school }) => {
  const file = new File([SHIFTED_LIST, "\n".repeat(MAX_LIST_BYTES)], "7B.csv");
  expect((await school.importList(school.classPath, file)).getText()).toContain(
    "The limit is 2 MB",
  );
});

test("a staff list adds teachers, updates names and keeps roles", async ({ server, school }) => {
  const list = `Name,Email,Role\nGrace Stone,${school.administrator.email},Teacher\nTom Walsh,tom@import.example,Admin`;
  await school.importList(PEOPLE_PATH, list);
  await school.importList(PEOPLE_PATH, list);

  const users = await server.db
    .selectFrom("users")
    .selectAll()
    .where("schoolId", "=", school.session.schoolId)
    .orderBy("displayName")
    .execute();
  expect(users).toMatchObject([
    { displayName: "Grace Stone", isTeacher: false, isAdministrator: true },
    { displayName: "Test Teacher" },
    { displayName: "Tom Walsh", isTeacher: true, isAdministrator: false },
  ]);
});

test("a staff list cannot take over an account of another school", async ({ server, school }) => {
  const { administrator } = await createOfficeSchool(server);
  const response = await school.importList(
    PEOPLE_PATH,
    `Name,Email\nTom Walsh,${administrator.email}`,
  );
  expect(response.getText()).toContain(
    `Row 2: ${administrator.email} already has a Sheaf account at another school`,
  );
});
