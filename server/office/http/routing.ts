import type { Readable } from "node:stream";

import formatContentDisposition from "content-disposition";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";

import { createNotFoundError, type Office } from "@/server/office/office";
import { type OfficePage, renderOfficePage } from "@/server/office/ui/layout";
import { sendHtml } from "@/server/web/document";

import { getOffice } from "./authentication";
import { consumeNotice, type Redirect, sendRedirect } from "./cookies";
import { FormError, type FormState, type FormValues, readFormValues } from "./formValues";

export interface Download {
  fileName: string;
  contentType: string;
  body: Uint8Array | Readable | string;
}

export interface FormRoute<Subject> {
  maxUploadBytes?: number;
  /** Rejects with `not_found` unless what the URL names belongs to the school. */
  load(office: Office, request: FastifyRequest): Promise<Subject>;
  /** `submitted` is present when the form is shown again after a `FormError`. */
  render(office: Office, subject: NoInfer<Subject>, submitted?: FormState): OfficePage;
  submit(office: Office, subject: Subject, values: FormValues): Promise<Redirect | Download>;
}

const idSchema = z.guid().toLowerCase();

export function readIdParam(request: FastifyRequest, name: string): string {
  const { data: id } = idSchema.safeParse((request.params as FormValues)[name]);
  if (id === undefined) throw createNotFoundError();
  return id;
}

export function sendPage(reply: FastifyReply, page: OfficePage, statusCode = 200): FastifyReply {
  const document = renderOfficePage(getOffice(reply.request), page, consumeNotice(reply));
  return sendHtml(reply, document, statusCode);
}

export function sendDownload(
  reply: FastifyReply,
  { fileName, contentType, body }: Download,
): FastifyReply {
  // The default fallback is Latin-1, which browsers decode in different ways.
  const fallback = fileName.replace(/[^\x20-\x7E]/gu, "_");
  const disposition = formatContentDisposition(fileName, { fallback });
  return reply.type(contentType).header("content-disposition", disposition).send(body);
}

export function registerPage(
  app: FastifyInstance,
  path: string,
  loadPage: (office: Office, request: FastifyRequest) => Promise<OfficePage>,
): void {
  app.get(path, async (request, reply) =>
    sendPage(reply, await loadPage(getOffice(request), request)),
  );
}

/** Registers the POST behind a single button. */
export function registerAction(
  app: FastifyInstance,
  path: string,
  runAction: (office: Office, request: FastifyRequest) => Promise<Redirect>,
): void {
  app.post(path, async (request, reply) =>
    sendRedirect(reply, await runAction(getOffice(request), request)),
  );
}

/** Registers GET, which shows a form, and POST, which submits it. */
export function registerForm<Subject>(
  app: FastifyInstance,
  path: string,
  route: FormRoute<Subject>,
): void {
  registerPage(app, path, async (office, request) =>
    route.render(office, await route.load(office, request)),
  );

  app.post(path, { config: { maxUploadBytes: route.maxUploadBytes } }, async (request, reply) => {
    const office = getOffice(request);
    const subject = await route.load(office, request);
    const values = readFormValues(request);
    try {
      const result = await route.submit(office, subject, values);
      return "url" in result ? sendRedirect(reply, result) : sendDownload(reply, result);
    } catch (error) {
      if (!(error instanceof FormError)) throw error;
      return sendPage(reply, route.render(office, subject, { values, errors: error.errors }), 422);
    }
  });
}
