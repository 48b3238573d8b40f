import type { Credentials, SignInQuery } from "@/contract/auth";
import { ApiError } from "@/offline/api";
import type { CryptoProvider, OfflinePorts } from "@/offline/ports";
import type { SignInError } from "@/offline/types";

const PENDING_SIGN_IN_KEY = "sheaf.pendingSignIn";

interface PendingSignIn {
  state: string;
  codeVerifier: string;
}

/**
 * Starts a PKCE exchange. The verifier is stored, because Android may kill the app while the
 * teacher reads the code in their mail.
 */
export async function beginSignIn(ports: OfflinePorts): Promise<SignInQuery> {
  const { crypto, secrets, signInBrowser } = ports;
  const pending: PendingSignIn = {
    state: crypto.createUuid(),
    codeVerifier: crypto.createUuid() + crypto.createUuid() + crypto.createUuid(),
  };
  await secrets.setSecret(PENDING_SIGN_IN_KEY, JSON.stringify(pending));
  return {
    redirect_uri: signInBrowser.redirectUri,
    state: pending.state,
    code_challenge: await computeCodeChallenge(crypto, pending.codeVerifier),
  };
}

/**
 * Exchanges the grant in `redirectUrl`. Resolves to null if the URL does not answer the pending
 * sign-in: a forged link, or the second delivery of one redirect.
 */
export async function completeSignIn(
  { api, secrets }: OfflinePorts,
  redirectUrl: string,
): Promise<Credentials | null> {
  const secret = await secrets.getSecret(PENDING_SIGN_IN_KEY);
  if (secret === null || !URL.canParse(redirectUrl)) return null;
  const { state, codeVerifier }: PendingSignIn = JSON.parse(secret);
  const { searchParams } = new URL(redirectUrl);
  if (searchParams.get("state") !== state) return null;

  await secrets.deleteSecret(PENDING_SIGN_IN_KEY);
  const grant = searchParams.get("grant");
  if (grant === null) {
    throw new ApiError("refused", "The redirect has no grant", searchParams.get("error"));
  }
  return api.exchangeGrant({ grant, codeVerifier });
}

export function classifySignInError(error: unknown): SignInError {
  if (!(error instanceof ApiError)) return "storage";
  if (error.kind === "network" || error.kind === "transient") return "no_connection";
  return error.code === "account_not_recognised" ? "account_not_recognised" : "expired";
}

/** Returns base64url(SHA-256(codeVerifier)), as in RFC 7636. */
export async function computeCodeChallenge(
  crypto: Pick<CryptoProvider, "computeSha256">,
  codeVerifier: string,
): Promise<string> {
  const hex = await crypto.computeSha256(new TextEncoder().encode(codeVerifier));
  const binary = hex.replace(/../g, (pair) => String.fromCharCode(parseInt(pair, 16)));
  return btoa(binary).replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}
