import { Mutex } from "@/offline/async";
import type { FileStore, OfflinePorts } from "@/offline/ports";
import { isUploadExpired, selectPhotosToEvict } from "@/rules/retention";

import type { Database } from "./database";

export const REFERENCED_FILES_SQL = `
  SELECT photo ->> 'path' AS path FROM shots
  UNION ALL SELECT photo ->> 'path' FROM captures WHERE photo IS NOT NULL
  UNION ALL SELECT localUri FROM captures WHERE localUri IS NOT NULL
  UNION ALL SELECT thumbnailUri FROM captures WHERE thumbnailUri IS NOT NULL`;
const REFERENCED_CACHE_FILES_SQL = "SELECT id AS path FROM downloads";

/**
 * Deletes files that are no longer needed. It spans all owners, because a teacher may never sign in
 * on this phone again, and so it returns no data.
 */
export class StorageCleaner {
  private readonly protectedPaths = new Set<string>();
  private readonly deletionMutex = new Mutex();

  constructor(
    private readonly ports: Pick<OfflinePorts, "files" | "cacheFiles" | "clock">,
    private readonly database: Database,
    private readonly writeLock: Mutex,
  ) {}

  async cleanStorage(): Promise<void> {
    await this.releaseExpiredImages();
    await this.releaseExpiredDownloads();
    await this.writeLock.runExclusive(() => this.evictPhotos());
    await this.deleteOrphanFiles(this.ports.files, REFERENCED_FILES_SQL);
    await this.deleteOrphanFiles(this.ports.cacheFiles, REFERENCED_CACHE_FILES_SQL);
  }

  /** Keeps the orphan sweep away from `paths` while `task` writes them and commits their rows. */
  async protectPaths<Result>(paths: string[], task: () => Promise<Result>): Promise<Result> {
    // The sweep may be deleting a file that a killed attempt left at one of the paths.
    await this.deletionMutex.runExclusive(async () => {
      for (const path of paths) this.protectedPaths.add(path);
    });
    try {
      return await task();
    } finally {
      for (const path of paths) this.protectedPaths.delete(path);
    }
  }

  /** Deletes every downloaded image. Their rows are harmless without the files, and expire. */
  async clearDownloads(): Promise<void> {
    const { cacheFiles } = this.ports;
    for (const path of await cacheFiles.listFiles()) await cacheFiles.deleteFile(path);
  }

  /** Deletes the original photos of rendered pages that exceed the budget. Needs the write lock. */
  async evictPhotos(): Promise<void> {
    const rows = await this.database.selectRows<{
      path: string;
      byteCount: number;
      isUncropped: number;
    }>(
      `SELECT photo ->> 'path' AS path, photo ->> 'byteCount' AS byteCount,
              max(isUncropped AND NOT superseded) AS isUncropped
       FROM captures INDEXED BY captures_with_photo WHERE photo IS NOT NULL
       GROUP BY path ORDER BY max(rowid) DESC`,
    );
    const photos = rows.map((row) => ({ ...row, isUncropped: row.isUncropped === 1 }));
    const freeBytes = await this.ports.files.getFreeBytes();
    const paths = selectPhotosToEvict(photos, freeBytes).map((photo) => photo.path);
    if (paths.length === 0) return;

    // Files go first here, because on a full disk the update needs the space. Readers of a photo
    // check that its file exists.
    for (const path of paths) await this.ports.files.deleteFile(path);
    await this.database.runStatement(
      `UPDATE captures INDEXED BY captures_with_photo SET photo = NULL
       WHERE photo IS NOT NULL AND photo ->> 'path' IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(paths)],
    );
  }

  private async releaseExpiredImages(): Promise<void> {
    const rowIds = await this.selectExpiredRowIds(
      `SELECT captures.rowid AS rowId, jobs.doneAt FROM captures JOIN jobs USING (ownerUserId, id)
       WHERE jobs.state = 'done' AND captures.localUri IS NOT NULL`,
    );
    if (rowIds.length === 0) return;
    await this.database.runStatement(
      `UPDATE captures SET localUri = NULL, thumbnailUri = NULL, photo = NULL
       WHERE rowid IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(rowIds)],
    );
  }

  private async releaseExpiredDownloads(): Promise<void> {
    const rowIds = await this.selectExpiredRowIds(
      "SELECT rowid AS rowId, downloadedAt AS doneAt FROM downloads",
    );
    if (rowIds.length === 0) return;
    await this.database.runStatement(
      "DELETE FROM downloads WHERE rowid IN (SELECT value FROM json_each(?))",
      [JSON.stringify(rowIds)],
    );
  }

  private async selectExpiredRowIds(sql: string): Promise<number[]> {
    const rows = await this.database.selectRows<{ rowId: number; doneAt: number | null }>(sql);
    const now = this.ports.clock.getWallTime();
    return rows.filter((row) => isUploadExpired(row.doneAt, now)).map((row) => row.rowId);
  }

  private async deleteOrphanFiles(files: FileStore, referencesSql: string): Promise<void> {
    const paths = await files.listFiles();
    if (paths.length === 0) return;
    // From writing a file until its row is committed, a writer holds the lock or protects the path.
    await this.writeLock.runExclusive(async () => {
      const references = await this.database.selectRows<{ path: string }>(referencesSql);
      const referencedPaths = new Set(references.map((reference) => reference.path));
      for (const path of paths) {
        if (referencedPaths.has(path)) continue;
        await this.deletionMutex.runExclusive(async () => {
          if (!this.protectedPaths.has(path)) await files.deleteFile(path);
        });
      }
    });
  }
}
