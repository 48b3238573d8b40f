import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { MAX_CAPTURE_IDS, MAX_PAGE_BYTES } from "@/contract/pages";
import { type RefusalCode, REFUSALS } from "@/contract/refusals";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import {
  buildUploadForm,
  computeSha256,
  countFiles,
  createJpeg,
  createTeacherClient,
  type TeacherClient,
} from "@/test/support/apiClient";
import { startPartialUpload } from "@/test/support/partialUpload";

let server: TestServer;
let client: TeacherClient;
let jpeg: Buffer;
let initialFileCount: number;

beforeAll(async () => {
  server = await startTestServer();
  jpeg = await createJpeg();
});
afterAll(() => server.stop());
beforeEach(async () => {
  client = await createTeacherClient(server);
  initialFileCount = await countFiles(server.mediaDirectory);
});

async function countStored() {
  const rows = await server.db
    .selectFrom("captures")
    .select("id")
    .where("sessionId", "=", client.session.id)
    .execute();
  return {
    rowCount: rows.length,
    fileCount: (await countFiles(server.mediaDirectory)) - initialFileCount,
  };
}

async function expectRefusal(response: { status: number; body: unknown }, code: RefusalCode) {
  const { status, message } = REFUSALS[code];
  expect(response).toMatchObject({ status, body: { code, message } });
  expect(await countStored()).toEqual({ rowCount: 0, fileCount: 0 });
}

function postBody(body: BodyInit, headers = {}) {
  return client.request(client.pagesPath, { method: "POST", body, headers });
}

function startUpload(form: FormData, headers = {}) {
  return startPartialUpload(server.url + client.pagesPath, form, {
    authorization: `Bearer ${client.token}`,
    ...headers,
  });
}

function setClosedAt(closedAt: Date | null) {
  return server.db
    .updateTable("sessions")
    .set({ closedAt })
    .where("id", "=", client.session.id)
    .execute();
}

describe("a valid upload", () => {
  it("gets a receipt for the bytes that were stored", async () => {
    const captureId = randomUUID();
    const { status, body } = await client.uploadPage({ captureId }, jpeg);

    expect({ status, body }).toMatchObject({
      status: 200,
      body: { captureId, sha256: computeSha256(jpeg) },
    });
    expect(await server.storage.read(body.remoteKey)).toEqual(jpeg);
  });

  it("records its parts, its dimensions and who captured it", async () => {
    const fields = {
      pageNo: 4,
      paperCodeRead: "ENG7A1",
      flags: ["wrong_paper"],
      bookletId: "K7QX",
    };
    const capturedAt = "2027-01-08T09:30:00+05:30";
    const { body } = await client.uploadPage({ ...fields, capturedAt }, jpeg);

    const row = await server.db
      .selectFrom("captures")
      .selectAll()
      .where("id", "=", body.captureId)
      .executeTakeFirst();
    expect(row).toMatchObject({
      ...fields,
      width: 60,
      height: 84,
      capturedBy: client.teacher.id,
      capturedAt: new Date(capturedAt),
    });
  });

  it("may send the file before the other parts", async () => {
    const form = new FormData();
    for (const [name, value] of [...buildUploadForm(jpeg)].reverse()) form.append(name, value);
    expect((await postBody(form)).status).toBe(200);
  });

  it("may have exactly the maximum size", async () => {
    expect((await client.uploadPage({}, Buffer.concat([jpeg], MAX_PAGE_BYTES))).status).toBe(200);
  });

  it("may supersede the maximum number of captures", async () => {
    const supersedes = Array.from({ length: MAX_CAPTURE_IDS }, () => randomUUID());
    expect((await client.uploadPage({ supersedes })).status).toBe(200);
  });

  it.each(["1970-01-01T00:00:00.000Z", "9999-12-31T00:00:00.000Z"])(
    "may come from a phone whose clock says %s",
    async (capturedAt) => {
      await client.uploadPage({ capturedAt });
      expect((await client.getStudent()).pages).toMatchObject([{ capturedAt }]);
    },
  );
});

