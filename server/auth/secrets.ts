import { createHash, randomBytes } from "node:crypto";

export function generateSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** base64url(SHA-256(secret)). A 256-bit secret needs no salt or key stretching. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}
