import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { credentialsSchema } from "@/contract/auth";
import type { PageUpload } from "@/contract/pages";
import { sessionListSchema } from "@/contract/sessions";
import { DEMO_SCHOOL, DEMO_SESSIONS, DEMO_USERS } from "@/dev/demo/demoSchool";
import { seedDemoSchool } from "@/dev/demo/seedDemoSchool";
import { startTestServer } from "@/dev/services/testServer";
import { createLabelledImage } from "@/dev/standins/phone/labelledImages";
import { createMemoryFileStore } from "@/dev/standins/phone/memoryStores";
import { computeSha256, nodeCrypto } from "@/dev/standins/phone/nodeCrypto";
import { createStandInApi } from "@/dev/standins/standInApi";
import { createHttpApi } from "@/device/httpApi";
import type { RequestContext, SheafApi, StudentKey } from "@/offline/api";
import { computeCodeChallenge } from "@/offline/auth/signInFlow";

const [SESSION, SECOND_SESSION, THIRD_SESSION, UNASSIGNED_SESSION] = DEMO_SESSIONS;
const { teacher } = DEMO_USERS;
const codeVerifier = "v".repeat(43);
const files = createMemoryFileStore();

interface Implementation {
  api: SheafApi;
  createGrant(): Promise<string>;
  setClosed(isClosed: boolean): unknown;
  removeStudent(studentId: string): unknown;
  stop?(): Promise<void>;
}

async function startStandIn(): Promise<Implementation> {
  const api = createStandInApi({ files, crypto: nodeCrypto });
  const session = api.sessions.get(SESSION.id)!;
  return {
    api,
    createGrant: async () => teacher.id,
    setClosed: (isClosed) => session.updateOfficeState({ isClosed }),
    removeStudent: (studentId) => session.updateOfficeState({ removedStudentIds: [studentId] }),
  };
}

async function startRealServer(): Promise<Implementation> {
  const { url, db, createGrant, stop } = await startTestServer();
  await seedDemoSchool(db);
  return {
    api: createHttpApi({
      baseUrl: url,
      createFilePart: async (path) => new Blob([await files.readFile(path)]),
    }),
    createGrant: async () =>
      createGrant(teacher.id, await computeCodeChallenge(nodeCrypto, codeVerifier)),
    setClosed: (isClosed) =>
      db
        .updateTable("sessions")
        .set({ closedAt: isClosed ? new Date() : null })
        .execute(),
    removeStudent: (id) =>
      db.updateTable("students").set({ archivedAt: new Date() }).where("id", "=", id).execute(),
    stop,
  };
}

