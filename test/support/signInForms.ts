import { createHash, randomBytes } from "node:crypto";

import { APP_REDIRECT_URI } from "@/contract/auth";
import type { Mailbox } from "@/dev/services/mailbox";

import { sendRequest } from "./apiClient";

function readChallenge(page: string): string | undefined {
  return /name="challenge" value="(.*?)"/.exec(page)?.[1];
}

/** Drives the sign-in page's forms over HTTP, as one browser tab would. */
export function openSignIn(
  server: { url: string; mailbox: Mailbox },
  { redirectUri = APP_REDIRECT_URI, headers = {} } = {},
) {
  const codeVerifier = randomBytes(32).toString("base64url");
  const state = randomBytes(16).toString("base64url");
  const query = new URLSearchParams({
    redirect_uri: redirectUri,
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    state,
  });
  const pageUrl = `${server.url}/auth/sign-in?${query}`;
  const fields = { email: "", challenge: "" };

  async function submitEmail(email: string) {
    const response = await sendRequest(pageUrl, {
      method: "POST",
      headers,
      body: new URLSearchParams({ email }),
    });
    const page = response.body.toString();
    Object.assign(fields, { email, challenge: readChallenge(page) });
    return { ...response, page, challenge: fields.challenge };
  }

  async function submitCode(code: string) {
    const response = await sendRequest(`${server.url}/auth/sign-in/code?${query}`, {
      method: "POST",
      headers,
      body: new URLSearchParams({ ...fields, code }),
    });
    const page = response.body.toString();
    fields.challenge = readChallenge(page) ?? fields.challenge;
    const location = response.headers.get("location");
    const grant = location && new URL(location).searchParams.get("grant");
    return { ...response, page, location, grant };
  }

  async function requestCode(email: string) {
    await submitEmail(email);
    return server.mailbox.waitForCode(email.trim());
  }

  return {
    pageUrl,
    state,
    codeVerifier,
    submitEmail,
    submitCode,
    requestCode,
    proveEmail: async (email: string) => submitCode(await requestCode(email)),
    exchangeGrant: (grant: string | null, verifier = codeVerifier) =>
      sendRequest(`${server.url}/auth/session`, {
        method: "POST",
        headers,
        json: { grant, codeVerifier: verifier },
      }),
  };
}
