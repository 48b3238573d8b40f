import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { pageUploadSchema } from "@/contract/pages";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { buildServer } from "@/server/buildServer";

const PROXY_ADDRESS = "10.0.0.1";
const APP_ORIGIN = "https://app.example.org";
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({
    requireHttps: true,
    trustedProxies: [PROXY_ADDRESS],
    corsOrigins: [APP_ORIGIN],
  });
});
afterAll(() => server.stop());

/** Injects a request, without a socket, as the declared proxy would forward it. */
function injectRequest(
  url: string,
  { headers = {}, ...options }: Record<string, unknown> = {},
  app = server.app,
) {
  return app.inject({
    url,
    remoteAddress: PROXY_ADDRESS,
    headers: { "x-forwarded-proto": "https", ...headers },
    ...options,
  });
}

describe("HTTPS", () => {
  it("is accepted from the declared proxy, with HSTS", async () => {
    expect(await injectRequest("/ping")).toMatchObject({
      statusCode: 204,
      headers: { "strict-transport-security": "max-age=31536000" },
    });
  });

  it.each(["/ping", "/sessions", "/auth/sign-in", "/office", "/unknown"])(
    "is required for %s",
    async (url) => {
      expect(
        (await injectRequest(url, { headers: { "x-forwarded-proto": "http" } })).statusCode,
      ).toBe(403);
    },
  );

  it("is not taken on the word of an undeclared peer", async () => {
    expect((await injectRequest("/ping", { remoteAddress: "10.0.0.2" })).json().code).toBe(
      "https_required",
    );
  });

  it.each(["/health", "/ready"])("is not required for the %s probe", async (url) => {
    expect((await injectRequest(url, { remoteAddress: "10.0.0.2" })).json()).toEqual({
      status: "ok",
    });
  });
});

describe("CORS", () => {
  it("lets a listed origin read a refusal and its ETag", async () => {
    expect(await injectRequest("/sessions", { headers: { origin: APP_ORIGIN } })).toMatchObject({
      statusCode: 401,
      headers: {
        "access-control-allow-origin": APP_ORIGIN,
        "access-control-expose-headers": expect.stringContaining("ETag"),
      },
    });
  });

  it("answers a preflight without a token", async () => {
    const headers = { origin: APP_ORIGIN, "access-control-request-method": "DELETE" };
    expect(await injectRequest("/auth/session", { method: "OPTIONS", headers })).toMatchObject({
      statusCode: 204,
      headers: { "access-control-allow-methods": expect.stringContaining("DELETE") },
    });
  });

  it("allows no other origin", async () => {
    const { headers } = await injectRequest("/ping", {
      headers: { origin: "https://other.example" },
    });
    expect(headers).not.toHaveProperty("access-control-allow-origin");
  });
});

describe("errors", () => {
  it.each([
    ["/unknown", "not_found"],
    ["/sessions/%zz", "invalid_request"],
  ])("%s gets the refusal %s", async (url, code) => {
    expect((await injectRequest(url)).json().code).toBe(code);
  });

  it.each([
    ["22P02", sql`select ${"Zoë Fischer"}::uuid`],
    ["23502", sql`insert into students (display_name) values (${"Zoë Fischer"})`],
  ])(
    "database error %s reaches neither response nor log with its values",
    async (sqlState, query) => {
      let log = "";
      const app = buildServer({
        ...server.ports,
        log: { level: "info", stream: { write: (line) => (log += line) } },
      });
      app.get("/failing", () => query.execute(server.db));

      const response = await injectRequest("/failing", {}, app);
      expect(response.json().code).toBe("internal_error");
      expect(log).toContain(sqlState);
      expect(log + response.body).not.toContain("Fischer");
    },
  );
});

describe("the OpenAPI document", () => {
  it("lists the API's paths and no web page", async () => {
    expect(Object.keys((await injectRequest("/openapi.json")).json().paths).sort()).toEqual([
      "/auth/session",
      "/health",
      "/ping",
      "/ready",
      "/sessions",
      "/sessions/{sessionId}",
      "/sessions/{sessionId}/pages/{captureId}/image",
      "/sessions/{sessionId}/pages/{captureId}/marks/{mark}",
      "/sessions/{sessionId}/students/{studentId}/absences/{markId}",
      "/sessions/{sessionId}/students/{studentId}/pages",
    ]);
  });

  it("takes the upload's parts from the contract", async () => {
    const { paths } = (await injectRequest("/openapi.json")).json();
    const { content } = paths["/sessions/{sessionId}/students/{studentId}/pages"].post.requestBody;
    expect(Object.keys(content["multipart/form-data"].schema.properties)).toEqual([
      ...Object.keys(pageUploadSchema.shape),
      "file",
    ]);
  });
});
