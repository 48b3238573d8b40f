import ipaddr from "ipaddr.js";

import type { RateLimit } from "./rateLimits";

// A whole staff room shares one IP address, so the limit per network is wide. The limit per e-mail
// exceeds what one network may spend, so one stranger elsewhere cannot exhaust it.
export const SIGN_IN_LIMITS = {
  mail: { perEmailAndNetwork: 5, perEmail: 15, emailWindowSeconds: 15 * 60, perNetwork: 500 },
  guess: { perEmailAndNetwork: 20, perEmail: 60, emailWindowSeconds: 12 * 3600, perNetwork: 1500 },
};
const NETWORK_WINDOW_SECONDS = 15 * 60;

type SignInAction = keyof typeof SIGN_IN_LIMITS;

/** An IPv4 address, or the /64 prefix of an IPv6 address, since one host can use all of a /64. */
function getNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return "unknown";
  return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}

/** The limits on `action`, in the order in which they are consumed. */
export function getSignInLimits(action: SignInAction, email: string, ip: string) {
  const { perEmailAndNetwork, perEmail, emailWindowSeconds, perNetwork } = SIGN_IN_LIMITS[action];
  const network = getNetwork(ip);
  return {
    emailAndNetwork: {
      key: `${action} ${email} ${network}`,
      maxHits: perEmailAndNetwork,
      windowSeconds: emailWindowSeconds,
    },
    network: {
      key: `${action} ${network}`,
      maxHits: perNetwork,
      windowSeconds: NETWORK_WINDOW_SECONDS,
    },
    email: { key: `${action} ${email}`, maxHits: perEmail, windowSeconds: emailWindowSeconds },
  } satisfies Record<string, RateLimit>;
}
