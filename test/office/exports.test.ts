import { once } from "node:events";
import { buffer as readStream } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";

import { parse as parseContentDisposition } from "content-disposition";
import { unzipSync, ZipPassThrough } from "fflate";
import { parse as parseCsv } from "papaparse";
import { describe, expect } from "vitest";

import { createClassZip, REPORT_FILE_NAME } from "@/server/office/exports/classZip";
import { createJpeg } from "@/test/support/apiClient";

import { createOfficeSchool, type OfficeSchool, officeTest as test } from "./officeTest";
import { listEmbeddedImages, listPageTexts } from "./pdfInspection";

async function downloadScript(school: OfficeSchool): Promise<Buffer> {
  return (await school.getPage(`${school.getScriptPath(1)}/script.pdf`)).bytes;
}

async function downloadZip(school: OfficeSchool, naming = "name") {
  return unzipSync(
    (await school.getPage(`${school.sessionPath}/scripts.zip?naming=${naming}`)).bytes,
  );
}

async function downloadReport(school: OfficeSchool): Promise<string[][]> {
  const { bytes } = await school.getPage(`${school.sessionPath}/report.csv`);
  return parseCsv<string[]>(bytes.toString().trim(), { delimiter: "," }).data;
}

describe("a student's PDF", () => {
  test("holds the active JPEGs unchanged, in page order, with extra sheets in place", async ({
    school,
  }) => {
    const third = await school.uploadPage(1, 3);
    const extra = await school.uploadPage(1, 1, { flags: ["extra"] });
    const superseded = await school.uploadPage(1, 1);
    const first = await school.uploadPage(1, 1, { supersedes: [superseded.id] });
    const second = await school.uploadPage(1, 2);
    await school.postForm(`${(await school.uploadPage(1, 2)).path}/set-aside`);

    expect(await listEmbeddedImages(await downloadScript(school))).toEqual(
      [first, extra, second, third].map(({ jpeg }) => jpeg),
    );
  });

  test("labels both of an unresolved duplicate, and no ordinary page", async ({ school }) => {
    for (const pageNo of [1, 2, 2, 3]) await school.uploadPage(1, pageNo);
    expect(await listPageTexts(await downloadScript(school))).toEqual([
      "",
      "Page 2, version 1 of 2 · Captured twice",
      "Page 2, version 2 of 2 · Captured twice",
      "",
    ]);
  });

  test("says on its first page which pages are missing", async ({ school }) => {
    await school.uploadPage(1, 2);
    expect(await listPageTexts(await downloadScript(school))).toEqual([
      "Incomplete script · Missing pages 1, 3",
    ]);
  });

  test("gives the current roster number if the booklet was printed with another", async ({
    school,
  }) => {
    await school.postForm(`${school.sessionPath}/print`, { bookletKind: "numbered" });
    for (const pageNo of [1, 2, 3]) await school.uploadPage(1, pageNo);
    await school.importList(school.classPath, "No,Name\n1,Aaliyah Bello\n2,Aarav Mehta");

    expect(await listPageTexts(await downloadScript(school))).toEqual([
      "This student is now No. 2 · The booklet was printed as No. 1",
      "",
      "",
    ]);
  });

  test("says so in place of an image that storage has lost", async ({ server, school }) => {
    const { id } = await school.uploadPage(1, 1);
    const { storageKey } = await server.db
      .selectFrom("captures")
      .select("storageKey")
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    await server.storage.delete(storageKey);
    expect((await listPageTexts(await downloadScript(school)))[0]).toContain(
      "Page 1 was received, but its image cannot be found",
    );
  });
});

