import type { FastifyPluginAsync, FastifyReply } from "fastify";

import { generateSecret } from "@/server/auth/secrets";
import { renderEmailPage } from "@/server/auth/signInPages";
import { type SignInFlow, submitCodeStep, submitEmailStep } from "@/server/auth/signInSteps";
import { issueToken } from "@/server/auth/tokens";
import { HOME_PATH, SIGN_IN_PATH } from "@/server/office/paths";
import type { ServerPorts } from "@/server/ports";
import { sendHtml } from "@/server/web/document";

import { SIGN_IN_COOKIE, TOKEN_COOKIE } from "./cookies";
import { assertCsrfToken, deriveCsrfToken, renderCsrfField } from "./csrf";

const CODE_PATH = `${SIGN_IN_PATH}/code`;
const NOT_RECOGNISED_MESSAGE =
  "Account not recognised. The office is for administrators. Teachers sign in to the Sheaf app.";

export const signInRoutes: FastifyPluginAsync<{ ports: ServerPorts }> = async (app, { ports }) => {
  function createFlow(reply: FastifyReply): SignInFlow {
    const secret = reply.request.cookies[SIGN_IN_COOKIE] || generateSecret();
    reply.setCookie(SIGN_IN_COOKIE, secret);
    return {
      ports,
      audience: "office",
      form: {
        emailUrl: SIGN_IN_PATH,
        codeUrl: CODE_PATH,
        headline: ["Sheaf for the", "school office."],
        hiddenFields: renderCsrfField(deriveCsrfToken(secret)),
      },
    };
  }

  app.addHook("preValidation", async (request) => {
    if (request.method === "POST") assertCsrfToken(request, request.cookies[SIGN_IN_COOKIE]);
  });

  app.get(SIGN_IN_PATH, (_request, reply) =>
    sendHtml(reply, renderEmailPage(createFlow(reply).form)),
  );

  app.post(SIGN_IN_PATH, (_request, reply) => submitEmailStep(createFlow(reply), reply));

  app.post(CODE_PATH, (_request, reply) => {
    const flow = createFlow(reply);
    return submitCodeStep(flow, reply, async (account) => {
      if (!account) {
        return sendHtml(reply, renderEmailPage(flow.form, { error: NOT_RECOGNISED_MESSAGE }), 403);
      }
      const token = await issueToken(ports.db, account.userId, "office");
      return reply.setCookie(TOKEN_COOKIE, token).redirect(HOME_PATH, 303);
    });
  });
};
