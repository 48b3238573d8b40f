import type { Receipt } from "@/contract/pages";
import { type RefusalCode, REFUSALS } from "@/contract/refusals";
import { DEMO_SCHOOL, DEMO_SESSIONS, DEMO_USERS, type DemoSession } from "@/dev/demo/demoSchool";
import {
  ApiError,
  createRefusalError,
  type RequestContext,
  type SheafApi,
  type UploadRequest,
} from "@/offline/api";
import type { CryptoProvider, FileStore } from "@/offline/ports";

import { StandInSession } from "./standInSession";

const PROGRESS_STEP_COUNT = 10;

export interface UploadBehavior {
  /** `fail` answers 500, and `refuse` answers "Session closed". */
  outcome: "accept" | "fail" | "refuse";
  delayMs: number;
}

export interface StandInApi extends SheafApi {
  /** By session id. Tests and benchmarks read and change the stand-in's state through these. */
  readonly sessions: ReadonlyMap<string, StandInSession>;
  setUploadBehavior(behavior: Partial<UploadBehavior>): void;
}

export interface StandInApiOptions {
  files: Pick<FileStore, "readFile">;
  crypto: CryptoProvider;
  /** Defaults to the demo school's sessions. */
  sessions?: DemoSession[];
}

/** The platform's API without a server. It forgets its uploads when the app reloads. */
export function createStandInApi(options: StandInApiOptions): StandInApi {
  const { files, crypto, sessions: definitions = DEMO_SESSIONS } = options;
  const sessions = new Map(definitions.map((item) => [item.id, new StandInSession(item)]));
  const revokedTokens = new Set<string>();
  let uploadBehavior: UploadBehavior = { outcome: "accept", delayMs: 0 };

  /** A token names its user, so that it still works after a reload. */
  function authenticateUser({ token, signal }: RequestContext): string {
    if (signal?.aborted) throw new ApiError("network", "The request was aborted");
    const [userId] = token.split("/");
    if (revokedTokens.has(token) || !findTeacher(userId)) throw createRefusal("unauthenticated");
    return userId;
  }

  function authorizeSession(
    context: RequestContext,
    key: { sessionId: string; studentId?: string },
  ) {
    const userId = authenticateUser(context);
    const session = sessions.get(key.sessionId);
    if (!session?.office.teacherIds.includes(userId)) throw createRefusal("session_not_assigned");
    if (key.studentId && !session.definition.students.some(({ id }) => id === key.studentId)) {
      throw createRefusal("student_not_in_class");
    }
    return session;
  }

  async function storeUpload(context: RequestContext, request: UploadRequest): Promise<Receipt> {
    const { fields, studentId } = request;
    const { pageNo } = fields;
    const bytes = await files.readFile(request.filePath);
    const sha256 = await crypto.computeSha256(bytes);

    const session = authorizeSession(context, request);
    if (!isCompleteJpeg(bytes)) throw createRefusal("not_jpeg");
    if (sha256 !== fields.sha256) throw createRefusal("hash_mismatch");
    if (pageNo < 1 || pageNo > session.definition.exam.pageCount) {
      throw createRefusal("page_out_of_range");
    }

    const repeatIds = [...session.captures.values()]
      .filter((capture) => capture.studentId === studentId && capture.pageNo === pageNo)
      .filter((capture) => capture.sha256 === sha256)
      .map((capture) => capture.id);
    const id = fields.captureId ?? repeatIds[0] ?? crypto.createUuid();
    if (!repeatIds.includes(id)) {
      if (session.captures.has(id)) throw createRefusal("capture_conflict");
      assertWritable(session, studentId);
      session.addCapture({
        ...fields,
        id,
        studentId,
        bytes,
        capturedBy: authenticateUser(context),
        bookletId: fields.bookletId ?? null,
        capturedAt: fields.capturedAt ?? new Date().toISOString(),
        supersedes: fields.supersedes ?? [],
      });
    }
    return { captureId: id, remoteKey: `stand-in/${id}.jpg`, sha256 };
  }

  return {
    sessions,

    setUploadBehavior(behavior) {
      uploadBehavior = { ...uploadBehavior, ...behavior };
    },

    /** The grant is a user id, as `createStandInSignInBrowser` issues it. */
    async exchangeGrant({ grant }) {
      const teacher = findTeacher(grant);
      if (!teacher) throw createRefusal("invalid_grant");
      const { id, displayName } = teacher;
      return {
        token: `${id}/${crypto.createUuid()}`,
        user: { id, displayName, schoolId: DEMO_SCHOOL.id, role: "teacher" },
        school: DEMO_SCHOOL,
      };
    },

    async revokeToken({ token }) {
      revokedTokens.add(token);
    },

    async listSessions(context, knownRevisions) {
      const userId = authenticateUser(context);
      const assigned = [...sessions.values()].filter(({ office }) =>
        office.teacherIds.includes(userId),
      );
      return {
        sessionIds: assigned.map(({ definition }) => definition.id),
        sessions: assigned
          .filter(({ revision }) => !knownRevisions.includes(revision))
          .map((session) => session.buildRemoteSession()),
      };
    },

    async getSession(context, sessionId, knownRevision) {
      const session = authorizeSession(context, { sessionId });
      return session.revision === knownRevision ? null : session.buildRemoteSession();
    },

    async uploadPage(context, request) {
      await simulateTransfer(uploadBehavior.delayMs, request.onProgress);
      if (uploadBehavior.outcome === "fail") throw createRefusal("internal_error");
      if (uploadBehavior.outcome === "refuse") throw createRefusal("session_closed");
      return storeUpload(context, request);
    },

    async getPageHistory(context, key) {
      return { pages: authorizeSession(context, key).listPages(key.studentId) };
    },

    /** Both sizes return the full image. */
    async downloadImage(context, key) {
      const capture = authorizeSession(context, key).captures.get(key.captureId);
      if (!capture) throw createRefusal("page_not_found");
      return capture.bytes;
    },

    async putPageMark(context, key, mark) {
      const session = authorizeSession(context, key);
      if (session.hasPageMark(key.captureId, mark)) return;
      assertWritable(session, null);
      session.addPageMark(key.captureId, mark);
    },

    async putAbsence(context, key, markId, update) {
      const session = authorizeSession(context, key);
      if (session.hasAbsence(markId, update)) return;
      assertWritable(session, key.studentId);
      session.saveAbsence(markId, key.studentId, update);
    },
  };
}

