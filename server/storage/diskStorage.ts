import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  assertValidKey,
  isValidKey,
  type MediaStorage,
  MissingObjectError,
  type StoredObject,
} from "./mediaStorage";
import { syncDirectory } from "./syncDirectory";
import { throwStorageUnavailable, writeSource } from "./writeSource";

const STAGING_DIRECTORY_NAME = ".staging";
/** Longer than any request may take. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
const FILE_MODE = 0o600;
export const PROBE_FILE_SUFFIX = ".probe";

function isNotFound(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === "ENOENT";
}

function ignoreNotFound(error: unknown): null {
  return isNotFound(error) ? null : throwStorageUnavailable(error);
}

/** Stores each object as a file under `rootDirectory`, which is created only here, at start. */
export async function openDiskStorage(rootDirectory: string): Promise<MediaStorage> {
  const root = path.resolve(rootDirectory);
  const stagingDirectory = path.join(root, STAGING_DIRECTORY_NAME);
  await mkdir(stagingDirectory, DIRECTORY_OPTIONS);
  /** Creations of directories that may already be visible to other puts, but not yet durable. */
  const pendingCreations = new Set<Promise<void>>();

  function resolveKey(key: string): string {
    assertValidKey(key);
    return path.join(root, key);
  }

  async function createDirectory(directory: string): Promise<void> {
    await mkdir(directory, DIRECTORY_OPTIONS);
    for (let child = directory; child !== root; child = path.dirname(child)) {
      await syncDirectory(path.dirname(child));
    }
  }

  async function publishFile(stagingPath: string, objectPath: string): Promise<void> {
    try {
      await rename(stagingPath, objectPath);
    } catch (error) {
      if (!isNotFound(error)) throw error;
      const creation = createDirectory(path.dirname(objectPath));
      pendingCreations.add(creation);
      await creation.finally(() => pendingCreations.delete(creation));
      await rename(stagingPath, objectPath);
    }
  }

  async function* listObjects(prefix: string): AsyncIterable<StoredObject> {
    const directory = path.join(root, prefix);
    const entries = await readdir(directory, { withFileTypes: true }).catch(
      throwStorageUnavailable,
    );
    for (const entry of entries.sort((a, b) => (a.name < b.name ? -1 : 1))) {
      const key = prefix + entry.name;
      // Skips the staging directory and a volume's lost+found.
      if (!isValidKey(key)) continue;
      if (entry.isDirectory()) {
        yield* listObjects(`${key}/`);
        continue;
      }
      const stats = await stat(path.join(root, key)).catch(ignoreNotFound);
      if (stats) yield { key, modifiedAt: stats.mtime };
    }
  }

  return {
    async put(key, source) {
      const objectPath = resolveKey(key);
      const stagingPath = path.join(stagingDirectory, randomUUID());
      const file = await open(stagingPath, "wx", FILE_MODE).catch(throwStorageUnavailable);
      let currentPath = stagingPath;
      try {
        await writeSource(file, source);
        await publishFile(stagingPath, objectPath).catch(throwStorageUnavailable);
        currentPath = objectPath;
        // No row refers to the new key yet, so both flushes can share one journal commit.
        const flushes = [file.sync(), syncDirectory(path.dirname(objectPath))];
        await Promise.all([...flushes, ...pendingCreations]).catch(throwStorageUnavailable);
      } catch (error) {
        await rm(currentPath, { force: true }).catch(throwStorageUnavailable);
        throw error;
      } finally {
        await file.close().catch(throwStorageUnavailable);
      }
    },

    async read(key) {
      const bytes = await readFile(resolveKey(key)).catch(ignoreNotFound);
      if (bytes) return bytes;
      // An unmounted volume also reports ENOENT.
      await stat(stagingDirectory).catch(throwStorageUnavailable);
      throw new MissingObjectError(key);
    },

    async delete(key) {
      await rm(resolveKey(key), { force: true }).catch(throwStorageUnavailable);
    },

    list: () => listObjects(""),

    async checkHealth() {
      const probePath = path.join(stagingDirectory, randomUUID() + PROBE_FILE_SUFFIX);
      await writeFile(probePath, "probe", { flush: true })
        .finally(() => rm(probePath, { force: true }))
        .catch(throwStorageUnavailable);
    },

    async deleteAbandonedUploads() {
      for (const name of await readdir(stagingDirectory).catch(throwStorageUnavailable)) {
        const stagingPath = path.join(stagingDirectory, name);
        const stats = await stat(stagingPath).catch(ignoreNotFound);
        if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) {
          await rm(stagingPath).catch(ignoreNotFound);
        }
      }
    },
  };
}
