import { randomUUID } from "node:crypto";
import { rename } from "node:fs/promises";

import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { type LocalServer, startLocalServer } from "@/dev/services/localServer";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { createSmtpMailer } from "@/server/mail/smtpMailer";
import { UnavailableError } from "@/server/unavailableError";
import {
  buildUploadForm,
  computeSha256,
  countFiles,
  createJpeg,
  createTeacherClient,
  type TeacherClient,
} from "@/test/support/apiClient";
import { startPartialUpload } from "@/test/support/partialUpload";
import { openSignIn } from "@/test/support/signInForms";
import { startTcpProxy, type TcpProxy } from "@/test/support/tcpProxy";

const UNAVAILABLE = { status: 503, body: { code: "unavailable" } };
const POLL_OPTIONS = { timeout: 20_000 };

let services: TestServer;
let databaseProxy: TcpProxy;
let smtpProxy: TcpProxy;
let server: LocalServer;
let client: TeacherClient;

beforeAll(async () => {
  services = await startTestServer();
  databaseProxy = await startTcpProxy(services.databaseUrl, 5432);
  smtpProxy = await startTcpProxy(services.mailbox.smtpUrl);
  server = await startLocalServer({
    databaseUrl: databaseProxy.url,
    smtpUrl: smtpProxy.url,
    mediaDirectory: services.mediaDirectory,
    // Only the watchdog can end a wait on a silent connection.
    databaseOptions: {
      poolSize: 4,
      connectTimeoutMs: 0,
      queryTimeoutMs: 0,
      silenceTimeoutMs: 3000,
    },
  });
});
afterAll(async () => {
  databaseProxy.stop();
  await server.stop();
  smtpProxy.stop();
  await services.stop();
});
beforeEach(async () => {
  client = await createTeacherClient({ ...services, url: server.url });
});
afterEach(() => {
  databaseProxy.setMode("forward");
  smtpProxy.setMode("forward");
});

describe("without PostgreSQL", () => {
  it.each(["reset", "silent"] as const)(
    "answers 503 while connections are %s, then recovers",
    async (mode) => {
      expect((await client.uploadPage()).status).toBe(200);

      databaseProxy.setMode(mode);
      const response = await client.uploadPage();
      expect(response).toMatchObject(UNAVAILABLE);
      expect(response.headers.get("retry-after")).toBe("5");

      databaseProxy.setMode("forward");
      expect((await client.uploadPage()).status).toBe(200);
    },
  );

  it("is alive but not ready", async () => {
    databaseProxy.setMode("reset");
    expect((await client.request("/health")).status).toBe(200);
    expect(await client.request("/ready")).toMatchObject(UNAVAILABLE);
  });

  it("keeps no file of an upload that was under way", async () => {
    const fileCount = await countFiles(services.mediaDirectory);
    const headers = { authorization: `Bearer ${client.token}` };
    const upload = await startPartialUpload(
      server.url + client.pagesPath,
      buildUploadForm(await createJpeg()),
      headers,
    );
    await expect.poll(() => countFiles(services.mediaDirectory), POLL_OPTIONS).toBe(fileCount + 1);
    databaseProxy.setMode("reset");
    expect(await client.request("/sessions")).toMatchObject(UNAVAILABLE);

    expect(await upload.finish()).toMatchObject(UNAVAILABLE);
    expect(await countFiles(services.mediaDirectory)).toBe(fileCount);
  });
});

describe("when PostgreSQL's reply is lost", () => {
  it("keeps the bytes of a row whose commit was never acknowledged", async () => {
    const captureId = randomUUID();
    const jpeg = await createJpeg();
    databaseProxy.loseResponseTo(captureId);
    expect(await client.uploadPage({ captureId }, jpeg)).toMatchObject(UNAVAILABLE);
    expect((await client.getStudent()).pages).toMatchObject([{ id: captureId }]);

    const { body: receipt } = await client.uploadPage({ captureId }, jpeg);
    expect(await services.storage.read(receipt.remoteKey)).toEqual(jpeg);
  });

  it("keeps no file if the lost reply was to a lookup", async () => {
    const fileCount = await countFiles(services.mediaDirectory);
    const jpeg = await createJpeg();
    databaseProxy.loseResponseTo(computeSha256(jpeg));

    expect(await client.uploadPage({ captureId: undefined }, jpeg)).toMatchObject(UNAVAILABLE);
    expect(await countFiles(services.mediaDirectory)).toBe(fileCount);
  });
});

describe("without media storage", () => {
  it("answers 503 and records no page, then recovers", async () => {
    const unmountedPath = `${services.mediaDirectory}-unmounted`;
    await rename(services.mediaDirectory, unmountedPath);
    const responses = [await client.uploadPage(), await client.request("/ready")];
    await rename(unmountedPath, services.mediaDirectory);

    expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
    expect((await client.getStudent()).pages).toEqual([]);
    expect((await client.uploadPage()).status).toBe(200);
  });
});

describe("without SMTP", () => {
  it("answers 503 and keeps the typed address, then recovers", async () => {
    const tab = openSignIn({ url: server.url, mailbox: services.mailbox });
    smtpProxy.setMode("reset");
    const { status, page } = await tab.submitEmail(client.teacher.email);
    expect(status).toBe(503);
    expect(page).toContain(`value="${client.teacher.email}"`);

    smtpProxy.setMode("forward");
    expect((await tab.proveEmail(client.teacher.email)).grant).toBeTruthy();
  });

  it("does not count unsent mails against the teacher's limit", async () => {
    const tab = openSignIn({ url: server.url, mailbox: services.mailbox });
    smtpProxy.setMode("reset");
    for (let attempt = 0; attempt < 20; attempt++) await tab.submitEmail(client.teacher.email);

    smtpProxy.setMode("forward");
    expect((await tab.submitEmail(client.teacher.email)).status).toBe(200);
  });

  it("times out on a server that never greets", async () => {
    smtpProxy.setMode("silent");
    const mailer = createSmtpMailer({
      url: smtpProxy.url,
      from: "a@sheaf.example",
      timeoutMs: 100,
    });
    await expect(mailer.send({ to: "b@school.example", subject: "", text: "" })).rejects.toThrow(
      UnavailableError,
    );
  });
});
