import { describe, expect, it } from "vitest";

import { describeSessionState, describeSyncProblem, sortSessions } from "@/utils/sessionText";

import { createSession, createStudent } from "./factories";

const NOW = Date.parse("2026-03-04T10:00");
const HOUR_MS = 3_600_000;
const PENDING_STUDENTS = [createStudent(1)];
const DONE_STUDENTS = [createStudent(1, { isAbsent: true })];

describe("describeSyncProblem", () => {
  const lastSyncedAt = Date.parse("2026-03-04T09:41");

  it.each([
    [false, null, "Offline — last updated 09:41"],
    [true, "unreachable", "Offline — last updated 09:41"],
    [true, "server_error", "Server problem — last updated 09:41"],
    [true, null, null],
  ] as const)("with isOnline=%s and syncError=%s returns %j", (isOnline, syncError, expected) => {
    expect(describeSyncProblem({ isOnline, syncError, lastSyncedAt }, NOW)).toBe(expected);
  });
});

describe("describeSessionState", () => {
  it("marks an unfinished session as overdue", () => {
    const session = createSession(PENDING_STUDENTS, { dueAt: NOW - HOUR_MS });
    expect(describeSessionState(session, NOW)).toEqual({
      tone: "failed",
      text: "Was due today, 09:00",
    });
  });

  it("does not mark a finished session as overdue", () => {
    const session = createSession(DONE_STUDENTS, { dueAt: NOW - HOUR_MS });
    expect(describeSessionState(session, NOW).tone).toBe("complete");
  });

  it("does not call an empty class finished", () => {
    const session = createSession([], { dueAt: NOW + HOUR_MS });
    expect(describeSessionState(session, NOW).text).toBe("Due today, 11:00");
  });
});

it("sortSessions lists open work by due date, before finished and closed sessions", () => {
  const sessions = [
    createSession(DONE_STUDENTS, { id: "finished", dueAt: 2 }),
    createSession(PENDING_STUDENTS, { id: "closed", dueAt: 1, isClosed: true }),
    createSession(PENDING_STUDENTS, { id: "later", dueAt: 4 }),
    createSession(PENDING_STUDENTS, { id: "sooner", dueAt: 3 }),
  ];
  expect(sortSessions(sessions).map(({ id }) => id)).toEqual([
    "sooner",
    "later",
    "finished",
    "closed",
  ]);
});
