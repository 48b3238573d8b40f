import { expect, it, onTestFinished } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { seedDemoSchool } from "@/dev/demo/seedDemoSchool";
import {
  checkPostgres,
  createDatabaseIfMissing,
  createTemporaryDatabase,
  getDatabaseUrl,
} from "@/dev/services/postgres";
import { startTestServer } from "@/dev/services/testServer";
import { migrateDatabase } from "@/server/db/migrate";
import { openDatabase } from "@/server/db/openDatabase";
import { sendRequest } from "@/test/support/apiClient";
import { startTcpProxy } from "@/test/support/tcpProxy";

it("seeds the demo school once, however often it runs", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await seedDemoSchool(server.db);
  await seedDemoSchool(server.db);

  const token = await server.createToken(DEMO_USERS.teacher.id);
  const { sessions } = (await sendRequest(`${server.url}/sessions`, { token })).body;
  expect(sessions.map(({ exam, students }) => [exam.paperCode, students.length])).toEqual([
    ["MTH7B2", 35],
    ["ENG7A1", 27],
    ["SCI9C4", 12],
  ]);
});

it("names the fix when PostgreSQL does not answer", async () => {
  const proxy = await startTcpProxy(getDatabaseUrl(), 5432);
  onTestFinished(proxy.stop);
  proxy.setMode("reset");
  await expect(checkPostgres(proxy.url)).rejects.toThrow(/does not answer.*export DATABASE_URL=/s);
});

it("creates a missing database and leaves an existing one alone", async () => {
  const database = await createTemporaryDatabase();
  const db = openDatabase(database.url, { queryTimeoutMs: 0 });
  onTestFinished(() => db.destroy().then(database.drop));
  await database.drop();

  await createDatabaseIfMissing(database.url);
  await migrateDatabase(db);
  await createDatabaseIfMissing(database.url);
  expect(await db.selectFrom("schools").select("id").execute()).toEqual([]);
});
