import { createStore, del, get, keys, set } from "idb-keyval";

import type { FileStore } from "@/offline/ports";

export interface BrowserFileStore extends FileStore {
  readBlob: (path: string) => Promise<Blob>;
}

/** Replaces expo-file-system, which has no web implementation, with IndexedDB. */
export function createBrowserFileStore(databaseName: string): BrowserFileStore {
  const store = createStore(databaseName, "files");
  const objectUrls = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error(`ENOENT: no file at "${path}"`);
    return blob;
  }

  function revokeObjectUrl(path: string): void {
    const url = objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }

  return {
    readBlob,
    async writeFile(path, bytes) {
      await set(path, new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), store);
      revokeObjectUrl(path);
    },
    readFile: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    hasFile: async (path) => (await get(path, store)) !== undefined,
    async deleteFile(path) {
      await del(path, store);
      revokeObjectUrl(path);
    },
    listFiles: () => keys<string>(store),
    async getUri(path) {
      const blob = await readBlob(path);
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
