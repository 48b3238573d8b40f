import cors from "@fastify/cors";
import swagger from "@fastify/swagger";
import type { FastifyPluginAsync } from "fastify";

import { createTeacherAuthenticator } from "@/server/auth/authenticateTeacher";
import { tokenRoutes } from "@/server/auth/tokenRoutes";
import { markRoutes } from "@/server/pages/markRoutes";
import { pageRoutes } from "@/server/pages/pageRoutes";
import type { ServerPorts } from "@/server/ports";
import { sessionRoutes } from "@/server/sessions/sessionRoutes";
import { uploadRoutes } from "@/server/uploads/uploadRoutes";

import { healthRoutes } from "./healthRoutes";
import { OPENAPI_OPTIONS } from "./openApi";

const teacherRoutes: FastifyPluginAsync<{ ports: ServerPorts }> = async (app, { ports }) => {
  app.addHook("onRequest", createTeacherAuthenticator(ports.db));
  await app.register(sessionRoutes, { ports });
  await app.register(uploadRoutes, { ports });
  await app.register(pageRoutes, { ports });
  await app.register(markRoutes, { ports });
};

/** The JSON API that phones use. */
export const apiRoutes: FastifyPluginAsync<{ ports: ServerPorts }> = async (app, { ports }) => {
  const { corsOrigins } = ports.settings;
  if (corsOrigins.length > 0) {
    await app.register(cors, {
      origin: [...corsOrigins],
      methods: ["GET", "HEAD", "POST", "PUT", "DELETE"],
      exposedHeaders: ["ETag", "Retry-After", "Date"],
      maxAge: 3600,
    });
  }

  await app.register(swagger, OPENAPI_OPTIONS);
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());

  await app.register(healthRoutes, { ports });
  await app.register(tokenRoutes, { ports });
  await app.register(teacherRoutes, { ports });
};
