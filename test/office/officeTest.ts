import { test } from "vitest";

import { createOfficeClient } from "@/dev/office/officeClient";
import type { SessionOptions } from "@/dev/services/factories";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import * as paths from "@/server/office/paths";
import { buildUploadForm, createJpeg, createTeacherClient } from "@/test/support/apiClient";

const STUDENT_NAMES = ["Aarav Mehta", "Bella Okafor", "Chloe Nguyen"];

/** A school with one three-page session, a teacher's API client and an administrator's browser. */
export async function createOfficeSchool(
  server: TestServer,
  options: Partial<SessionOptions> = {},
) {
  const teacher = await createTeacherClient(server, {
    className: "7B",
    paperCode: "MTH7B2",
    pageCount: 3,
    studentNames: STUDENT_NAMES,
    ...options,
  });
  const { session } = teacher;
  const administrator = await server.createUser({
    schoolId: session.schoolId,
    displayName: "Grace Okoye",
    isTeacher: false,
    isAdministrator: true,
  });

  async function uploadPage(rosterNo: number, pageNo: number, fields = {}) {
    const jpeg = await createJpeg();
    const path = `${teacher.sessionPath}/students/${session.students[rosterNo - 1].id}/pages`;
    const { body } = await teacher.request(path, {
      method: "POST",
      body: buildUploadForm(jpeg, { pageNo, ...fields }),
    });
    const id: string = body.captureId;
    return {
      id,
      jpeg,
      refusalCode: body.code,
      path: paths.getCapturePath({ sessionId: session.id, id }),
    };
  }

  return {
    ...createOfficeClient(server.url, await server.createToken(administrator.id, "office")),
    administrator,
    teacher,
    session,
    sessionPath: paths.getSessionPath(session.id),
    classPath: paths.getClassPath(session.classId),
    examPath: paths.getExamPath(session.examId),
    teacherPath: paths.getPersonPath(teacher.teacher.id),
    getStudentPath: (rosterNo: number) => paths.getStudentPath(session.students[rosterNo - 1].id),
    getScriptPath: (rosterNo: number) =>
      paths.getScriptPath(session.id, session.students[rosterNo - 1].id),
    uploadPage,
    /** The session as the teacher's phone receives it. */
    getRemoteSession: async () => (await teacher.request(teacher.sessionPath)).body,
  };
}

export type OfficeSchool = Awaited<ReturnType<typeof createOfficeSchool>>;

/** `test` with one server for the file, and a new school for each test. */
export const officeTest = test.extend<{ server: TestServer; school: OfficeSchool }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from this pattern.
    async ({}, runTests) => {
      const server = await startTestServer();
      await runTests(server);
      await server.stop();
    },
    { scope: "file" },
  ],
  school: async ({ server }, runTest) => runTest(await createOfficeSchool(server)),
});
