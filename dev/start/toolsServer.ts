import { fastify } from "fastify";
import { z } from "zod";

import type { MailboxMessage } from "@/dev/services/mailbox";
import { MAX_PAGE_COUNT } from "@/rules/marker";

import { SAMPLE_KINDS } from "./sampleKinds";
import { renderSamplePhoto } from "./samplePhoto";

const LISTED_MESSAGE_COUNT = 3;

const sampleQuerySchema = z.object({
  kind: z.enum(SAMPLE_KINDS),
  pageNo: z.coerce.number().int().min(1).max(MAX_PAGE_COUNT),
  bookletNo: z.coerce.number().int().min(1),
});

interface ToolsServerOptions {
  appOrigin: string;
  messages: readonly MailboxMessage[];
}

/** Serves the tray's sample photos and mailbox on a free loopback port. */
export async function startToolsServer({ appOrigin, messages }: ToolsServerOptions) {
  const app = fastify({ forceCloseConnections: true });
  app.addHook("onRequest", async (_request, reply) => {
    reply.header("access-control-allow-origin", appOrigin);
  });
  app.get("/messages", async () => messages.slice(-LISTED_MESSAGE_COUNT).reverse());
  app.get("/sample", async (request, reply) => {
    const { kind, pageNo, bookletNo } = sampleQuerySchema.parse(request.query);
    return reply.type("image/jpeg").send(await renderSamplePhoto(kind, pageNo, bookletNo));
  });

  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  return { url, stop: () => app.close() };
}
