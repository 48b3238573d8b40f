import { afterAll, beforeAll, test as baseTest, expect, vi } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { seedDemoSchool } from "@/dev/demo/seedDemoSchool";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { readImageLabel } from "@/dev/standins/phone/labelledImages";
import { computeSha256 } from "@/dev/standins/phone/nodeCrypto";
import { createHttpApi } from "@/device/httpApi";
import { revokeUserTokens } from "@/server/auth/tokens";

import { flushMicrotasks, NETWORK_ERROR, TestPhone } from "./phoneTest";

// Ways in which other upload queues have failed their users, played against the real server.

const { teacher, secondTeacher } = DEMO_USERS;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await seedDemoSchool(server.db);
});
afterAll(() => server.stop());

async function signInAndSync(phone: TestPhone, user = teacher) {
  phone.signInBrowser.openSignInPage = async ({ redirect_uri, state, code_challenge }) =>
    `${redirect_uri}?state=${state}&grant=${await server.createGrant(user.id, code_challenge)}`;
  await phone.signIn();
  await phone.account.refreshSessions();
}

/** Empties the server, and returns a new phone that is signed in to it. */
async function createPhone() {
  await server.db.deleteFrom("captures").execute();
  const phone: TestPhone = new TestPhone(
    createHttpApi({
      baseUrl: server.url,
      createFilePart: (path) => phone.hardware.createFilePart(path),
    }),
  );
  await signInAndSync(phone);
  return phone;
}

async function listStoredLabels() {
  const rows = await server.db
    .selectFrom("captures")
    .select("storageKey")
    .orderBy("pageNo")
    .execute();
  return Promise.all(
    rows.map(async (row) => readImageLabel(await server.storage.read(row.storageKey))),
  );
}

const test = baseTest.extend<{ phone: TestPhone }>({
  async phone({ onTestFinished }, provide) {
    const phone = await createPhone();
    onTestFinished(() => phone.hardware.dispose());
    await provide(phone);
  },
});

test("stores a page once when the reply is lost after the commit", async ({ phone }) => {
  const uploadPage = phone.uploadPage.getMockImplementation()!;
  phone.uploadPage.mockImplementationOnce(async (context, request) => {
    await uploadPage(context, request);
    throw NETWORK_ERROR;
  });
  await phone.capturePage(1);
  await phone.client.drainQueue();
  await phone.advanceTime(30_000);
  await phone.client.drainQueue();

  expect(phone.jobs).toMatchObject([{ state: "done", attempts: 1 }]);
  expect(await listStoredLabels()).toEqual(["page 1"]);
});

test("sends a job that is added as the last one ends", async ({ phone }) => {
  const heldUploads = phone.holdUploads();
  const page = await phone.capturePage(1);
  phone.uploadPage.mockReset();
  const unsubscribe = phone.account.store.subscribe(({ uploadProgress }) => {
    if (page.id in uploadProgress) return;
    unsubscribe();
    void phone.account.corrections.rotatePage(page, 1);
  });
  await heldUploads[0]();

  await expect.poll(() => phone.state.queue.uploadedTodayCount, { timeout: 30_000 }).toBe(2);
});

test("drains after a kill at any I/O operation between the shutter and the receipt", async () => {
  let wasKilled = true;
  let killIndex = 0;
  for (; wasKilled; killIndex++) {
    const phone = await createPhone();
    let operationCount = 0;
    let wasAccepted = false;
    const kill = new Promise<boolean>((resolve) => {
      phone.hardware.interceptIo = async ({ run }) => {
        const result = await run();
        if (operationCount++ === killIndex) {
          phone.hardware.killApp();
          resolve(true);
        }
        return result;
      };
    });
    const { client } = phone;
    const capture = phone.saveShot(1).then(async () => {
      wasAccepted = true;
      await phone.advanceTime(50);
      await client.drainQueue();
      return false;
    });
    wasKilled = await Promise.race([kill, capture]);

    phone.hardware.interceptIo = ({ run }) => run();
    await phone.restartApp();
    await phone.client.drainQueue();
    // An upload of the killed app must not arrive after the next iteration has emptied the server.
    await Promise.allSettled(phone.uploadPage.mock.results.map(({ value }) => value));
    const isFiled = wasAccepted || phone.jobs.length > 0;
    expect(await listStoredLabels()).toEqual(isFiled ? ["page 1"] : []);
    expect(phone.state.queue.unsentPageCount).toBe(0);
    expect(phone.listFiles()).toHaveLength(isFiled ? 3 : 0);
    phone.hardware.dispose();
  }
  expect(killIndex).toBeGreaterThan(20);
});

test("counts a page done only on a matching hash", async ({ phone }) => {
  phone.uploadPage.mockImplementationOnce(async (_context, { fields }) => ({
    captureId: fields.captureId!,
    remoteKey: "empty.jpg",
    sha256: computeSha256(new Uint8Array()),
  }));
  await phone.capturePage(1);

  expect(phone.jobs).toMatchObject([{ state: "failed", nextTryAt: expect.any(Number) }]);
});

