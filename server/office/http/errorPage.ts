import { mdiAlertCircleOutline } from "@mdi/js";
import type { FastifyReply, FastifyRequest } from "fastify";

import type { RefusalCode } from "@/contract/refusals";
import { prepareErrorReply } from "@/server/http/errors";
import { HOME_PATH, SIGN_IN_PATH } from "@/server/office/paths";
import { renderAssetTags } from "@/server/office/ui/assets";
import { renderIcon } from "@/server/office/ui/widgets";
import { renderDocument, sendHtml } from "@/server/web/document";
import { html } from "@/server/web/html";

import { RequestRefusedError } from "./requestRefusedError";

const ADVICE: Partial<Record<RefusalCode, string>> = {
  not_found: "There is no such page in your school. Check the address.",
  too_large: "Nothing was saved. Go back and choose a smaller file.",
};

export function sendErrorPage(
  error: unknown,
  _request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = prepareErrorReply(error, reply);
  if (refusal.code === "unauthenticated") return reply.redirect(SIGN_IN_PATH, 303);

  const refused = error instanceof RequestRefusedError ? error : undefined;
  const title = refused ? "That could not be done" : refusal.message;
  const advice = refused?.message ?? ADVICE[refusal.code] ?? "Go back and try again in a moment.";
  const body = html`<main class="empty-state error-page">
    ${renderIcon(mdiAlertCircleOutline)}
    <h1>${title}</h1>
    <p class="muted">${advice}</p>
    <a class="button primary" href="${refused?.returnUrl ?? HOME_PATH}">Back to the office</a>
  </main>`;
  // A download may have failed before its first byte.
  reply.removeHeader("content-disposition");
  return sendHtml(
    reply,
    renderDocument({ title, head: renderAssetTags(), body }),
    refused?.statusCode ?? refusal.status,
  );
}
