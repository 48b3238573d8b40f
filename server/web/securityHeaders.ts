import type { FastifyHelmetOptions } from "@fastify/helmet";

/** `formTargets` are CSP sources, besides this server, that a form's response may redirect to. */
export function buildHelmetOptions(formTargets: readonly string[] = []) {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        scriptSrc: ["'self'"],
        imgSrc: ["'self'"],
        fontSrc: ["'self'"],
        connectSrc: ["'self'"],
        formAction: ["'self'", ...formTargets],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // With "no-referrer", browsers send `Origin: null` on form posts.
    referrerPolicy: { policy: "same-origin" },
    // buildServer sets this header on every HTTPS response.
    strictTransportSecurity: false,
  } satisfies FastifyHelmetOptions;
}