export function createRefusal(code: RefusalCode): ApiError {
  return createRefusalError(REFUSALS[code].status, { code, message: REFUSALS[code].message });
}

function findTeacher(userId: string) {
  return Object.values(DEMO_USERS).find((user) => user.id === userId && user.isTeacher);
}

/** Looks for the start and end markers. */
function isCompleteJpeg(bytes: Uint8Array): boolean {
  const hasMarker = (index: number, code: number) =>
    bytes[index] === 0xff && bytes[index + 1] === code;
  return hasMarker(0, 0xd8) && bytes.findLastIndex((_, index) => hasMarker(index, 0xd9)) > 0;
}

function assertWritable({ office }: StandInSession, studentId: string | null): void {
  if (office.isClosed) throw createRefusal("session_closed");
  if (studentId !== null && office.removedStudentIds.includes(studentId)) {
    throw createRefusal("student_not_in_class");
  }
}

async function simulateTransfer(durationMs: number, onProgress?: (fraction: number) => void) {
  if (durationMs === 0) return;
  for (let step = 1; step <= PROGRESS_STEP_COUNT; step++) {
    await new Promise((resolve) => setTimeout(resolve, durationMs / PROGRESS_STEP_COUNT));
    onProgress?.(step / PROGRESS_STEP_COUNT);
  }
}
