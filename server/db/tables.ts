import type { Generated, Kysely } from "kysely";

import type { PageMark } from "@/contract/pages";
import type { PageFlag } from "@/rules/flags";

/** Which client a code or token is valid for. */
export type Audience = "app" | "office";

/** Names are snake_case in PostgreSQL; Kysely's CamelCasePlugin maps them. */
export interface Tables {
  schools: {
    id: Generated<string>;
    name: string;
    /** IANA name. */
    timeZone: Generated<string>;
    createdAt: Generated<Date>;
  };
  users: {
    id: Generated<string>;
    schoolId: string;
    /** Normalised by `emailSchema`, and unique across schools. */
    email: string;
    displayName: string;
    isTeacher: Generated<boolean>;
    isAdministrator: Generated<boolean>;
    disabledAt: Date | null;
    createdAt: Generated<Date>;
  };
  classes: {
    id: Generated<string>;
    schoolId: string;
    name: string;
    archivedAt: Date | null;
    createdAt: Generated<Date>;
  };
  students: {
    id: Generated<string>;
    schoolId: string;
    classId: string;
    /** The school's own student id, unique within the class. */
    externalId: string | null;
    rosterNo: number;
    displayName: string;
    archivedAt: Date | null;
    createdAt: Generated<Date>;
  };
  exams: {
    id: Generated<string>;
    schoolId: string;
    title: string;
    paperCode: string;
    pageCount: number;
    sourcePdfKey: string | null;
    sourcePdfName: string | null;
    /** Pages of the source PDF that are scaled down to make room for the markers. */
    shrunkPageNos: Generated<number[]>;
    printedAt: Date | null;
    archivedAt: Date | null;
    createdAt: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    schoolId: string;
    classId: string;
    examId: string;
    dueAt: Date;
    closedAt: Date | null;
    archivedAt: Date | null;
    createdAt: Generated<Date>;
    updatedAt: Generated<Date>;
  };
  sessionTeachers: { schoolId: string; sessionId: string; userId: string };
  booklets: {
    /** The fourth marker field, unique within the school. */
    id: string;
    schoolId: string;
    sessionId: string;
    studentId: string;
    /** The roster number on the latest print. The student's number may have changed since. */
    printedRosterNo: number | null;
    createdAt: Generated<Date>;
  };
  /** Insert-only: ETags rely on the row count. Several rows may share a `storageKey`. */
  captures: {
    id: string;
    schoolId: string;
    sessionId: string;
    studentId: string;
    pageNo: number;
    sha256: string;
    storageKey: string;
    byteCount: number;
    width: number;
    height: number;
    paperCodeRead: string | null;
    bookletId: string | null;
    flags: Generated<PageFlag[]>;
    supersedes: Generated<string[]>;
    capturedBy: string;
    /** By the phone's clock, so for display only. */
    capturedAt: Generated<Date>;
    receivedAt: Generated<Date>;
  };
  /** Insert-only: ETags rely on the row count. */
  pageMarks: {
    sessionId: string;
    captureId: string;
    mark: PageMark;
    markedBy: string;
    markedAt: Generated<Date>;
  };
  absenceMarks: {
    id: string;
    sessionId: string;
    studentId: string;
    knownCaptureIds: Generated<string[]>;
    isWithdrawn: Generated<boolean>;
    markedBy: string;
    markedAt: Generated<Date>;
  };
  auditLog: {
    /** A bigint, which pg returns as a string. */
    id: Generated<string>;
    schoolId: string;
    /** Null for the operator's commands. */
    actorId: string | null;
    action: string;
    summary: string;
    createdAt: Generated<Date>;
  };
  signInCodes: {
    challengeHash: string;
    codeHash: string;
    email: string;
    audience: Audience;
    attemptCount: Generated<number>;
    expiresAt: Date;
  };
  grants: { grantHash: string; userId: string; codeChallenge: string; expiresAt: Date };
  tokens: {
    tokenHash: string;
    userId: string;
    audience: Audience;
    createdAt: Generated<Date>;
    expiresAt: Date;
  };
  rateLimits: { keyHash: string; hitCount: number; expiresAt: Date };
}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;
