import { once } from "node:events";

import type { FastifyInstance } from "fastify";
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from "vitest";

import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { buildServer } from "@/server/buildServer";
import {
  buildUploadForm,
  countFiles,
  createJpeg,
  createTeacherClient,
} from "@/test/support/apiClient";
import { startPartialUpload } from "@/test/support/partialUpload";

const POLL_OPTIONS = { timeout: 20_000 };
let services: TestServer;
let app: FastifyInstance;
let hasHandlerFailed: boolean;

beforeAll(async () => {
  services = await startTestServer();
});
afterAll(() => services.stop());
beforeEach(() => {
  hasHandlerFailed = false;
  app = buildServer(services.ports).addHook("onError", async () => {
    hasHandlerFailed = true;
  });
});
afterEach(() => app.close());

async function startUpload() {
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const { pagesPath, token } = await createTeacherClient(services);
  const form = buildUploadForm(await createJpeg());
  return startPartialUpload(url + pagesPath, form, { authorization: `Bearer ${token}` });
}

async function expectNothingLeft() {
  await expect.poll(() => hasHandlerFailed, POLL_OPTIONS).toBe(true);
  expect(await countFiles(services.mediaDirectory)).toBe(0);
  expect(await services.db.selectFrom("captures").select("id").execute()).toEqual([]);
}

it("leaves nothing behind when the connection breaks mid-file", async () => {
  const upload = await startUpload();
  await expect.poll(() => countFiles(services.mediaDirectory), POLL_OPTIONS).toBe(1);
  upload.abort();
  await expectNothingLeft();
});

it("leaves nothing behind when the connection breaks before the body is read", async () => {
  let isRequestHeld = false;
  app.addHook("preHandler", async (request) => {
    isRequestHeld = true;
    await once(request.raw, "error");
  });

  const upload = await startUpload();
  await expect.poll(() => isRequestHeld, POLL_OPTIONS).toBe(true);
  upload.abort();
  await expectNothingLeft();
});
