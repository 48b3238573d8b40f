import { describe, expect, it } from "vitest";

import type { JobView, PendingShot, StudentView } from "@/offline/views";
import { listHandBackSections } from "@/utils/handBack";

import { createBooklet, createJob, createPage, createSession, createStudent } from "./factories";

const COMPLETE_STUDENT = createStudent(1, { pages: createBooklet() });

function countItemsBySection(
  students: StudentView[],
  jobs: JobView[] = [],
  shots: PendingShot[] = [],
) {
  const sections = listHandBackSections(createSession(students), shots, jobs);
  return Object.fromEntries(sections.map(({ key, data }) => [key, data.length]));
}

describe("listHandBackSections", () => {
  it("is empty when everyone is complete or absent and every job is done", () => {
    const students = [COMPLETE_STUDENT, createStudent(2, { isAbsent: true })];
    expect(countItemsBySection(students, [createJob({ state: "done" })])).toEqual({});
  });

  it("separates incomplete booklets from students with no pages", () => {
    const students = [createStudent(1, { pages: [createPage(1)] }), createStudent(2)];
    expect(countItemsBySection(students)).toEqual({ "Pages missing": 1, "Not started": 1 });
  });

  it("lists a duplicate pair once", () => {
    const copies = ["a", "b"].map((id) => createPage(3, { id, needsCheck: true }));
    const student = createStudent(1, { pages: [createPage(1), createPage(2), ...copies] });
    expect(countItemsBySection([student])).toEqual({ "To check": 1 });
  });

  it("lists pages that are still being rendered", () => {
    const student = createStudent(1, { pages: createBooklet({ uploadState: "processing" }) });
    expect(countItemsBySection([student])).toEqual({ "Not uploaded": 1 });
  });

  it("lists the refused pages of a student who was removed from the roster", () => {
    const job = createJob({ state: "failed", studentId: "removed" });
    expect(countItemsBySection([COMPLETE_STUDENT], [job])).toEqual({ "Not uploaded": 1 });
  });

  it("ignores the jobs of another session", () => {
    expect(countItemsBySection([COMPLETE_STUDENT], [createJob({ sessionId: "other" })])).toEqual(
      {},
    );
  });

  it("lists a pending shot", () => {
    expect(countItemsBySection([COMPLETE_STUDENT], [], [{ id: "shot" } as PendingShot])).toEqual({
      "To answer": 1,
    });
  });
});
