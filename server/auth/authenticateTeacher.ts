import type { FastifyRequest } from "fastify";

import type { Database } from "@/server/db/tables";
import { RefusalError } from "@/server/http/errors";

import { type Account, findAccountByToken } from "./tokens";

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

export async function authenticateTeacher(db: Database, request: FastifyRequest): Promise<void> {
  const account = await findAccountByToken(db, getBearerToken(request), "app");
  if (!account) throw new RefusalError("unauthenticated");
  request.teacher = account;
}

/** Fails closed on a route that `authenticateTeacher` does not guard. */
export function getTeacher(request: FastifyRequest): Account {
  if (!request.teacher) throw new RefusalError("unauthenticated");
  return request.teacher;
}
