import { assert, property, shuffledSubarray } from "fast-check";
import { expect, test } from "vitest";

import { parseRoster } from "@/server/office/imports/rosterList";
import type { RosterStudent } from "@/server/office/imports/rosterMatching";
import { needsRenameConfirmation, planRosterImport } from "@/server/office/imports/rosterPlan";

function createStudent(
  rosterNo: number,
  displayName: string,
  fields: Partial<RosterStudent> = {},
): RosterStudent {
  return {
    id: `student-${rosterNo}`,
    rosterNo,
    displayName,
    externalId: null,
    archivedAt: null,
    mayHavePages: true,
    hasBooklet: false,
    ...fields,
  };
}

async function planImport(csv: string, students: RosterStudent[]) {
  return planRosterImport((await parseRoster(csv, "7B")).rows, students);
}

test("in any order and with any students added or left out, each name keeps its student", () => {
  const names = ["Ann Ray", "Li Wei", "Wei Li", "Tom Lee", "王小明", "José Díaz"];
  const students = names.map((name, index) => createStudent(index + 1, name));
  assert(
    property(
      shuffledSubarray([...names, "Abe New", "Zoe New"], { minLength: 1 }),
      (listedNames) => {
        const rows = listedNames.map((displayName, index) => ({
          displayName,
          rowNo: index + 1,
          rosterNo: index + 1,
          externalId: null,
        }));
        const { entries, unlisted } = planRosterImport(rows, students);

        for (const { existing, displayName } of entries) {
          expect(existing).toBe(
            students.find((student) => student.displayName === displayName) ?? null,
          );
        }
        const rosterNos = [...entries, ...unlisted].map(({ rosterNo }) => rosterNo);
        expect(new Set(rosterNos).size).toBe(rosterNos.length);
      },
    ),
  );
});

test("a different name under the same roster number is a new student", async () => {
  const plan = await planImport("No,Name\n1,Tom Lee", [createStudent(1, "Ann Ray")]);
  expect(plan).toMatchObject({
    entries: [{ existing: null, rosterNo: 1 }],
    unlisted: [{ displayName: "Ann Ray", rosterNo: 2 }],
  });
});

test("a student ID matches through a rename and without its leading zeros", async () => {
  const { entries } = await planImport("ID,Name\n41,Ann Stone", [
    createStudent(1, "Ann Ray", { externalId: "0041" }),
  ]);
  expect(entries).toMatchObject([
    { existing: { id: "student-1" }, displayName: "Ann Stone", externalId: "0041" },
  ]);
});

test("two students of one name are told apart by their IDs", async () => {
  const students = [
    createStudent(1, "Sam Ali", { externalId: "A" }),
    createStudent(2, "Sam Ali", { externalId: "B" }),
  ];
  const { entries } = await planImport("No,ID,Name\n1,B,Sam Ali\n2,A,Sam Ali", students);
  expect(entries.map(({ existing }) => existing?.id)).toEqual(["student-2", "student-1"]);
});

test("a list with IDs gives them to students who had none", async () => {
  const { entries } = await planImport("ID,Name\nS1,Ann Ray", [createStudent(5, "Ann Ray")]);
  expect(entries).toMatchObject([{ existing: { id: "student-5" }, externalId: "S1", rosterNo: 5 }]);
});

test("a removed student who is listed again is matched", async () => {
  const { entries } = await planImport("Ann Ray", [
    createStudent(1, "Ann Ray", { archivedAt: new Date() }),
  ]);
  expect(entries[0].existing?.id).toBe("student-1");
});

test.for([
  { displayName: "ELIF YILMAZ-KOVAČ", expected: false },
  { displayName: "Yılmaz-Kovac, Elif", expected: true },
])("$displayName matches, and needs confirmation: $expected", async ({ displayName, expected }) => {
  const { entries } = await planImport(`Name\n${displayName}`, [
    createStudent(1, "Elif Yılmaz-Kovač"),
  ]);
  expect([entries[0].existing?.id, needsRenameConfirmation(entries[0])]).toEqual([
    "student-1",
    expected,
  ]);
});

test("a Japanese name matches with or without its space", async () => {
  const { entries } = await planImport("氏名\n山田\u3000太郎", [createStudent(1, "山田太郎")]);
  expect(entries[0].existing?.id).toBe("student-1");
});

test("an ID column that holds shifted row numbers is refused", async () => {
  const students = [
    createStudent(1, "Ann Ray", { externalId: "1" }),
    createStudent(2, "Tom Lee", { externalId: "2" }),
  ];
  await expect(planImport("ID,Name\n1,Abe New\n2,Ann Ray\n3,Tom Lee", students)).rejects.toThrow(
    "Row 2: Student ID “1” belongs to Ann Ray",
  );
});

test("a name that fits two students is refused", async () => {
  const students = [
    createStudent(1, "Sam Ali", { externalId: "A" }),
    createStudent(2, "Sam Ali", { externalId: "B" }),
  ];
  await expect(planImport("No,Name\n1,Sam Ali", students)).rejects.toThrow(
    "Row 2: More than one student is called Sam Ali",
  );
});

test("a known name with another ID is refused", async () => {
  await expect(
    planImport("ID,Name\nB,Ann Ray", [createStudent(1, "Ann Ray", { externalId: "A" })]),
  ).rejects.toThrow("Row 2: Ann Ray is in this class with student ID “A”");
});
