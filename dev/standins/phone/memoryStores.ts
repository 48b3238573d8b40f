import type { FileStore, SecretStore } from "@/offline/ports";

export const AMPLE_FREE_BYTES = 8 * 1024 ** 3;

/** Free space is set by the test, and writes do not change it. */
export interface Disk {
  freeBytes: number;
}

export interface MemoryFileStore extends FileStore {
  readonly contents: Map<string, Uint8Array>;
  /** iOS changes this on an app update. */
  rootUri: string;
}

export function createMemoryFileStore(
  disk: Disk = { freeBytes: AMPLE_FREE_BYTES },
): MemoryFileStore {
  const contents = new Map<string, Uint8Array>();
  const store: MemoryFileStore = {
    contents,
    rootUri: "file:///container/",
    async writeFile(path, bytes) {
      // As on a real disk, a write that does not fit leaves a partial file.
      contents.set(path, bytes.subarray(0, disk.freeBytes));
      if (bytes.length > disk.freeBytes) throw new Error(`ENOSPC: cannot write "${path}"`);
    },
    async readFile(path) {
      const bytes = contents.get(path);
      if (!bytes) throw new Error(`ENOENT: cannot read "${path}"`);
      return bytes;
    },
    hasFile: async (path) => contents.has(path),
    deleteFile: async (path) => void contents.delete(path),
    listFiles: async () => [...contents.keys()],
    getUri: async (path) => store.rootUri + path,
    getFreeBytes: async () => disk.freeBytes,
  };
  return store;
}

export interface MemorySecretStore extends SecretStore {
  readonly contents: Map<string, string>;
  /** As after a reboot, before the first unlock. */
  isLocked: boolean;
}

export function createMemorySecretStore(): MemorySecretStore {
  function getUnlockedContents() {
    if (store.isLocked) throw new Error("The keychain is locked");
    return store.contents;
  }
  const store: MemorySecretStore = {
    contents: new Map(),
    isLocked: false,
    getSecret: async (key) => getUnlockedContents().get(key) ?? null,
    setSecret: async (key, value) => void getUnlockedContents().set(key, value),
    deleteSecret: async (key) => void getUnlockedContents().delete(key),
  };
  return store;
}