describe("an upload from a plain client", () => {
  /** Sends `textParts`, given as a query string, with a hash and the JPEG. Returns the stored page. */
  async function uploadParts(textParts: string, filePartName = "file") {
    const form = new FormData();
    form.append(filePartName, new Blob([jpeg]), "page.jpg");
    for (const [name, value] of new URLSearchParams(textParts)) form.append(name, value);
    if (!form.has("pageNo")) form.append("pageNo", "1");
    if (!form.has("sha256")) form.append("sha256", computeSha256(jpeg));

    expect((await postBody(form)).body).toHaveProperty("remoteKey");
    return (await client.getStudent()).pages[0];
  }

  it.each(["image", "jpeg", "page"])("may name its file part %s", async (filePartName) => {
    expect((await uploadParts("", filePartName)).sha256).toBe(computeSha256(jpeg));
  });

  it("may omit the file name", async () => {
    const encoded = new Response(buildUploadForm(jpeg));
    const text = Buffer.from(await encoded.arrayBuffer()).toString("latin1");
    const body = Buffer.from(text.replace('; filename="page.jpg"', ""), "latin1");
    expect((await postBody(body, encoded.headers)).body.sha256).toBe(computeSha256(jpeg));
  });

  it.each(["", "null"])("may send %j for an absent value", async (value) => {
    const page = await uploadParts(`paperCodeRead=${value}&flags=${value}&bookletId=${value}`);
    expect(page).toMatchObject({ paperCodeRead: null, flags: [], bookletId: null });
  });

  it.each([
    'flags=["wrong_paper","manual_page"]',
    "flags=wrong_paper, manual_page",
    "flags=wrong_paper&flags=manual_page",
    "flags[]=wrong_paper&flags[]=manual_page",
    "flags[0]=wrong_paper&flags[1]=manual_page",
  ])("may send %s", async (textParts) => {
    expect((await uploadParts(textParts)).flags).toEqual(["wrong_paper", "manual_page"]);
  });

  it("may send its flags as a JSON blob", async () => {
    const form = buildUploadForm(jpeg);
    form.set("flags", new Blob(['["wrong_paper"]'], { type: "application/json" }));
    await postBody(form);
    expect((await client.getStudent()).pages).toMatchObject([{ flags: ["wrong_paper"] }]);
  });

  it("may write its hash in upper case", async () => {
    const sha256 = computeSha256(jpeg);
    expect((await uploadParts(`sha256=${sha256.toUpperCase()}`)).sha256).toBe(sha256);
  });

  it("may pad its page number", async () => {
    expect((await uploadParts("pageNo=04")).pageNo).toBe(4);
  });
});

describe("a repeated upload", () => {
  it.each([
    ["a capture id", randomUUID()],
    ["only the five basic parts", undefined],
  ])("with %s is stored once, even in parallel", async (_name, captureId) => {
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => client.uploadPage({ captureId }, jpeg)),
    );

    for (const response of responses)
      expect(response).toMatchObject({ status: 200, body: responses[0].body });
    expect(await countStored()).toEqual({ rowCount: 1, fileCount: 1 });
    expect(await server.storage.read(responses[0].body.remoteKey)).toEqual(jpeg);
  });

  it("without a capture id is recognised by student, page and hash", async () => {
    const first = await client.uploadPage({}, jpeg);
    expect((await client.uploadPage({ captureId: undefined }, jpeg)).body).toEqual(first.body);
  });

  it("with other bytes is a conflict that keeps the first", async () => {
    const { body: receipt } = await client.uploadPage({}, jpeg);
    const { body } = await client.uploadPage({ captureId: receipt.captureId });

    expect(body.code).toBe("capture_conflict");
    expect(await countStored()).toEqual({ rowCount: 1, fileCount: 1 });
    expect(await server.storage.read(receipt.remoteKey)).toEqual(jpeg);
  });

  it("does not get the receipt of another school's capture", async () => {
    const otherClient = await createTeacherClient(server);
    const { captureId } = (await otherClient.uploadPage({}, jpeg)).body;
    expect((await client.uploadPage({ captureId }, jpeg)).body.code).toBe("capture_conflict");
  });

  it("gets its receipt again after the session closed", async () => {
    const { body: receipt } = await client.uploadPage({}, jpeg);
    await setClosedAt(new Date());
    expect((await client.uploadPage({ captureId: receipt.captureId }, jpeg)).body).toEqual(receipt);
  });
});

