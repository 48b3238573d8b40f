import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import type { UserOptions } from "@/dev/services/factories";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { revokeToken } from "@/server/auth/tokens";
import { buildServer } from "@/server/buildServer";
import { TOKEN_COOKIE } from "@/server/office/http/cookies";
import { CSRF_FIELD, deriveCsrfToken } from "@/server/office/http/csrf";
import {
  buildUploadForm,
  createJpeg,
  createTeacherClient,
  sendRequest,
} from "@/test/support/apiClient";

import { ACCESS_TABLE } from "./accessTable";

/** Appears in every name of the school under test. */
const PRIVATE_TEXT = "Confidential";
const SCHOOL_TABLES = [
  "schools",
  "users",
  "classes",
  "students",
  "exams",
  "sessions",
  "session_teachers",
  "booklets",
  "captures",
  "page_marks",
  "absence_marks",
  "audit_log",
];

/** Callers that a policy does not name must be treated as signed out. */
const POLICIES = {
  anyTeacher: {
    teacher: "admitted",
    unassignedTeacher: "admitted",
    otherSchoolTeacher: "admitted",
  },
  assignedTeacher: {
    teacher: "admitted",
    unassignedTeacher: "denied",
    otherSchoolTeacher: "denied",
  },
  anyAdministrator: { administrator: "admitted", otherSchoolAdministrator: "admitted" },
  owningAdministrator: { administrator: "admitted", otherSchoolAdministrator: "denied" },
};

let server: TestServer;
let jpeg: Buffer;
/** Shared by the GET routes. A route that writes gets a scenario of its own. */
let readOnlyScenario: Awaited<ReturnType<typeof createScenario>>;

beforeAll(async () => {
  server = await startTestServer({ corsOrigins: ["https://app.example.org"] });
  jpeg = await createJpeg();
  readOnlyScenario = await createScenario();
});
afterAll(() => server.stop());

/** Every caller sends a bearer token and an office cookie, whether or not they have the role. */
async function createCaller(options: UserOptions) {
  const { id } = await server.createUser(options);
  return {
    id,
    appToken: await server.createToken(id),
    officeToken: await server.createToken(id, "office"),
  };
}

async function createScenario() {
  const client = await createTeacherClient(server, {
    className: PRIVATE_TEXT,
    examTitle: PRIVATE_TEXT,
    studentNames: [PRIVATE_TEXT],
  });
  const { id: sessionId, schoolId, classId, examId } = client.session;
  const { id: otherSchoolId } = await server.createSchool();
  const administratorRole = { isTeacher: false, isAdministrator: true };

  /** Has every right, so that only the state of their token can keep them out. */
  async function createPrivilegedCaller(options = {}) {
    const caller = await createCaller({
      schoolId,
      isAdministrator: true,
      displayName: PRIVATE_TEXT,
      ...options,
    });
    await server.db
      .insertInto("sessionTeachers")
      .values({ schoolId, sessionId, userId: caller.id })
      .execute();
    return caller;
  }

  const expired = await createPrivilegedCaller();
  await server.db
    .updateTable("tokens")
    .set({ expiresAt: new Date(0) })
    .where("userId", "=", expired.id)
    .execute();
  const revoked = await createPrivilegedCaller();
  await Promise.all([
    revokeToken(server.db, revoked.appToken),
    revokeToken(server.db, revoked.officeToken),
  ]);
  const colleague = await createPrivilegedCaller();

  return {
    callers: {
      nobody: { appToken: "", officeToken: "" },
      expired,
      revoked,
      disabled: await createPrivilegedCaller({ disabledAt: new Date() }),
      swappedTokens: { appToken: colleague.officeToken, officeToken: colleague.appToken },
      unassignedTeacher: await createCaller({ schoolId }),
      otherSchoolTeacher: await createCaller({ schoolId: otherSchoolId }),
      otherSchoolAdministrator: await createCaller({
        schoolId: otherSchoolId,
        ...administratorRole,
      }),
      teacher: await createPrivilegedCaller({ isAdministrator: false }),
      administrator: await createPrivilegedCaller(administratorRole),
    },
    params: {
      sessionId,
      classId,
      examId,
      studentId: client.studentId,
      userId: colleague.id,
      captureId: (await client.uploadPage({}, jpeg)).body.captureId,
      markId: randomUUID(),
      mark: "set_aside",
    },
  };
}

