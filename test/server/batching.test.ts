import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { findAccountsByTokens } from "@/server/auth/tokens";
import { batchQuery } from "@/server/db/batchQuery";
import { createSessionAuthorizer } from "@/server/sessions/sessionAccess";
import { UnknownOutcomeError } from "@/server/unavailableError";
import { createTeacherClient, type TeacherClient } from "@/test/support/apiClient";

describe("batchQuery", () => {
  /** Calls a batched doubling query with 1, 2 and 3. A batch that contains 2 throws `error`. */
  async function runBatchedCalls(error?: Error) {
    let queryCount = 0;
    const doubleValue = batchQuery(async (inputs: readonly number[]) => {
      queryCount += 1;
      if (error && inputs.includes(2)) throw error;
      return inputs.map((input) => input * 2);
    });
    const results = await Promise.all(
      [1, 2, 3].map((input) => doubleValue(input).catch((reason) => reason)),
    );
    return { results, queryCount };
  }

  it("answers parallel calls with one query", async () => {
    expect(await runBatchedCalls()).toEqual({ results: [2, 4, 6], queryCount: 1 });
  });

  it("fails only the call whose input is bad", async () => {
    const error = new Error("constraint violated");
    expect((await runBatchedCalls(error)).results).toEqual([2, error, 6]);
  });

  it("does not repeat a query whose outcome is unknown", async () => {
    const error = new UnknownOutcomeError("database", null);
    expect(await runBatchedCalls(error)).toEqual({ results: [error, error, error], queryCount: 1 });
  });
});

describe("requests of two teachers in one batch", () => {
  let server: TestServer;
  let first: TeacherClient;
  let second: TeacherClient;

  beforeAll(async () => {
    server = await startTestServer();
    first = await createTeacherClient(server, { pageCount: 1 });
    second = await createTeacherClient(server, { pageCount: 2 });
  });
  afterAll(() => server.stop());

  it("each get their own account", async () => {
    const accounts = await findAccountsByTokens(
      server.db,
      [second.token, "unknown", first.token],
      "app",
    );
    expect(accounts.map((account) => account?.userId)).toEqual([
      second.teacher.id,
      undefined,
      first.teacher.id,
    ]);
  });

  it("do not share access to a session or a student", async () => {
    const authorizeSession = createSessionAuthorizer(server.db);
    const tryAccess = (
      { teacher }: TeacherClient,
      { session }: TeacherClient,
      { studentId }: TeacherClient,
    ) =>
      authorizeSession(teacher.id, { sessionId: session.id, studentId }).catch(
        (error) => error.code,
      );

    const results = await Promise.all([
      tryAccess(first, first, first),
      tryAccess(second, second, second),
      tryAccess(first, second, second),
      tryAccess(first, first, second),
    ]);
    expect(results).toMatchObject([
      { pageCount: 1 },
      { pageCount: 2 },
      "session_not_assigned",
      "student_not_in_class",
    ]);
  });
});
