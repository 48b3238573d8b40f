import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as waitForDelay } from "node:timers/promises";

import { describe, expect, onTestFinished, test } from "vitest";

import { createHttpApi } from "@/device/httpApi";
import type { SheafApi } from "@/offline/api";

const context = { token: "secret-token" };
const key = { sessionId: randomUUID(), studentId: randomUUID(), captureId: randomUUID() };
const upload = {
  ...key,
  filePath: "page.jpg",
  fields: { pageNo: 1, sha256: "0".repeat(64), paperCodeRead: null, flags: [] },
};

async function startApi(handleRequest: RequestListener, timeouts = {}) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return createHttpApi({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    createFilePart: () => new Blob([new Uint8Array(1000)]),
    timeouts: { requestMs: 120_000, transferMs: 120_000, stallMs: 120_000, ...timeouts },
  });
}

function respondWith(status: number, body: string | object): RequestListener {
  const isHtml = typeof body === "string";
  return (request, response) =>
    request.resume().on("end", () => {
      response.writeHead(status, { "content-type": isHtml ? "text/html" : "application/json" });
      response.end(isHtml ? body : JSON.stringify(body));
    });
}

/** Calls every endpoint, and returns the distinct error kinds. */
async function collectErrorKinds(api: SheafApi) {
  const results = await Promise.allSettled([
    api.exchangeGrant({ grant: "grant", codeVerifier: "verifier" }),
    api.revokeToken(context),
    api.listSessions(context, []),
    api.getSession(context, key.sessionId, null),
    api.uploadPage(context, upload),
    api.getPageHistory(context, key),
    api.downloadImage(context, key, "full"),
    api.putPageMark(context, key, "checked"),
    api.putAbsence(context, key, randomUUID(), { knownCaptureIds: [], isWithdrawn: false }),
  ]);
  return [
    ...new Set(
      results.map((result) => (result.status === "rejected" ? result.reason.kind : "none")),
    ),
  ];
}

describe("responses", () => {
  test.for([200, 302, 304, 401, 403, 404, 502, 511])(
    "a portal page with status %d is a network failure",
    async (status) => {
      const api = await startApi(respondWith(status, "<h1>Sign in to the wifi</h1>"));
      expect(await collectErrorKinds(api)).toEqual(["network"]);
    },
  );

  test("unrelated JSON with status 200 is a network failure", async () => {
    const api = await startApi(respondWith(200, { id: randomUUID() }));
    expect(await collectErrorKinds(api)).toEqual(["network"]);
  });

  test.for([
    [401, "unauthenticated"],
    [408, "transient"],
    [429, "transient"],
    [503, "transient"],
    [409, "refused"],
  ] as const)("a coded %d is %s", async ([status, kind]) => {
    const api = await startApi(respondWith(status, { code: "added_later", message: "No" }));
    expect(await collectErrorKinds(api)).toEqual([kind]);
  });
});

describe("timeouts", () => {
  test("end every request that gets no response", async () => {
    const api = await startApi(() => {}, { requestMs: 100, stallMs: 100 });
    expect(await collectErrorKinds(api)).toEqual(["network"]);
  });

  test("do not end a slow transfer that makes progress", async () => {
    const api = await startApi(
      async (_request, response) => {
        response.writeHead(200, { "content-type": "image/jpeg" });
        for (let chunkIndex = 0; chunkIndex < 20; chunkIndex++) {
          response.write(new Uint8Array(100));
          await waitForDelay(200);
        }
        response.end();
      },
      { stallMs: 3_000 },
    );
    expect(await api.downloadImage(context, key, "full")).toHaveLength(2000);
  });
});

test("an upload ends when its signal is aborted", async () => {
  const controller = new AbortController();
  const api = await startApi(() => controller.abort());
  const result = api.uploadPage({ ...context, signal: controller.signal }, upload);
  await expect(result).rejects.toMatchObject({ kind: "network" });
});

test("an upload reports its progress", async () => {
  const api = await startApi(
    respondWith(200, { ...key, remoteKey: "key", sha256: upload.fields.sha256 }),
  );
  const fractions: number[] = [];
  await api.uploadPage(context, { ...upload, onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions.at(-1)).toBe(1);
});
