import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { buildServer } from "@/server/buildServer";
import { createJpeg, createTeacherClient, type TeacherClient } from "@/test/support/apiClient";

let server: TestServer;
let client: TeacherClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  client = await createTeacherClient(server, { pageCount: 2 });
});

function createSecondSession(teacherIds = [client.teacher.id]) {
  return server.createSession({ schoolId: client.teacher.schoolId, teacherIds });
}

function updateRow(
  table: "sessions" | "students" | "classes" | "exams",
  id: string,
  values: object,
) {
  return server.db.updateTable(table).set(values).where("id", "=", id).execute();
}

function insertBooklet(id: string, { id: sessionId, schoolId, students } = client.session) {
  return server.db
    .insertInto("booklets")
    .values({ id, schoolId, sessionId, studentId: students[0].id })
    .execute();
}

describe("GET /sessions", () => {
  it("lists only the teacher's own sessions", async () => {
    await createSecondSession([]);
    const { session } = client;
    expect((await client.request("/sessions")).body).toMatchObject({
      sessionIds: [session.id],
      sessions: [
        {
          id: session.id,
          isClosed: false,
          classGroup: { id: session.classId, name: session.className },
          exam: { id: session.examId, paperCode: session.paperCode, pageCount: 2 },
          students: session.students.map((student) => ({
            ...student,
            status: "pending",
            pages: [],
          })),
        },
      ],
    });
  });

  it("orders students by roster number and omits removed ones", async () => {
    const [first, second, third] = client.session.students;
    await updateRow("students", first.id, { rosterNo: 10 });
    await updateRow("students", second.id, { archivedAt: new Date() });
    expect((await client.request(client.sessionPath)).body.students).toMatchObject([
      { id: third.id },
      { id: first.id },
    ]);
  });

  it.each([
    ["sessions", "id"],
    ["classes", "classId"],
    ["exams", "examId"],
  ] as const)("omits a session archived through %s", async (table, idName) => {
    await updateRow(table, client.session[idName], { archivedAt: new Date() });
    expect((await client.request("/sessions")).body).toEqual({ sessionIds: [], sessions: [] });
  });

  it("gives the booklet ids of this class and of other classes with the same exam", async () => {
    const otherSession = await createSecondSession([]);
    await updateRow("sessions", otherSession.id, { examId: client.session.examId });
    await insertBooklet("OWN1");
    await insertBooklet("OTHER1", otherSession);

    expect((await client.request(client.sessionPath)).body).toMatchObject({
      students: [{ bookletId: "OWN1" }, { bookletId: null }, { bookletId: null }],
      otherClasses: [{ className: otherSession.className, bookletIds: ["OTHER1"] }],
    });
  });

  it("omits the sessions whose revision the phone knows", async () => {
    const otherSession = await createSecondSession();
    const revisions = (await client.request("/sessions")).body.sessions.map(
      ({ revision }) => revision,
    );
    await client.uploadPage();

    expect((await client.request(`/sessions?known=${revisions}`)).body).toMatchObject({
      sessionIds: [client.session.id, otherSession.id],
      sessions: [{ id: client.session.id }],
    });
  });

  it("is compressed", async () => {
    const { request } = await createTeacherClient(server, { studentCount: 35 });
    expect((await request("/sessions")).headers.get("content-encoding")).toBe("gzip");
  });

  it.each([1, 6])("uses four queries for %i sessions", async (sessionCount) => {
    for (let index = 1; index < sessionCount; index++) await createSecondSession();
    await client.uploadPage();
    let queryCount = 0;
    const db = server.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        queryCount += 1;
        return result;
      },
    });

    const app = buildServer({ ...server.ports, db });
    const response = await app.inject({
      url: "/sessions",
      headers: { authorization: `Bearer ${client.token}` },
    });
    expect(response.json().sessions).toHaveLength(sessionCount);
    expect(queryCount).toBe(4);
  });
});

describe("a conditional request", () => {
  async function getStatusesAfter(change: () => Promise<unknown>, etagPrefix = "") {
    const paths = ["/sessions", client.sessionPath];
    const responses = await Promise.all(paths.map((path) => client.request(path)));
    await change();
    return Promise.all(
      paths.map(async (path, index) => {
        const headers = { "if-none-match": etagPrefix + responses[index].headers.get("etag") };
        return (await client.request(path, { headers })).status;
      }),
    );
  }

  it("gets 304 when only another school changed", async () => {
    const otherClient = await createTeacherClient(server);
    expect(await getStatusesAfter(() => otherClient.uploadPage())).toEqual([304, 304]);
  });

  it("gets 304 for an ETag that a proxy weakened", async () => {
    expect(await getStatusesAfter(async () => {}, "W/")).toEqual([304, 304]);
  });

  it.each<[string, () => Promise<unknown>]>([
    ["an upload", () => client.uploadPage()],
    ["a page mark", () => client.putMark(randomUUID(), "set_aside")],
    ["an absence", () => client.putAbsence(randomUUID())],
    ["a renamed student", () => updateRow("students", client.studentId, { displayName: "New" })],
    ["closing", () => updateRow("sessions", client.session.id, { closedAt: new Date() })],
    ["printing", () => insertBooklet("NEW1")],
  ])("gets the new body after %s", async (_name, change) => {
    expect(await getStatusesAfter(change)).toEqual([200, 200]);
  });

  it("gets the new body after an absence is withdrawn", async () => {
    const markId = randomUUID();
    await client.putAbsence(markId);
    expect(await getStatusesAfter(() => client.putAbsence(markId, { isWithdrawn: true }))).toEqual([
      200, 200,
    ]);
  });
});

describe("a page image", () => {
  const getImage = (captureId: string, query = "") =>
    client.request(`${client.sessionPath}/pages/${captureId}/image${query}`);

  it("is returned unchanged and is never cached", async () => {
    const jpeg = await createJpeg();
    const { body, headers } = await getImage((await client.uploadPage({}, jpeg)).body.captureId);
    expect(body).toEqual(jpeg);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "no-store",
    });
  });

  it("has a thumbnail", async () => {
    const { captureId } = (await client.uploadPage({}, await createJpeg(420, 600))).body;
    const { body } = await getImage(captureId, "?size=thumbnail");
    expect(await sharp(body).metadata()).toMatchObject({ format: "jpeg", width: 280, height: 400 });
  });

  it("of another session is not reachable through one's own", async () => {
    const otherClient = await createTeacherClient(server);
    const { captureId } = (await otherClient.uploadPage()).body;
    expect((await getImage(captureId)).body.code).toBe("page_not_found");
  });
});
