import type { FastifyInstance, FastifyRequest } from "fastify";

import { findAccountByToken } from "@/server/auth/tokens";
import { RefusalError } from "@/server/http/errors";
import type { Office } from "@/server/office/office";
import type { ServerPorts } from "@/server/ports";

import { TOKEN_COOKIE } from "./cookies";
import { assertCsrfToken, deriveCsrfToken } from "./csrf";
import { readMultipartForm } from "./uploads";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Set on the office routes that accept a file. */
    maxUploadBytes?: number;
  }
}

const OFFICE_DECORATOR = "office";

export function getOffice(request: FastifyRequest): Office {
  return request.getDecorator<Office>(OFFICE_DECORATOR);
}

/** Requires an administrator's cookie on every route of `app`, and a CSRF token on every POST. */
export function requireAdministrator(app: FastifyInstance, { db, storage }: ServerPorts): void {
  app.decorateRequest(OFFICE_DECORATOR, null);

  app.addHook("onRequest", async (request) => {
    const token = request.cookies[TOKEN_COOKIE];
    const account = token && (await findAccountByToken(db, token, "office"));
    if (!account) throw new RefusalError("unauthenticated");
    const csrfToken = deriveCsrfToken(token);
    request.setDecorator<Office>(OFFICE_DECORATOR, { ...account, db, storage, csrfToken });
  });

  app.addHook("preValidation", async (request) => {
    if (request.method !== "POST") return;
    const { maxUploadBytes } = request.routeOptions.config;
    if (maxUploadBytes && request.isMultipart()) {
      request.body = await readMultipartForm(request, maxUploadBytes);
    }
    assertCsrfToken(request, request.cookies[TOKEN_COOKIE]);
  });
}