test("pauses on a 401 without spending an attempt, and resumes after sign-in", async ({
  phone,
}) => {
  await revokeUserTokens(server.db, teacher.id);
  await phone.capturePage(1);
  await phone.client.drainQueue();
  await flushMicrotasks();
  expect(phone.auth).toMatchObject({ status: "signed_out", error: "expired" });

  await signInAndSync(phone);
  await phone.client.drainQueue();
  expect(phone.jobs).toMatchObject([{ state: "done", attempts: 0 }]);
});

test("does not treat a locked keychain as a sign-out", async ({ phone }) => {
  phone.hardware.secrets.isLocked = true;
  phone.launchApp();
  await phone.client.drainQueue();
  expect(phone.auth.status).toBe("storage_error");

  phone.hardware.secrets.isLocked = false;
  phone.hardware.setForeground(true);
  await flushMicrotasks();
  expect(phone.auth.status).toBe("signed_in");
});

test("shows and uploads everything after its directory moves", async ({ phone }) => {
  await phone.setOnline(false);
  const page = await phone.capturePage(1);
  await phone.saveShot(2);
  await phone.account.images.loadImageUri(page, "full");

  phone.hardware.files.rootUri = "file:///moved/";
  await phone.restartApp();
  await phone.setOnline(true);
  await phone.client.drainQueue();

  expect(await listStoredLabels()).toEqual(["page 1", "page 2"]);
  expect(await phone.account.images.loadImageUri(page, "full")).toBe(
    `file:///moved/pages/${page.id}.jpg`,
  );
});

test("keeps nothing unsent in the cache", async ({ phone }) => {
  const page = await phone.capturePage(1);
  await phone.client.drainQueue();
  // The correction must start from an image that was downloaded into the cache.
  phone.hardware.files.contents.clear();
  await phone.setOnline(false);
  await phone.account.corrections.renumberPage(page, 3);
  await phone.capturePage(4);
  await phone.saveShot(5);

  phone.hardware.cacheFiles.contents.clear();
  await phone.restartApp();
  await phone.setOnline(true);
  await phone.client.drainQueue();

  expect(await listStoredLabels()).toEqual(["page 1", "page 1", "page 4", "page 5"]);
});

test.for(["files.getFreeBytes", "files.writeFile", "database.runStatement"])(
  "reports a disk that fills at %s, with no filled cell and no stray file",
  async (operationName, { phone }) => {
    phone.hardware.interceptIo = ({ name, run }) => {
      if (name === operationName) phone.hardware.disk.freeBytes = 0;
      return run();
    };
    await expect(phone.saveShot(1)).rejects.toMatchObject({ reason: "storage_full" });

    expect(phone.getStudent().pages).toEqual([]);
    expect(phone.listFiles()).toEqual([]);
  },
);

test("draws and sends nothing of one account as another, with requests in flight", async ({
  phone,
}) => {
  vi.spyOn(phone.api, "revokeToken").mockRejectedValue(NETWORK_ERROR);
  const heldUploads = phone.holdUploads();
  for (const pageNo of [1, 2, 3]) await phone.capturePage(pageNo);
  await phone.saveShot(4, { marker: null });
  const lateRefresh = phone.account.refreshSessions();

  await signInAndSync(phone, secondTeacher);
  const drawnStates = [phone.state];
  phone.account.store.subscribe((state) => drawnStates.push(state));
  for (const releaseUpload of heldUploads) await releaseUpload();
  await Promise.all([lateRefresh, ...phone.uploadPage.mock.results.map(({ value }) => value)]);
  await phone.client.drainQueue();

  expect(JSON.stringify(drawnStates)).not.toMatch(/Aarav|Class 7B|needs_page_no/);
  expect(await server.db.selectFrom("captures").select("capturedBy").execute()).toEqual([
    { capturedBy: teacher.id },
    { capturedBy: teacher.id },
  ]);
});

test("always asks who is signing in", async ({ phone }) => {
  const cookies: string[] = [];
  async function requestPage(path: string, form?: Record<string, string>) {
    const response = await fetch(server.url + path, {
      method: form ? "POST" : "GET",
      body: form && new URLSearchParams(form),
      headers: { cookie: cookies.join("; ") },
      redirect: "manual",
    });
    // The app turns an error thrown here into a sign-in error, so a soft assertion reports it.
    expect.soft(response.status, path).toBeLessThan(400);
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(";")[0]));
    return { html: await response.text(), location: response.headers.get("location") };
  }

  for (const { id, email } of [teacher, secondTeacher]) {
    phone.signInBrowser.openSignInPage = async (query) => {
      const search = new URLSearchParams(query);
      const firstPage = await requestPage(`/auth/sign-in?${search}`);
      if (firstPage.location) return firstPage.location;
      const { html } = await requestPage(`/auth/sign-in?${search}`, { email });
      const challenge = /name="challenge" value="(.*?)"/.exec(html)![1];
      const code = await server.mailbox.waitForCode(email);
      return (await requestPage(`/auth/sign-in/code?${search}`, { email, challenge, code }))
        .location;
    };
    await phone.signIn();
    expect(phone.auth).toEqual({
      status: "signed_in",
      account: expect.objectContaining({ user: expect.objectContaining({ id }) }),
    });
  }
});
