import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { describe, expect } from "vitest";

import { createOfficeClient, type FormFields } from "@/dev/office/officeClient";
import type { TestServer } from "@/dev/services/testServer";
import { buildServer } from "@/server/buildServer";
import { deriveCsrfToken } from "@/server/office/http/csrf";
import { HOME_PATH, SIGN_IN_PATH, SIGN_OUT_PATH } from "@/server/office/paths";
import { createSchool } from "@/server/office/school/schoolStore";

import { officeTest as test } from "./officeTest";

function runCreateSchool(server: TestServer, args: string[]) {
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "server/office/createSchoolCommand.ts", ...args],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    },
  );
}

function readField(page: string, name: string): string {
  return new RegExp(`name="${name}"\\s+value="(.*?)"`).exec(page)![1];
}

async function signIn(server: TestServer, email: string): Promise<Response> {
  const emailPage = await fetch(server.url + SIGN_IN_PATH);
  const cookie = emailPage.headers.getSetCookie()[0].split(";")[0];
  const csrfToken = readField(await emailPage.text(), "csrfToken");
  const postForm = (path: string, fields: Record<string, string>) =>
    fetch(server.url + path, {
      method: "POST",
      redirect: "manual",
      headers: { cookie },
      body: new URLSearchParams({ csrfToken, email, ...fields }),
    });

  const challenge = readField(await (await postForm(SIGN_IN_PATH, {})).text(), "challenge");
  return postForm(`${SIGN_IN_PATH}/code`, {
    challenge,
    code: await server.mailbox.waitForCode(email),
  });
}

describe("create-school", () => {
  test("makes an administrator who signs in by code and sees the first step", async ({
    server,
  }) => {
    await runCreateSchool(server, [
      "--name",
      "Hillside",
      "--admin-name",
      "Grace Okoye",
      "--admin-email",
      "Grace@hillside.example",
    ]);

    const [cookie] = (await signIn(server, "grace@hillside.example")).headers
      .getSetCookie()
      .filter((value) => value.startsWith("sheaf_office="));
    const home = await createOfficeClient(server.url, cookie.split(/[=;]/)[1]).getPage(HOME_PATH);
    expect(home.getText()).toMatch(/Hillside.*Set up your first exam 0 of 5.*Add teachers/);
  });

  test("names each bad option", async ({ server }) => {
    await expect(
      runCreateSchool(server, [
        "--name",
        "Hillside",
        "--admin-email",
        "grace",
        "--time-zone",
        "Mars",
      ]),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/--time-zone: .*--admin-name: .*--admin-email: .*Usage/s),
    });
  });

  test("creates nothing if the address has an account", async ({ server, school }) => {
    const input = {
      name: "Second",
      timeZone: "UTC",
      adminName: "Grace",
      adminEmail: school.administrator.email,
    };
    await expect(createSchool(server.db, input)).rejects.toThrow("already has an account");
    expect(
      await server.db.selectFrom("schools").select("id").where("name", "=", "Second").execute(),
    ).toEqual([]);
  });
});

test("a teacher who proves their code is not let in", async ({ server, school }) => {
  const response = await signIn(server, school.teacher.teacher.email);

  expect(await response.text()).toContain("Account not recognised");
  expect(response.headers.getSetCookie().join()).not.toContain("sheaf_office=");
});

test("signing out ends the token", async ({ school }) => {
  await school.postForm(SIGN_OUT_PATH);
  expect((await school.getPage(HOME_PATH)).location).toBe(SIGN_IN_PATH);
});

test("the sign-in form is refused without its CSRF token", async ({ server }) => {
  const response = await fetch(server.url + SIGN_IN_PATH, {
    method: "POST",
    body: new URLSearchParams({ email: "grace@hillside.example" }),
  });
  expect(response.status).toBe(403);
});

test.for<[string, FormFields]>([
  ["no CSRF token", { csrfToken: undefined }],
  ["another sign-in's CSRF token", { csrfToken: deriveCsrfToken("another token") }],
  ["a file and no CSRF token", { csrfToken: undefined, file: new File([""], "paper.pdf") }],
])("a form with %s changes nothing", async ([, fields], { school }) => {
  const edit = { title: "Algebra", paperKind: "lined", pageCount: 3 };
  const response = await school.postForm(`${school.examPath}/edit`, { ...edit, ...fields });

  expect(response.status).toBe(403);
  expect((await school.getRemoteSession()).exam.title).toBe("Mathematics");
});

test("over HTTPS, cookies are Secure, HttpOnly and limited to the office", async ({ server }) => {
  const app = buildServer({
    ...server.ports,
    settings: { ...server.ports.settings, requireHttps: true, trustedProxies: ["127.0.0.1"] },
  });
  const { cookies } = await app.inject({
    url: SIGN_IN_PATH,
    headers: { "x-forwarded-proto": "https" },
  });
  await app.close();
  expect(cookies).toMatchObject([
    { secure: true, httpOnly: true, sameSite: "Lax", path: "/office" },
  ]);
});

test("pages allow no inline or remote content, and are not cached", async ({ school }) => {
  const { headers } = await school.getPage(HOME_PATH);

  expect(headers.get("content-security-policy")).toContain("default-src 'none'");
  expect(headers.get("content-security-policy")).not.toMatch(/unsafe|http|\*/);
  expect(headers.get("cache-control")).toBe("no-store");
});
