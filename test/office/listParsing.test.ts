import { strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";

import { MAX_CLASS_SIZE } from "@/server/office/fields";
import { parseRoster } from "@/server/office/imports/rosterList";
import { parseStaffList } from "@/server/office/imports/staffList";

const CLEAN = "Roll No,Name,Student ID\n1,Daniel Kovač,0041\n2,王小明,S42\n3,محمد علي,S43\n";
const CLEAN_ROWS = CLEAN.trim()
  .split("\n")
  .map((line) => line.split(","));
const EXPECTED = [
  [1, "Daniel Kovač", "0041"],
  [2, "王小明", "S42"],
  [3, "محمد علي", "S43"],
];

async function parseRows(source: string | Buffer) {
  const { rows } = await parseRoster(Buffer.from(source), "Class 7B");
  return rows.map(({ rosterNo, displayName, externalId }) => [rosterNo, displayName, externalId]);
}

function createWorkbook(sheets: Record<string, unknown[][]>): Promise<Buffer> {
  return writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
}

async function editFirstSheet(editXml: (xml: string) => string): Promise<Buffer> {
  const files = unzipSync(await createWorkbook({ Sheet1: CLEAN_ROWS }));
  const path = "xl/worksheets/sheet1.xml";
  return Buffer.from(
    zipSync(
      { ...files, [path]: strToU8(editXml(Buffer.from(files[path]).toString())) },
      { level: 1 },
    ),
  );
}

describe("a roster reads the same as the clean file", () => {
  test.for(
    Object.entries({
      "as it is": CLEAN,
      "with semicolons": CLEAN.replaceAll(",", ";"),
      "with tabs": CLEAN.replaceAll(",", "\t"),
      "with a BOM": `\uFEFF${CLEAN}`,
      "with CRLF": CLEAN.replaceAll("\n", "\r\n"),
      "with mixed line endings": CLEAN.replace("\n", "\r\n").replace("S42\n", "S42\r"),
      "with a sep= line": `sep=;\n${CLEAN.replaceAll(",", ";")}`,
      "with a title above the header": `Hillside School, autumn term\nClass,7B\n\n${CLEAN}`,
      "with a title that is also a heading": `Students\n${CLEAN}`,
      "with empty rows": CLEAN.replaceAll("\n", "\n,,\n\n"),
      "with empty columns": CLEAN.replace(/^(.+)$/gm, ",$1,,"),
      "with upper-case headings": CLEAN.replace(
        "Roll No,Name,Student ID",
        "ROLL NO.,NAME,STUDENT_ID",
      ),
      "with other headings": CLEAN.replace(
        "Roll No,Name,Student ID",
        "#,Pupil's name (in full),Admission Number",
      ),
      "with padded cells": CLEAN.replaceAll(",", " ,\u00A0"),
      "with every cell quoted": CLEAN.replace(/[^,\n]+/g, '"$&"'),
      "with decomposed accents": CLEAN.normalize("NFD"),
      "with direction marks": CLEAN.replace("محمد", "\u200Fمحمد"),
      "with formatted numbers": CLEAN.replace("1,D", "01,D")
        .replace("2,王", "2.0,王")
        .replace("0041", '="0041"'),
      "with a repeated header": CLEAN.replace("2,王", "Roll No,Name,Student ID\n2,王"),
      "with a total row": `${CLEAN},Total,3\n`,
      "with a footer": `${CLEAN},Class teacher: Mrs Smith\n,Printed on 08/01/2027\n3 students\nPage 1 of 1`,
      "with boys and girls listed apart": CLEAN.replace("1,D", ",BOYS,\n1,D").replace(
        "3,م",
        "Girls\n3,م",
      ),
      "with its title repeated on a second page": `Class 7B\n${CLEAN.replace("2,王", "Class 7B\n2,王")}`,
      "with numbered blank lines": `${CLEAN}4,,\n5,,\n`,
      "without headings": CLEAN.replace(/^.*\n/, "").replaceAll(",", "\t"),
    }),
  )("%s", async ([, source]) => {
    expect(await parseRows(source)).toEqual(EXPECTED);
  });

  test("as a workbook with a title, numeric cells and a sheet of notes", async () => {
    const workbook = await createWorkbook({
      Notes: [["Printed in May"]],
      List: [["Class 7B"], [], CLEAN_ROWS[0], ...EXPECTED],
    });
    expect(await parseRows(workbook)).toEqual(EXPECTED);
  });

  test("as the class's sheet in a workbook of several classes", async () => {
    const workbook = await createWorkbook({ "7A": [["Name"], ["Ann Ray"]], "7B": CLEAN_ROWS });
    expect(await parseRows(workbook)).toEqual(EXPECTED);
  });
});

describe("names", () => {
  test.for([
    ["Last name,First name\nMehta,Aarav", "Aarav Mehta"],
    ["First name,Middle name,Surname\nAarav,K,Mehta", "Aarav K Mehta"],
    ["Name,Surname\nAarav,Mehta", "Aarav Mehta"],
    ["Name,Surname\nAli,Ali", "Ali Ali"],
    ["Name,Surname\nAarav Mehta,Mehta", "Aarav Mehta"],
    ["Surname,Other Names\nOkafor,Bella Ada", "Bella Ada Okafor"],
    ["Student Names\nAnn Ray", "Ann Ray"],
    ["Name\nSam Ali 2", "Sam Ali 2"],
    ["Name;Vorname\nMüller;Chloé", "Chloé Müller"],
    ["姓,名\n王,小明", "王小明"],
    ["Name\nMehta, Aarav", "Mehta, Aarav"],
    ["Mehta, Aarav", "Mehta, Aarav"],
    ["Name\nعلی\u200Cرضا", "علی\u200Cرضا"],
  ])("%j gives %s", async ([source, expected]) => {
    expect(await parseRows(source)).toEqual([[null, expected, null]]);
  });
});

test("Roll No is preferred to a serial number", async () => {
  expect(await parseRows("S.No,Roll No,Name\n1,17,Ann Ray")).toEqual([[17, "Ann Ray", null]]);
});

test("only this class's rows are taken from a list of the whole school", async () => {
  expect(await parseRows("Class,Name\n7A,Ann Ray\n7b,Tom Lee")).toEqual([[null, "Tom Lee", null]]);
});

test("a class and a section column together select this class's rows", async () => {
  expect(await parseRows("Class,Section,Name\n7,A,Ann Ray\n7,B,Tom Lee")).toEqual([
    [null, "Tom Lee", null],
  ]);
});

test("sections within this class are all taken", async () => {
  expect(await parseRows("Class,Section,Name\n7B,1,Ann Ray\n7B,2,Tom Lee")).toHaveLength(2);
});

test("a header of two rows with merged cells is read as one", async () => {
  expect(await parseRows("Student ID,Roll No,Name,\n,,First,Last\n41,1,Ann,Ray")).toEqual([
    [1, "Ann Ray", "41"],
  ]);
});

test("an occasional remark beside a name needs no heading", async () => {
  expect(await parseRows("No,Name,\n1,Ann Ray,new\n2,Tom Lee,")).toHaveLength(2);
});

test("the notes say what was read and what was left out", async () => {
  const { notes } = await parseRoster("Class list\nName,Gender\nAnn Ray,F", "7B");
  expect(notes).toEqual([
    "Read “Name”.",
    "Left out “Gender”.",
    "Skipped 1 row above the headings.",
  ]);
});

test("the notes warn of a list that names another class", async () => {
  const { notes } = await parseRoster("Class,Name\n9C,Ann Ray", "7B");
  expect(notes).toContain("The list says “9C”. Check that it is the list for 7B.");
});

describe("a roster is refused with its row and the cause", () => {
  test.for<[string, string | Buffer, RegExp]>([
    [
      "Windows-1252 bytes",
      Buffer.from("Name\nAnn Ray\nJosé García", "latin1"),
      /Row 3: .*not saved as UTF-8/,
    ],
    ["UTF-16", Buffer.from(`\uFEFF${CLEAN}`, "utf16le"), /Row 1: .*not saved as UTF-8/],
    ["a missing name", "No,Name,ID\n\n1,,S1", /Row 3: The name is missing/],
    ["a bad number", "No,Name\n1a,Ann Ray", /Row 2: “1a”\. A roster number/],
    [
      "a repeated number",
      "No,Name\n1,Ann Ray\n1,Tom Lee",
      /Row 3: Roster number 1 is also in row 2/,
    ],
    ["a repeated ID", "ID,Name\n007,Ann Ray\n7,Tom Lee", /Row 3: Student ID “7” is also in row 2/],
    [
      "a repeated name without IDs",
      "No,Name\n1,Ann Ray\n2,ANN RAY",
      /Row 3: “ANN RAY” is also in row 2/,
    ],
    [
      "an ID in scientific notation",
      "ID,Name\n1.23457E+11,Ann Ray",
      /Row 2: .*shortened this student ID/,
    ],
    ["a formula error", "No,Name\n1,#REF!", /Row 2: “#REF!” is a spreadsheet error/],
    [
      "an unclosed quote",
      'No,Name\n1,"Ann Ray\n2,Tom Lee',
      /Row 2: A quotation mark is not closed/,
    ],
    ["an unquoted comma", "No,Name\n1,Ray, Ann", /Row 2: There are more cells than headings/],
    ["a repeated heading", "Name,Name\nAnn,Ray", /Row 1: Two columns are headed “Name”/],
    ["two text columns without headings", "1\tAnn\tRay", /Row 1: Sheaf cannot tell which column/],
    [
      "one heading over two name columns",
      "No,Name,\n1,Ann,Ray\n2,Tom,Lee",
      /Row 1: The column after “Name” has no heading/,
    ],
    [
      "only part of each name",
      "Surname,Known as\nRay,Ann",
      /Row 1: “Surname” is only part of a name/,
    ],
    [
      "a second class below the first",
      "Class 7A\nName\nAnn Ray\nClass: 7B\nName\nTom Lee",
      /Row 4: “Class: 7B” seems to start another class/,
    ],
    [
      "numbers inside the names",
      "Name\n1. Ann Ray",
      /Row 2: “1. Ann Ray”. A name cannot start with a number/,
    ],
    ["no rows", "\n\n", /The list is empty/],
    ["only headings", "No,Name", /nobody in it/],
    [
      "other classes only",
      "Class,Name\n7A,Ann Ray\n9C,Tom Lee",
      /covers the classes “7A” and “9C”/,
    ],
    ["an .xls file", Buffer.from("d0cf11e0a1b11ae1", "hex"), /old \.xls workbook/],
    ["a damaged workbook", Buffer.from("504b0304ffff", "hex"), /damaged/],
    [
      "too many students",
      `Name\n${"Ann Ray\n".repeat(MAX_CLASS_SIZE + 1)}`,
      /at most 1,000 students/,
    ],
  ])("%s", async ([, source, expected]) => {
    await expect(parseRows(source)).rejects.toThrow(expected);
  });

  test("a workbook row keeps its number below empty rows", async () => {
    const workbook = await createWorkbook({ List: [[], [], ["No", "Name"], [], ["x", "Ann Ray"]] });
    await expect(parseRows(workbook)).rejects.toThrow("Row 5:");
  });

  test("several sheets, none named after the class", async () => {
    const workbook = await createWorkbook({ Boys: CLEAN_ROWS, Girls: CLEAN_ROWS });
    await expect(parseRows(workbook)).rejects.toThrow("sheets “Boys” and “Girls”");
  });

  test("a small workbook that inflates beyond the limit", async () => {
    const workbook = await editFirstSheet((xml) => xml + " ".repeat(33 * 2 ** 20));
    await expect(parseRows(workbook)).rejects.toThrow("too large");
  });

  test("a stray value in the last cell of a sheet", async () => {
    const strayRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const workbook = await editFirstSheet((xml) => xml.replace("</sheetData>", strayRow));
    await expect(parseRows(workbook)).rejects.toThrow("XFD1048576");
  });
});

describe("a staff list", () => {
  test.for([
    "Staff list\nSurname;Forename;E-Mail Address\nRaman;Priya; P.Raman@School.example ",
    "Priya Raman\tp.raman@school.example",
    "p.raman@school.example,Priya Raman",
  ])("reads %j", async (source) => {
    expect((await parseStaffList(source)).rows).toMatchObject([
      { displayName: "Priya Raman", email: "p.raman@school.example" },
    ]);
  });

  test.for([
    ["Name,Email\nAnn Ray,ann at school", "Row 2: “ann at school”. This is not an e-mail address."],
    ["Name,Email\nAnn,a@s.example\nTom,A@s.example", "Row 3: a@s.example is also in row 2."],
    ["Name\nAnn Ray", "needs a column headed “E-mail”"],
  ])("refuses %j", async ([source, expected]) => {
    await expect(parseStaffList(source)).rejects.toThrow(expected);
  });
});
