import formbody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import type { FastifyPluginAsync } from "fastify";

import { signInRoutes } from "@/server/auth/signInRoutes";
import { officeRoutes } from "@/server/office/officeRoutes";
import type { ServerPorts } from "@/server/ports";

import { assetRoutes } from "./assetRoutes";
import { buildHelmetOptions } from "./securityHeaders";

/** Everything that a browser shows: the app's sign-in page and the office. */
export const webRoutes: FastifyPluginAsync<{ ports: ServerPorts }> = async (app, { ports }) => {
  await app.register(helmet, buildHelmetOptions());
  await app.register(formbody);

  await app.register(assetRoutes);
  await app.register(signInRoutes, { ports });
  await app.register(officeRoutes, { ports });
};
