import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { type SignInQuery, signInQuerySchema } from "@/contract/auth";
import { prepareErrorReply } from "@/server/http/errors";
import type { ServerPorts } from "@/server/ports";
import { sendHtml } from "@/server/web/document";
import { buildHelmetOptions } from "@/server/web/securityHeaders";

import { issueGrant } from "./grants";
import { renderEmailPage, renderSignInProblem } from "./signInPages";
import { type SignInFlow, submitCodeStep, submitEmailStep } from "./signInSteps";

const EMAIL_ROUTE = "/auth/sign-in";
const CODE_ROUTE = "/auth/sign-in/code";

/** The origin of a web address, or the scheme of an app address. */
function toCspSource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === "null" ? protocol : origin;
}

/** The page that the app opens in the system browser. It sets no cookie. */
export const signInRoutes: FastifyPluginAsyncZod<{ ports: ServerPorts }> = async (
  app,
  { ports },
) => {
  const { redirectUris } = ports.settings;

  const routeOptions = {
    schema: {
      querystring: signInQuerySchema.refine((query) => redirectUris.includes(query.redirect_uri)),
    },
    helmet: {
      // Browsers apply form-action to the redirect that follows a form post.
      ...buildHelmetOptions([...new Set(redirectUris.map(toCspSource))]),
      // As a popup, the page must keep its opener to hand back the result.
      crossOriginOpenerPolicy: false,
    },
  };

  function buildFlow(query: SignInQuery): SignInFlow {
    const search = new URLSearchParams(query);
    return {
      ports,
      audience: "app",
      form: {
        emailUrl: `${EMAIL_ROUTE}?${search}`,
        codeUrl: `${CODE_ROUTE}?${search}`,
        headline: ["Sign in with your", "school account."],
      },
    };
  }

  app.setErrorHandler((error, _request, reply) => {
    const { status, message } = prepareErrorReply(error, reply);
    const problem = status < 500 ? "This sign-in link is not valid" : message;
    sendHtml(reply, renderSignInProblem(problem), status);
  });

  app.get(EMAIL_ROUTE, routeOptions, (request, reply) =>
    sendHtml(reply, renderEmailPage(buildFlow(request.query).form)),
  );

  app.post(EMAIL_ROUTE, routeOptions, (request, reply) =>
    submitEmailStep(buildFlow(request.query), reply),
  );

  app.post(CODE_ROUTE, routeOptions, ({ query }, reply) =>
    submitCodeStep(buildFlow(query), reply, async (account) => {
      const target = new URL(query.redirect_uri);
      target.searchParams.set("state", query.state);
      if (account) {
        const grant = await issueGrant(ports.db, account.userId, query.code_challenge);
        target.searchParams.set("grant", grant);
      } else {
        target.searchParams.set("error", "account_not_recognised");
      }
      return reply.redirect(target.href, 303);
    }),
  );
};