describe("a refused upload stores nothing", () => {
  const captureId = randomUUID();

  it.each<[string, Record<string, unknown>, RefusalCode]>([
    ["wrong hash", { sha256: "0".repeat(64) }, "hash_mismatch"],
    ["page 0", { pageNo: 0 }, "page_out_of_range"],
    ["page 13 of 12", { pageNo: 13 }, "page_out_of_range"],
    ["page number in words", { pageNo: "four" }, "invalid_request"],
    ["no hash", { sha256: undefined }, "invalid_request"],
    ["unknown flag", { flags: ["torn"] }, "invalid_request"],
    ["capture that supersedes itself", { captureId, supersedes: [captureId] }, "invalid_request"],
    [
      "too many parts",
      Object.fromEntries(Array.from({ length: 20 }, (_, index) => [`part${index}`, "x"])),
      "too_large",
    ],
  ])("%s", async (_name, fields, code) => {
    await expectRefusal(await client.uploadPage(fields), code);
  });

  it.each<[string, () => Promise<Buffer> | Buffer, RefusalCode]>([
    ["PNG", () => sharp(jpeg).png().toBuffer(), "not_jpeg"],
    ["empty file", () => Buffer.alloc(0), "not_jpeg"],
    ["truncated JPEG", () => jpeg.subarray(0, -100), "not_jpeg"],
    ["one byte too many", () => Buffer.concat([jpeg], MAX_PAGE_BYTES + 1), "too_large"],
  ])("%s", async (_name, createFile, code) => {
    await expectRefusal(await client.uploadPage({}, await createFile()), code);
  });

  it("too many pixels", async () => {
    const oversized = Buffer.from(jpeg);
    const frameOffset = oversized.indexOf(Buffer.from([0xff, 0xc0]));
    oversized.writeUInt16BE(6000, frameOffset + 5);
    oversized.writeUInt16BE(6000, frameOffset + 7);
    await expectRefusal(await client.uploadPage({}, oversized), "too_large");
  });

  it("a declared length over the limit, before the body arrives", async () => {
    const upload = await startUpload(buildUploadForm(jpeg), {
      "content-length": String(10 * MAX_PAGE_BYTES),
    });
    await expectRefusal(await upload.response, "too_large");
    upload.abort();
  });

  it("no file", async () => {
    const form = buildUploadForm(jpeg);
    form.delete("file");
    await expectRefusal(await postBody(form), "invalid_request");
  });

  it("two page numbers", async () => {
    const form = buildUploadForm(jpeg);
    form.append("pageNo", "2");
    await expectRefusal(await postBody(form), "invalid_request");
  });

  it("two files", async () => {
    const form = buildUploadForm(jpeg);
    form.append("file", new Blob([jpeg]), "second.jpg");
    await expectRefusal(await postBody(form), "too_large");
  });

  it.each(["application/json", "multipart/form-data", "multipart/form-data; boundary=x"])(
    "a malformed body of type %s",
    async (contentType) => {
      await expectRefusal(await postBody("{}", { "content-type": contentType }), "invalid_request");
    },
  );

  it("multipart data without its closing boundary", async () => {
    const encoded = new Response(buildUploadForm(jpeg));
    const body = Buffer.from(await encoded.arrayBuffer()).subarray(0, -200);
    await expectRefusal(await postBody(body, encoded.headers), "invalid_request");
  });

  it("a student of another class", async () => {
    const { students } = await server.createSession({
      schoolId: client.teacher.schoolId,
      teacherIds: [client.teacher.id],
    });
    const path = `${client.sessionPath}/students/${students[0].id}/pages`;
    await expectRefusal(
      await client.request(path, { method: "POST", body: buildUploadForm(jpeg) }),
      "student_not_in_class",
    );
  });

  it("a removed student", async () => {
    await server.db
      .updateTable("students")
      .set({ archivedAt: new Date() })
      .where("id", "=", client.studentId)
      .execute();
    await expectRefusal(await client.uploadPage(), "student_not_in_class");
  });

  it("a closed session, until it is reopened", async () => {
    await setClosedAt(new Date());
    await expectRefusal(await client.uploadPage(), "session_closed");

    await setClosedAt(null);
    expect((await client.uploadPage()).status).toBe(200);
  });
});
