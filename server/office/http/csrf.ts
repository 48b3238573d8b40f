import { timingSafeEqual } from "node:crypto";

import type { FastifyRequest } from "fastify";

import { hashSecret } from "@/server/auth/secrets";
import { type Html, html } from "@/server/web/html";

import { readFormValues } from "./formValues";
import { RequestRefusedError } from "./requestRefusedError";

export const CSRF_FIELD = "csrfToken";

/** `secret` is the value of an HttpOnly cookie, so another site cannot compute the token. */
export function deriveCsrfToken(secret: string): string {
  return hashSecret(`csrf ${secret}`);
}

export function renderCsrfField(csrfToken: string): Html {
  return html`<input type="hidden" name="${CSRF_FIELD}" value="${csrfToken}" />`;
}

export function assertCsrfToken(request: FastifyRequest, secret: string | undefined): void {
  const expected = Buffer.from(deriveCsrfToken(secret ?? ""));
  const actual = Buffer.from(String(readFormValues(request)[CSRF_FIELD]));
  if (secret && actual.length === expected.length && timingSafeEqual(actual, expected)) return;
  throw new RequestRefusedError(
    403,
    "This form is out of date, so nothing was changed. Go back, reload the page and try again.",
  );
}
