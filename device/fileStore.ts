import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/offline/ports";

export function createFileStore(root: Directory): FileStore {
  return {
    async writeFile(path, bytes) {
      const file = new File(root, path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      file.write(bytes);
      // Android makes one FileChannel.write call, which stops early without an error on a full disk.
      if (file.size !== bytes.length) {
        throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes to "${path}"`);
      }
    },
    readFile: async (path) => new File(root, path).bytes(),
    hasFile: async (path) => new File(root, path).exists,
    async deleteFile(path) {
      const file = new File(root, path);
      if (file.exists) file.delete();
    },
    listFiles: async () => (root.exists ? listRelativePaths(root) : []),
    getUri: async (path) => new File(root, path).uri,
    // iOS returns null if it cannot read the volume's attributes. That is no reason to warn.
    getFreeBytes: async () => Paths.availableDiskSpace ?? Number.MAX_SAFE_INTEGER,
  };
}

function listRelativePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listRelativePaths(entry).map((path) => `${entry.name}/${path}`)
        : [entry.name],
    );
}
