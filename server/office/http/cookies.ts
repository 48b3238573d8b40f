import type { FastifyReply } from "fastify";

export const TOKEN_COOKIE = "sheaf_office";
/** A random value that the CSRF token of the sign-in forms is derived from. */
export const SIGN_IN_COOKIE = "sheaf_office_sign_in";
const NOTICE_COOKIE = "sheaf_office_notice";

const NOTICE_LIFETIME_SECONDS = 60;
/** Percent-encoding takes up to 12 bytes for a character, and a cookie holds 4096. */
const MAX_NOTICE_LENGTH = 320;

export interface Redirect {
  url: string;
  /** Shown once, at the top of the next page. */
  notice: string;
}

export function sendRedirect(reply: FastifyReply, { url, notice }: Redirect): FastifyReply {
  const value = [...notice].slice(0, MAX_NOTICE_LENGTH).join("");
  return reply
    .setCookie(NOTICE_COOKIE, value, { maxAge: NOTICE_LIFETIME_SECONDS })
    .redirect(url, 303);
}

export function consumeNotice(reply: FastifyReply): string | undefined {
  const notice = reply.request.cookies[NOTICE_COOKIE];
  if (notice) reply.clearCookie(NOTICE_COOKIE);
  return notice;
}
