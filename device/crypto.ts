import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

import type { CryptoProvider } from "@/offline/ports";

export const expoCrypto: CryptoProvider = {
  async computeSha256(bytes) {
    // The native modules accept a typed array only, although the signature allows an ArrayBuffer.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
  // Ids are compared as strings with the server's, which are lowercase.
  createUuid: () => randomUUID().toLowerCase(),
};
