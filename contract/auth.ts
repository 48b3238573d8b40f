import { z } from "zod";

/** Where sign-in returns to in the released app. */
export const APP_REDIRECT_URI = "sheaf://sign-in";

/**
 * Query of `GET /auth/sign-in`. The page redirects to `redirect_uri` with `state` and either
 * `grant` or `error=account_not_recognised`.
 */
export const signInQuerySchema = z.object({
  redirect_uri: z.string().max(500),
  /** base64url(SHA-256(codeVerifier)), as in RFC 7636. */
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  state: z.string().regex(/^[\w-]{16,128}$/),
});
export type SignInQuery = z.infer<typeof signInQuerySchema>;

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  schoolId: z.string(),
  role: z.literal("teacher"),
});
export type User = z.infer<typeof userSchema>;

export const schoolSchema = z.object({ id: z.string(), name: z.string() });
export type School = z.infer<typeof schoolSchema>;

/** Body of `POST /auth/session`. */
export const grantExchangeSchema = z.object({
  grant: z.string().min(1).max(200),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
export type GrantExchange = z.infer<typeof grantExchangeSchema>;

/** Response of `POST /auth/session`. `DELETE /auth/session` revokes the token. */
export const credentialsSchema = z.object({
  token: z.string(),
  user: userSchema,
  school: schoolSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;
