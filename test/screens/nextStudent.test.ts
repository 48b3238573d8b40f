import { describe, expect, it } from "vitest";

import { findNextStudent, findResumeStudent } from "@/rules/nextStudent";

import { createBooklet, createPage, createStudent } from "./factories";

describe("findNextStudent", () => {
  const students = [
    createStudent(1),
    createStudent(2, { pages: createBooklet() }),
    createStudent(3, { isAbsent: true }),
    createStudent(4, { pages: [createPage(1)] }),
  ];

  it("skips complete and absent students", () => {
    expect(findNextStudent(students, "student-1")?.rosterNo).toBe(4);
  });

  it("does not wrap around after the last student", () => {
    expect(findNextStudent(students, "student-4")).toBeNull();
  });
});

describe("findResumeStudent", () => {
  it("returns the first student of a class with no pages", () => {
    expect(findResumeStudent([createStudent(1), createStudent(2)])?.rosterNo).toBe(1);
  });

  it("returns the incomplete student who received the latest page", () => {
    const students = [createStudent(1), createStudent(2, { pages: [createPage(1)] })];
    expect(findResumeStudent(students)?.rosterNo).toBe(2);
  });

  it("continues after the latest booklet before it returns to a skipped student", () => {
    const students = [
      createStudent(1, { pages: [createPage(1, { capturedAt: 1 })] }),
      createStudent(2, { pages: createBooklet({ capturedAt: 2 }) }),
      createStudent(3),
    ];
    expect(findResumeStudent(students)?.rosterNo).toBe(3);
  });

  it("returns to a skipped student once the rest are done", () => {
    const students = [createStudent(1), createStudent(2, { pages: createBooklet() })];
    expect(findResumeStudent(students)?.rosterNo).toBe(1);
  });

  it("returns null for an empty roster", () => {
    expect(findResumeStudent([])).toBeNull();
  });
});
