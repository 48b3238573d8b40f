import { expect } from "vitest";

import { createOfficeClient } from "@/dev/office/officeClient";
import { getPersonPath, HOME_PATH, PEOPLE_PATH } from "@/server/office/paths";

import { officeTest as test } from "./officeTest";

test("a new person is listed with their roles", async ({ school }) => {
  await school.postForm(`${PEOPLE_PATH}/new`, {
    displayName: "Tom Walsh",
    email: "Tom@People.example",
    roles: ["teacher", "administrator"],
  });
  expect((await school.getPage(PEOPLE_PATH)).getText()).toContain(
    "Teacher and administrator Tom Walsh tom@people.example",
  );
});

test("an invalid form names each problem and keeps what was typed", async ({ school }) => {
  const response = await school.postForm(`${PEOPLE_PATH}/new`, {
    displayName: "Tom Walsh",
    email: "tom",
  });

  expect(response.getText()).toMatch(/This is not an e-mail address.*Choose at least one/);
  expect(response.bytes.toString()).toContain('value="Tom Walsh"');
});

test("an address that has an account is refused", async ({ school }) => {
  const response = await school.postForm(`${PEOPLE_PATH}/new`, {
    displayName: "Tom",
    email: school.administrator.email,
    roles: "teacher",
  });
  expect(response.getText()).toContain("already has a Sheaf account");
});

test("disabling a teacher ends their token at once", async ({ school }) => {
  await school.postForm(`${school.teacherPath}/disable`);
  expect((await school.uploadPage(1, 1)).refusalCode).toBe("unauthenticated");
});

test("an enabled teacher has their sessions back, but only with a new token", async ({
  server,
  school,
}) => {
  await school.postForm(`${school.teacherPath}/disable`);
  await school.postForm(`${school.teacherPath}/enable`);

  const token = await server.createToken(school.teacher.teacher.id);
  expect((await school.teacher.request("/sessions")).status).toBe(401);
  expect((await school.teacher.request("/sessions", { token })).body.sessions).toHaveLength(1);
});

test("changing a teacher's address ends their token", async ({ school }) => {
  await school.postForm(school.teacherPath, {
    displayName: "Test Teacher",
    email: "new@people.example",
    roles: "teacher",
  });
  expect((await school.teacher.request("/sessions")).status).toBe(401);
});

test("changing only a teacher's name keeps them signed in", async ({ school }) => {
  const response = await school.postForm(school.teacherPath, {
    displayName: "Priya Raman",
    email: school.teacher.teacher.email,
    roles: "teacher",
  });
  expect([response.status, (await school.teacher.request("/sessions")).status]).toEqual([303, 200]);
});

test("an administrator cannot lock themselves out", async ({ school }) => {
  const { id, displayName, email } = school.administrator;
  const responses = [
    await school.postForm(`${getPersonPath(id)}/disable`),
    await school.postForm(getPersonPath(id), { displayName, email, roles: "teacher" }),
    await school.postForm(getPersonPath(id), {
      displayName,
      email: "typo@people.example",
      roles: "administrator",
    }),
    await school.getPage(HOME_PATH),
  ];
  expect(responses.map(({ status }) => status)).toEqual([409, 422, 422, 200]);
});

test("when two administrators disable each other at once, one remains", async ({
  server,
  school,
}) => {
  const other = await server.createUser({
    schoolId: school.session.schoolId,
    isAdministrator: true,
  });
  const otherClient = createOfficeClient(server.url, await server.createToken(other.id, "office"));
  await Promise.all([
    school.postForm(`${getPersonPath(other.id)}/disable`),
    otherClient.postForm(`${getPersonPath(school.administrator.id)}/disable`),
  ]);

  const responses = await Promise.all([school.getPage(HOME_PATH), otherClient.getPage(HOME_PATH)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 303]);
});
