import type { FastifyRequest } from "fastify";

import { batchQuery } from "@/server/db/batchQuery";
import type { Database } from "@/server/db/tables";
import { RefusalError } from "@/server/http/errors";

import { type Account, findAccountsByTokens } from "./tokens";

declare module "fastify" {
  interface FastifyRequest {
    teacher: Account | null;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (token === undefined) throw new RefusalError("unauthenticated");
  return token;
}

/** Returns an `onRequest` hook that requires a teacher's bearer token. */
export function createTeacherAuthenticator(db: Database) {
  const findAccount = batchQuery((tokens: readonly string[]) =>
    findAccountsByTokens(db, tokens, "app"),
  );

  return async function authenticateTeacher(request: FastifyRequest): Promise<void> {
    const account = await findAccount(getBearerToken(request));
    if (!account) throw new RefusalError("unauthenticated");
    request.teacher = account;
  };
}

/** Fails closed on a route that the authenticator does not guard. */
export function getTeacher(request: FastifyRequest): Account {
  if (!request.teacher) throw new RefusalError("unauthenticated");
  return request.teacher;
}
