import { randomUUID } from "node:crypto";

import { assert, asyncProperty, shuffledSubarray } from "fast-check";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { getEffectiveFlags } from "@/rules/status";
import { createTeacherClient, type TeacherClient } from "@/test/support/apiClient";

let server: TestServer;
let client: TeacherClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  client = await createTeacherClient(server, { pageCount: 2 });
});

async function uploadCapture(fields = {}): Promise<string> {
  return (await client.uploadPage(fields)).body.captureId;
}

it("reaches the same state whatever the order of requests", async () => {
  const orders = shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7, 8], { minLength: 9 });
  const property = asyncProperty(orders, async (order) => {
    client = await createTeacherClient(server, { pageCount: 2 });
    const [original, retake, secondRetake, secondPage, stray, markId] = Array.from(
      { length: 6 },
      () => randomUUID(),
    );
    const knownCaptureIds = [secondRetake, secondPage];
    const requests = [
      () => client.uploadPage({ captureId: original }),
      () => client.uploadPage({ captureId: retake, supersedes: [original] }),
      () => client.uploadPage({ captureId: secondRetake, supersedes: [retake] }),
      () => client.uploadPage({ captureId: secondPage, pageNo: 2, flags: ["blurred"] }),
      () => client.uploadPage({ captureId: stray, pageNo: 2 }),
      () => client.putMark(stray, "set_aside"),
      () => client.putMark(secondPage, "checked"),
      () => client.putAbsence(markId, { knownCaptureIds }),
      () => client.putAbsence(markId, { knownCaptureIds, isWithdrawn: true }),
    ];
    for (const index of order) expect((await requests[index]()).status).toBe(200);

    const { body } = await client.request(client.sessionPath);
    expect(body.inactiveCaptureIds).toEqual([original, retake, stray].sort());
    expect(body.students[0]).toMatchObject({
      status: "complete",
      pages: [
        { id: secondRetake, isChecked: false },
        { id: secondPage, isChecked: true, flags: ["blurred"] },
      ],
      absenceMarks: [{ id: markId, knownCaptureIds, isWithdrawn: true }],
    });
  });
  await assert(property, { numRuns: 20 });
});

it("keeps both pages, as duplicates, when two phones file the same number", async () => {
  await Promise.all([uploadCapture(), uploadCapture()]);
  const { status, pages } = await client.getStudent();
  expect(status).toBe("in_progress");
  expect(pages.map((page) => getEffectiveFlags(page, pages))).toEqual([
    ["duplicate"],
    ["duplicate"],
  ]);
});

it("keeps a superseded capture in the student's history", async () => {
  const original = await uploadCapture();
  const retake = await uploadCapture({ supersedes: [original] });
  expect((await client.request(client.pagesPath)).body.pages).toMatchObject([
    { id: original, isActive: false },
    { id: retake, isActive: true },
  ]);
});

it("ignores a supersede or a mark that comes from another session", async () => {
  const captureId = await uploadCapture();
  const otherClient = await createTeacherClient(server);
  await otherClient.uploadPage({ supersedes: [captureId] });
  await otherClient.putMark(captureId, "set_aside");
  expect((await client.getStudent()).pages).toMatchObject([{ id: captureId }]);
});

it("accepts a page mark whose empty body has a form content type", async () => {
  const headers = { "content-type": "application/x-www-form-urlencoded" };
  const path = `${client.sessionPath}/pages/${randomUUID()}/marks/checked`;
  expect((await client.request(path, { method: "PUT", headers, body: "" })).status).toBe(200);
});

describe("an absence mark", () => {
  it("holds over the pages that it knew of", async () => {
    await client.putAbsence(randomUUID(), { knownCaptureIds: [await uploadCapture()] });
    expect((await client.getStudent()).status).toBe("absent");
  });

  it("yields to a page that it did not know of", async () => {
    await uploadCapture();
    await client.putAbsence(randomUUID());
    expect((await client.getStudent()).status).toBe("in_progress");
  });
});

describe("a closed session", () => {
  const storedId = randomUUID();

  beforeEach(async () => {
    await client.putMark(storedId, "checked");
    await client.putAbsence(storedId);
    await server.db
      .updateTable("sessions")
      .set({ closedAt: new Date() })
      .where("id", "=", client.session.id)
      .execute();
  });

  it("acknowledges a repeat of a stored mark", async () => {
    expect((await client.putMark(storedId, "checked")).body).toEqual({ id: storedId });
    expect((await client.putAbsence(storedId)).body).toEqual({ id: storedId });
  });

  it.each([
    ["page mark", () => client.putMark(storedId, "set_aside")],
    ["absence", () => client.putAbsence(randomUUID())],
    ["withdrawal", () => client.putAbsence(storedId, { isWithdrawn: true })],
  ])("refuses a new %s", async (_name, sendChange) => {
    expect((await sendChange()).body.code).toBe("session_closed");
  });
});
