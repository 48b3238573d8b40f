import { describe, expect, it } from "vitest";

import { searchStudents, sortPendingFirst } from "@/utils/studentSearch";

import { createStudent } from "./factories";

const ROSTER = [
  { rosterNo: 12, displayName: "Daniel Kovač" },
  { rosterNo: 1, displayName: "Elif Yılmaz" },
  { rosterNo: 2, displayName: "Łukasz Groß" },
  { rosterNo: 3, displayName: "Siobhán O’Neill" },
  { rosterNo: 4, displayName: "王小明" },
  { rosterNo: 5, displayName: "Ирина Соколова" },
  { rosterNo: 6, displayName: "Anne-Marie Nguyễn" },
];

function searchRosterNos(query: string) {
  return searchStudents(ROSTER, query).map((student) => student.rosterNo);
}

describe("searchStudents", () => {
  it.each([
    ["kovac", 12],
    ["YILMAZ", 1],
    ["lukasz gross", 2],
    ["o'neill", 3],
    ["oneill", 3],
    ["小明", 4],
    ["ирина", 5],
    ["nguyen anne marie", 6],
    [" kovač ", 12],
  ])("matches %j regardless of case, accents and punctuation", (query, rosterNo) => {
    expect(searchRosterNos(query)).toEqual([rosterNo]);
  });

  it("ranks an exact roster number before longer ones", () => {
    expect(searchRosterNos("1")).toEqual([1, 12]);
  });

  it("accepts a zero-padded roster number", () => {
    expect(searchRosterNos("01")).toEqual([1]);
  });

  it("ranks a word prefix before a match inside a word", () => {
    expect(searchRosterNos("el")).toEqual([1, 12]);
  });

  it("returns the roster unchanged for an empty query", () => {
    expect(searchStudents(ROSTER, "")).toEqual(ROSTER);
  });

  it("treats regular expression syntax as text", () => {
    expect(searchRosterNos("(a*")).toEqual([]);
  });
});

it("sortPendingFirst moves done students to the end", () => {
  const students = [createStudent(1, { isAbsent: true }), createStudent(2), createStudent(3)];
  expect(sortPendingFirst(students).map((student) => student.rosterNo)).toEqual([2, 3, 1]);
});
