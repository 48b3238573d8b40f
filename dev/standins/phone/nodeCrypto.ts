import { createHash, randomUUID } from "node:crypto";

import type { CryptoProvider } from "@/offline/ports";

export function computeSha256(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

export const nodeCrypto: CryptoProvider = {
  computeSha256: async (bytes) => computeSha256(bytes),
  createUuid: () => randomUUID(),
};
