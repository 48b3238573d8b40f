import { randomBytes } from "node:crypto";

import type { Insertable } from "kysely";

import { issueCredentials, issueGrant } from "@/server/auth/grants";
import { issueToken } from "@/server/auth/tokens";
import type { Audience, Database, Tables } from "@/server/db/tables";

export type UserOptions = Partial<Insertable<Tables["users"]>> & { schoolId: string };

export interface SessionOptions {
  schoolId: string;
  teacherIds: string[];
  className?: string;
  examTitle?: string;
  paperCode?: string;
  pageCount?: number;
  studentCount?: number;
  /** Takes precedence over `studentCount`. */
  studentNames?: string[];
  dueAt?: Date;
}

const DAY_MS = 24 * 60 * 60 * 1000;

function generateHex(length: number): string {
  return randomBytes(length / 2).toString("hex");
}

function createUser(db: Database, options: UserOptions) {
  const defaults = {
    email: `${generateHex(12)}@school.example`,
    displayName: "Test Teacher",
    isTeacher: true,
  };
  return db
    .insertInto("users")
    .values({ ...defaults, ...options })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a session with a new class and a new exam. */
async function createSession(db: Database, options: SessionOptions) {
  const {
    schoolId,
    teacherIds,
    className = `Class ${generateHex(4)}`,
    examTitle = "Mathematics",
    paperCode = generateHex(6).toUpperCase(),
    pageCount = 12,
    studentCount = 3,
    studentNames = Array.from({ length: studentCount }, (_, index) => `Student ${index + 1}`),
    dueAt = new Date(Date.now() + DAY_MS),
  } = options;

  const { id: classId } = await db
    .insertInto("classes")
    .values({ schoolId, name: className })
    .returning("id")
    .executeTakeFirstOrThrow();
  const { id: examId } = await db
    .insertInto("exams")
    .values({ schoolId, title: examTitle, paperCode, pageCount })
    .returning("id")
    .executeTakeFirstOrThrow();
  const { id } = await db
    .insertInto("sessions")
    .values({ schoolId, classId, examId, dueAt })
    .returning("id")
    .executeTakeFirstOrThrow();
  for (const userId of teacherIds) {
    await db.insertInto("sessionTeachers").values({ schoolId, sessionId: id, userId }).execute();
  }
  const roster = studentNames.map((displayName, index) => ({
    schoolId,
    classId,
    rosterNo: index + 1,
    displayName,
  }));
  const students = await db
    .insertInto("students")
    .values(roster)
    .returning(["id", "rosterNo", "displayName"])
    .execute();

  return { id, schoolId, classId, className, examId, paperCode, pageCount, students };
}

/** Functions that insert rows directly, for tests and benchmarks. */
export function createFactories(db: Database) {
  return {
    createSchool: (options: { name?: string; timeZone?: string } = {}) =>
      db
        .insertInto("schools")
        .values({ name: "Test School", ...options })
        .returningAll()
        .executeTakeFirstOrThrow(),
    /** A teacher, unless `options` says otherwise. */
    createUser: (options: UserOptions) => createUser(db, options),
    createSession: (options: SessionOptions) => createSession(db, options),
    createToken: (userId: string, audience: Audience = "app") => issueToken(db, userId, audience),
    /** What `POST /auth/session` returns. */
    createCredentials: (userId: string) => issueCredentials(db, userId),
    /** What the sign-in page redirects with. */
    createGrant: (userId: string, codeChallenge: string) => issueGrant(db, userId, codeChallenge),
  };
}

export type Factories = ReturnType<typeof createFactories>;
export type TestSession = Awaited<ReturnType<typeof createSession>>;
