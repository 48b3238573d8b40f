// Each fixture is a server's database and media as one release stored them.
import { readdirSync, readFileSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { Readable } from "node:stream";

import { sql } from "kysely";
import { Client } from "pg";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { verifyMedia } from "@/server/storage/verifyMedia";
import { buildUploadForm, computeSha256, createJpeg, sendRequest } from "@/test/support/apiClient";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/server");
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY)
  .filter((name) => name.endsWith(".sql"))
  .map((name) => path.basename(name, ".sql"));

describe.each(FIXTURE_NAMES)("a database saved at migration %s", (name) => {
  const readFixture = (extension: string) =>
    readFileSync(path.join(FIXTURE_DIRECTORY, name + extension), "utf8");
  const saved = JSON.parse(readFixture(".json"));
  const [session] = saved.sessions;
  const [student] = session.students;
  let server: TestServer;
  let freshColumns: unknown[];

  async function listColumns() {
    const { rows } = await sql`
      select table_name, column_name, udt_name, is_nullable from information_schema.columns
      where table_schema = 'public' order by 1, 2
    `.execute(server.db);
    return rows;
  }

  async function restoreFixture() {
    const client = new Client(server.databaseUrl);
    await client.connect();
    await client.query(`drop schema public cascade; create schema public; ${readFixture(".sql")}`);
    await client.end();

    for (const [key, content] of Object.entries<string>(saved.objects)) {
      const filePath = path.join(server.mediaDirectory, key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, "base64");
    }
  }

  function callApi(apiPath: string, init = {}) {
    return sendRequest(server.url + apiPath, { token: saved.token, ...init });
  }

  beforeAll(async () => {
    server = await startTestServer();
    freshColumns = await listColumns();
    await server.restart(restoreFixture);
  });
  afterAll(() => server.stop());

  it("migrates to the same columns as a new database", async () => {
    expect(await listColumns(), "an existing migration was edited").toEqual(freshColumns);
  });

  it("keeps every row", async () => {
    for (const [table, rowCount] of Object.entries<number>(saved.rowCounts)) {
      const { rows } = await sql`select from ${sql.table(table)}`.execute(server.db);
      expect(rows.length, table).toBeGreaterThanOrEqual(rowCount);
    }
  });

  it("keeps every stored object attached to its row", async () => {
    const checks = await Readable.from(verifyMedia(server.db, server.storage)).toArray();
    const intactKeys = checks
      .filter(({ state }) => state === "intact")
      .map(({ storageKey }) => storageKey);
    expect(intactKeys).toEqual(expect.arrayContaining(Object.keys(saved.objects)));
  });

  it("shows a phone that is still signed in the same sessions", async () => {
    expect((await callApi("/sessions")).body.sessions).toMatchObject(saved.sessions);
  });

  it("serves a saved page", async () => {
    const [page] = student.pages;
    const { body } = await callApi(`/sessions/${session.id}/pages/${page.id}/image`);
    expect(computeSha256(body)).toBe(page.sha256);
  });

  it("applies saved supersedes and marks to pages that were still unsent", async () => {
    const pagesPath = `/sessions/${session.id}/students/${student.id}/pages`;
    for (const captureId of saved.unsentCaptureIds) {
      await callApi(pagesPath, {
        method: "POST",
        body: buildUploadForm(await createJpeg(), { captureId }),
      });
      expect((await callApi(pagesPath)).body.pages).toContainEqual(
        expect.objectContaining({ id: captureId, isActive: false }),
      );
    }
  });
});