describe.for([
  ["the stand-in API", startStandIn],
  ["the real server", startRealServer],
] as const)("%s", ([, startImplementation]) => {
  let implementation: Implementation;
  let api: SheafApi;
  let context: RequestContext;
  /** Each test has a student of its own. */
  let student: StudentKey;
  const unusedStudents = [...SESSION.students];

  async function signIn() {
    return api.exchangeGrant({ grant: await implementation.createGrant(), codeVerifier });
  }

  async function uploadPage(
    overrides: Partial<PageUpload> = {},
    bytes = createLabelledImage("page"),
  ) {
    const filePath = randomUUID();
    await files.writeFile(filePath, bytes);
    const defaults = { captureId: randomUUID(), pageNo: 1, paperCodeRead: null, flags: [] };
    const fields = { ...defaults, sha256: computeSha256(bytes), ...overrides };
    return api.uploadPage(context, { ...student, filePath, fields });
  }

  async function fetchSession() {
    return (await api.getSession(context, SESSION.id, null))!;
  }

  async function fetchStudent() {
    return (await fetchSession()).students.find(({ id }) => id === student.studentId)!;
  }

  beforeAll(async () => {
    implementation = await startImplementation();
    api = implementation.api;
    context = await signIn();
  });
  beforeEach(async () => {
    student = { sessionId: SESSION.id, studentId: unusedStudents.pop()!.id };
    await implementation.setClosed(false);
  });
  afterAll(() => implementation.stop?.());

  test("exchanges a grant for the teacher's credentials", async () => {
    expect(credentialsSchema.parse(await signIn())).toMatchObject({
      user: { id: teacher.id, displayName: teacher.displayName },
      school: DEMO_SCHOOL,
    });
  });

  test("refuses an unknown grant", async () => {
    const exchange = api.exchangeGrant({ grant: "unknown", codeVerifier });
    await expect(exchange).rejects.toMatchObject({ kind: "refused", code: "invalid_grant" });
  });

  test("rejects a revoked token", async () => {
    const credentials = await signIn();
    await api.revokeToken(credentials);
    await expect(api.listSessions(credentials, [])).rejects.toMatchObject({
      kind: "unauthenticated",
    });
  });

  test("lists the teacher's sessions with their rosters", async () => {
    const { sessions } = sessionListSchema.parse(await api.listSessions(context, []));
    expect(sessions).toMatchObject(
      [SESSION, SECOND_SESSION, THIRD_SESSION].map(({ id, classGroup, exam, students }) => ({
        id,
        classGroup,
        exam,
        students: students.map(({ rosterNo, displayName }) => ({ rosterNo, displayName })),
      })),
    );
  });

  test("lists only the sessions whose revision changed", async () => {
    const { sessions, sessionIds } = await api.listSessions(context, []);
    await uploadPage();
    const revisions = sessions.map(({ revision }) => revision);
    expect(await api.listSessions(context, revisions)).toMatchObject({
      sessionIds,
      sessions: [{ id: SESSION.id }],
    });
  });

  test("returns null for an unchanged session", async () => {
    const { revision } = await fetchSession();
    expect(await api.getSession(context, SESSION.id, revision)).toBeNull();
  });

  test("lists an uploaded page with its fields", async () => {
    const fields: Partial<PageUpload> = {
      pageNo: 4,
      paperCodeRead: "MTH7B2",
      bookletId: "AB12CD",
      flags: ["blurred"],
      capturedAt: "2027-03-01T10:00:00.000Z",
    };
    const { captureId: id, sha256 } = await uploadPage(fields);
    const { status, pages } = await fetchStudent();
    expect(pages).toEqual([{ ...fields, id, sha256, isChecked: false }]);
    expect(status).toBe("in_progress");
  });

  test.for([
    ["its capture id", randomUUID()],
    ["student, page and hash", undefined],
  ])("recognises a repeated upload by %s", async ([, captureId]) => {
    expect(await uploadPage({ captureId })).toEqual(await uploadPage({ captureId }));
    expect((await fetchStudent()).pages).toHaveLength(1);
  });

  test("refuses other bytes under a known capture id", async () => {
    const { captureId } = await uploadPage();
    const conflict = uploadPage({ captureId }, createLabelledImage("other"));
    await expect(conflict).rejects.toMatchObject({ kind: "refused", code: "capture_conflict" });
  });

  test.for([
    ["not_jpeg", () => uploadPage({}, new TextEncoder().encode("This is a text file"))],
    ["not_jpeg", () => uploadPage({}, createLabelledImage("truncated").subarray(0, 100))],
    ["hash_mismatch", () => uploadPage({ sha256: "0".repeat(64) })],
    ["page_out_of_range", () => uploadPage({ pageNo: 13 })],
  ] as const)("refuses a bad upload with %s and stores nothing", async ([code, upload]) => {
    await expect(upload()).rejects.toMatchObject({ kind: "refused", code });
    expect((await fetchStudent()).pages).toEqual([]);
  });

  test.for([
    ["student_not_in_class", SESSION.id],
    ["session_not_assigned", UNASSIGNED_SESSION.id],
  ])("refuses another teacher's student with %s", async ([code, sessionId]) => {
    student = { sessionId, studentId: UNASSIGNED_SESSION.students[0].id };
    await expect(uploadPage()).rejects.toMatchObject({ kind: "refused", code });
  });

  test("supersedes a page that arrives after its successor", async () => {
    const captureId = randomUUID();
    const successor = await uploadPage({ supersedes: [captureId] });
    await uploadPage({ captureId });
    expect((await fetchSession()).inactiveCaptureIds).toContain(captureId);
    expect((await api.getPageHistory(context, student)).pages).toMatchObject([
      { id: successor.captureId, isActive: true },
      { id: captureId, isActive: false },
    ]);
  });

  test.for([
    ["set_aside", []],
    ["checked", [{ isChecked: true }]],
  ] as const)("applies a %s mark that arrives before its page", async ([mark, expectedPages]) => {
    const captureId = randomUUID();
    await api.putPageMark(context, { ...student, captureId }, mark);
    await uploadPage({ captureId });
    expect((await fetchStudent()).pages).toMatchObject(expectedPages);
  });

  test("marks a student absent until an unknown page arrives", async () => {
    await api.putAbsence(context, student, randomUUID(), {
      knownCaptureIds: [],
      isWithdrawn: false,
    });
    expect((await fetchStudent()).status).toBe("absent");
    await uploadPage();
    expect((await fetchStudent()).status).toBe("in_progress");
  });

  test("keeps an absence withdrawn when its creation arrives later", async () => {
    const markId = randomUUID();
    await api.putAbsence(context, student, markId, { knownCaptureIds: [], isWithdrawn: true });
    await api.putAbsence(context, student, markId, { knownCaptureIds: [], isWithdrawn: false });
    expect(await fetchStudent()).toMatchObject({
      status: "pending",
      absenceMarks: [{ id: markId, isWithdrawn: true }],
    });
  });

  test("returns a page's exact bytes", async () => {
    const { captureId } = await uploadPage();
    const bytes = await api.downloadImage(context, { ...student, captureId }, "full");
    expect(bytes).toEqual(createLabelledImage("page"));
  });

  test("refuses the image of an unknown page", async () => {
    const download = api.downloadImage(
      context,
      { ...student, captureId: randomUUID() },
      "thumbnail",
    );
    await expect(download).rejects.toMatchObject({ kind: "refused", code: "page_not_found" });
  });

  test("refuses a new page in a closed session", async () => {
    await implementation.setClosed(true);
    expect((await fetchSession()).isClosed).toBe(true);
    await expect(uploadPage()).rejects.toMatchObject({
      code: "session_closed",
      message: "Session closed",
    });
  });

  test("repeats a receipt in a closed session", async () => {
    const receipt = await uploadPage();
    await implementation.setClosed(true);
    expect(await uploadPage({ captureId: receipt.captureId })).toEqual(receipt);
  });

  test("hides a removed student and refuses their pages", async () => {
    await implementation.removeStudent(student.studentId);
    expect(await fetchStudent()).toBeUndefined();
    await expect(uploadPage()).rejects.toMatchObject({ code: "student_not_in_class" });
  });
});
