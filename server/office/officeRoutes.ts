import cookie from "@fastify/cookie";
import multipart from "@fastify/multipart";
import type { FastifyPluginAsync } from "fastify";

import type { ServerPorts } from "@/server/ports";

import { classRoutes } from "./classes/classRoutes";
import { examRoutes } from "./exams/examRoutes";
import { exportRoutes } from "./exports/exportRoutes";
import { requireAdministrator } from "./http/authentication";
import { sendErrorPage } from "./http/errorPage";
import { signInRoutes } from "./http/signInRoutes";
import { createNotFoundError } from "./office";
import { HOME_PATH } from "./paths";
import { peopleRoutes } from "./people/peopleRoutes";
import { printRoutes } from "./printing/printRoutes";
import { schoolRoutes } from "./school/schoolRoutes";
import { scriptRoutes } from "./scripts/scriptRoutes";
import { sessionRoutes } from "./sessions/sessionRoutes";
import { assetRoutes } from "./ui/assets";

const administratorRoutes: FastifyPluginAsync<{ ports: ServerPorts }> = async (app, { ports }) => {
  requireAdministrator(app, ports);

  await app.register(sessionRoutes);
  await app.register(scriptRoutes);
  await app.register(printRoutes);
  await app.register(exportRoutes);
  await app.register(classRoutes);
  await app.register(examRoutes);
  await app.register(peopleRoutes);
  await app.register(schoolRoutes);

  app.get(`${HOME_PATH}/*`, async (request, reply) => {
    if (request.url !== `${HOME_PATH}/`) throw createNotFoundError();
    return reply.redirect(HOME_PATH);
  });
};

/** The school office's pages. The parent scope provides the CSP and parses URL-encoded forms. */
export const officeRoutes: FastifyPluginAsync<{ ports: ServerPorts }> = async (app, { ports }) => {
  const secure = ports.settings.requireHttps;
  await app.register(cookie, {
    parseOptions: { path: HOME_PATH, httpOnly: true, sameSite: "lax", secure },
  });
  await app.register(multipart, { throwFileSizeLimit: false });
  app.removeContentTypeParser(["application/json", "text/plain"]);
  app.setErrorHandler(sendErrorPage);

  await app.register(assetRoutes);
  await app.register(signInRoutes, { ports });
  await app.register(administratorRoutes, { ports });
};
