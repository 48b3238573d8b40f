import { createHmac, randomInt } from "node:crypto";

export const CODE_LIFETIME_MINUTES = 10;

export function generateCode(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join("");
}

/** Hashes only the digits of `code`, since people type it with spaces or in full-width forms. */
export function hashCode(challenge: string, code: string): string {
  const digits = code.normalize("NFKC").replace(/\D/g, "");
  return createHmac("sha256", challenge).update(digits).digest("base64url");
}