/** Sends a request that is valid apart from who sends it, including its CSRF token. */
async function callRoute(route: string, params: Record<string, string>, { appToken, officeToken }) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_match, name) => params[name]).replace("*", "");

  let payload = {};
  if (method === "PUT") payload = { json: { knownCaptureIds: [], isWithdrawn: false } };
  else if (route.startsWith("POST /sessions")) payload = { body: buildUploadForm(jpeg) };
  else if (method === "POST")
    payload = { body: new URLSearchParams({ [CSRF_FIELD]: deriveCsrfToken(officeToken) }) };

  const headers = officeToken ? { cookie: `${TOKEN_COOKIE}=${officeToken}` } : {};
  const response = await sendRequest(new URL(path, server.url).href, {
    method,
    token: appToken,
    headers,
    ...payload,
  });
  const text = Buffer.isBuffer(response.body)
    ? response.body.toString()
    : JSON.stringify(response.body);
  return { ...response, text: text + [...response.headers.values()].join() };
}

function classifyResponse({ status, headers }: { status: number; headers: Headers }) {
  // Signing out also leads to the sign-in page, but clears the cookie.
  const isSentToSignIn =
    headers.get("location") === "/office/sign-in" && !headers.has("set-cookie");
  if (status === 401 || isSentToSignIn) return "signed out";
  if (status === 403 || status === 404) return "denied";
  return status < 500 ? "admitted" : "failed";
}

/** Changes whenever a row is inserted, updated or deleted. */
async function readRowVersions() {
  const queries = SCHOOL_TABLES.map(
    (table) => sql`select sum(xmin::text::bigint) from ${sql.table(table)}`,
  );
  return (await sql.join(queries, sql` union all `).execute(server.db)).rows;
}

it("has every route in the table", async () => {
  const routes = new Set<string>();
  const app = buildServer(server.ports);
  app.addHook("onRoute", ({ method, url }) => {
    // Fastify derives a HEAD route, with the same hooks and handler, from each GET route.
    for (const name of [method].flat()) routes.add(`${name === "HEAD" ? "GET" : name} ${url}`);
  });
  await app.ready();
  expect(Object.values(ACCESS_TABLE).flat().sort()).toEqual([...routes].sort());
});

it("shows no school's data to any caller on a public route", async () => {
  const { callers, params } = await createScenario();
  for (const route of ACCESS_TABLE.public) {
    for (const [name, caller] of Object.entries(callers)) {
      const { status, text } = await callRoute(route, params, caller);
      expect(status, `${route} as ${name}`).toBeLessThan(500);
      expect(text.includes(PRIVATE_TEXT), `${route} as ${name}`).toBe(false);
    }
  }
});

describe.each(Object.entries(POLICIES))("policy %s", (policyName, expectedOutcomes) => {
  const ownerName = "teacher" in expectedOutcomes ? "teacher" : "administrator";

  it.each(ACCESS_TABLE[policyName])("%s", async (route) => {
    const { callers, params } = route.startsWith("GET ")
      ? readOnlyScenario
      : await createScenario();
    const { [ownerName]: owner, ...outsiders } = callers;
    const rowVersions = await readRowVersions();

    for (const [name, caller] of Object.entries(outsiders)) {
      const response = await callRoute(route, params, caller);
      expect(classifyResponse(response), name).toBe(expectedOutcomes[name] ?? "signed out");
      expect(response.text, name).not.toContain(PRIVATE_TEXT);
    }
    expect(await readRowVersions()).toEqual(rowVersions);
    expect(classifyResponse(await callRoute(route, params, owner))).toBe("admitted");
  });
});
