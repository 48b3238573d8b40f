import type { SecretStore } from "@/offline/ports";

/** Replaces expo-secure-store, which has no web implementation, with localStorage. */
export function createBrowserSecretStore(namespace: string): SecretStore {
  return {
    getSecret: async (key) => localStorage.getItem(`${namespace}/${key}`),
    setSecret: async (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
    deleteSecret: async (key) => localStorage.removeItem(`${namespace}/${key}`),
  };
}