describe("the class ZIP", () => {
  test("has each student's own pages under their name", async ({ school }) => {
    await school.uploadPage(1, 1);
    const page = await school.uploadPage(3, 1);
    const files = await downloadZip(school);

    expect(Object.keys(files)).toEqual([
      "Aarav Mehta (01).pdf",
      "Chloe Nguyen (03).pdf",
      REPORT_FILE_NAME,
    ]);
    expect(await listEmbeddedImages(files["Chloe Nguyen (03).pdf"])).toEqual([page.jpeg]);
  });

  test("records each file's CRC-32", async ({ school }) => {
    const { bytes } = await school.getPage(`${school.sessionPath}/scripts.zip`);
    const reference = new ZipPassThrough(REPORT_FILE_NAME);
    reference.ondata = () => {};
    reference.push(unzipSync(bytes)[REPORT_FILE_NAME], true);

    // The checksum is 16 bytes into the file's central directory header.
    expect(bytes.readInt32LE(bytes.indexOf("PK\x01\x02") + 16)).toBe(reference.crc);
  });

  test("by number contains no name", async ({ school }) => {
    await school.uploadPage(1, 1);
    const files = await downloadZip(school, "number");

    expect(Object.keys(files)).toEqual(["01.pdf", REPORT_FILE_NAME]);
    expect(Buffer.concat(Object.values(files)).toString()).not.toMatch(/Aarav|Bella/);
  });

  test("keeps a removed student's script apart from the one who took their number", async ({
    school,
  }) => {
    await school.uploadPage(1, 1);
    await school.uploadPage(2, 1);
    await school.postForm(`${school.getStudentPath(1)}/archive`);
    await school.postForm(school.getStudentPath(2), { displayName: "Bella Okafor", rosterNo: 1 });
    expect(Object.keys(await downloadZip(school, "number"))).toEqual([
      "01.pdf",
      "01 removed student 1.pdf",
      REPORT_FILE_NAME,
    ]);
  });

  function createScripts(studentCount: number) {
    return Array.from({ length: studentCount }, (_, index) => ({
      student: { rosterNo: index + 1 },
      staleRosterNo: null,
      pages: [{ pageNo: 1, flags: [], storageKey: String(index) }],
      progress: { status: "complete", missingPageNos: [] },
    }));
  }

  test("stops reading from storage while the client is stalled", async () => {
    const jpeg = await createJpeg(900, 900);
    const readKeys: string[] = [];
    const storage = {
      async read(key: string) {
        readKeys.push(key);
        return jpeg;
      },
    };
    const zip = createClassZip(storage, { id: "session" }, createScripts(20), "number");

    await once(zip, "readable");
    await setTimeout(200);
    expect(readKeys).toEqual(["0"]);

    await readStream(zip);
    expect(readKeys).toHaveLength(20);
  });

  test("fails, instead of ending early, if storage fails", async () => {
    const storage = { read: () => Promise.reject(new Error("storage is away")) };
    await expect(
      readStream(createClassZip(storage, { id: "session" }, createScripts(2), "number")),
    ).rejects.toThrow("storage is away");
  });
});

test("the report lists what is missing, flagged or absent", async ({ school }) => {
  await school.postForm(`${school.getScriptPath(1)}/absent`);
  await school.uploadPage(2, 2, { flags: ["blurred"] });
  for (const pageNo of [1, 2, 3]) await school.uploadPage(3, pageNo);

  expect((await downloadReport(school)).map((cells) => cells.slice(0, 5).join("|"))).toEqual([
    "Roster number|Name|Student ID|Status|Problem",
    "1|Aarav Mehta||Absent|Absent",
    "2|Bella Okafor||In progress|Pages 1, 3 missing",
    "2|Bella Okafor||In progress|Page 2: blurred",
  ]);
});

describe("a name stays text", () => {
  test("in a CSV cell", async ({ server }) => {
    const studentNames = ['=HYPERLINK("x","y")', "+Ann", "-Ann", "@Ann"];
    const [, ...rows] = await downloadReport(await createOfficeSchool(server, { studentNames }));
    expect(rows.map((cells) => cells[1])).toEqual(studentNames.map((name) => `'${name}`));
  });

  test.for([
    ["../../etc/passwd", "etc passwd (01).pdf"],
    ['C:\\a"b\r\nSet-Cookie: x', "C a b Set-Cookie x (01).pdf"],
    ["王".repeat(120), `${"王".repeat(60)} (01).pdf`],
  ])("in file names and headers: %j", async ([name, expected], { server }) => {
    const school = await createOfficeSchool(server, { studentNames: [name] });
    await school.uploadPage(1, 1);
    const { headers } = await school.getPage(`${school.getScriptPath(1)}/script.pdf`);

    expect(parseContentDisposition(headers.get("content-disposition")!).parameters.filename).toBe(
      expected,
    );
    expect(Object.keys(await downloadZip(school))[0]).toBe(expected);
  });
});
