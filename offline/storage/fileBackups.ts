import { ignoreError, Mutex } from "@/offline/async";
import type { OfflinePorts } from "@/offline/ports";

import type { Database } from "./database";
import { REFERENCED_FILES_SQL } from "./storageCleaner";

/** Android and iOS flush a written file by themselves, by default within about a minute. */
const BACKUP_LIFETIME_MS = 2 * 60_000;

/**
 * Protects new files against a power loss. expo-file-system has no fsync and SQLite has, so the
 * database holds a copy of each file until the system has flushed it.
 */
export class FileBackups {
  /** The monotonic time at which each file was written or verified in this launch. */
  private readonly writeTimes = new Map<string, number>();
  /** Files that await restoring. They have no write time, so their backups do not expire. */
  private readonly damagedPaths = new Set<string>();
  private readonly restoreMutex = new Mutex();

  constructor(
    private readonly ports: Pick<OfflinePorts, "files" | "clock" | "crypto">,
    private readonly database: Database,
  ) {}

  /** Once this resolves, `bytes` survive a power loss. */
  async writeFileWithBackup(ownerUserId: string, path: string, bytes: Uint8Array): Promise<void> {
    const { files, clock, crypto } = this.ports;
    await files.writeFile(path, bytes);
    this.writeTimes.set(path, clock.getMonotonicTime());
    await this.database.runStatement(
      "REPLACE INTO file_backups (path, ownerUserId, sha256, bytes) VALUES (?, ?, ?, ?)",
      [path, ownerUserId, await crypto.computeSha256(bytes), bytes],
    );
  }

  /** Call at launch, before any file is read. It spans all owners, and so returns no data. */
  async restoreDamagedFiles(): Promise<void> {
    const backups = await this.database.selectRows<{
      path: string;
      sha256: string;
      isReferenced: number;
    }>(`SELECT path, sha256, path IN (${REFERENCED_FILES_SQL}) AS isReferenced FROM file_backups`);

    for (const { path, sha256, isReferenced } of backups) {
      if (isReferenced && !(await this.isFileIntact(path, sha256))) this.damagedPaths.add(path);
      else this.writeTimes.set(path, this.ports.clock.getMonotonicTime());
    }
    await this.runMaintenance();
  }

  /** Resolves at once, unless a full disk kept the launch from restoring `path`. */
  async restoreFileIfDamaged(path: string): Promise<void> {
    if (!this.damagedPaths.has(path)) return;
    await this.restoreMutex.runExclusive(async () => {
      if (!this.damagedPaths.has(path)) return;
      const [backup] = await this.database.selectRows<{ bytes: Uint8Array }>(
        "SELECT bytes FROM file_backups WHERE path = ?",
        [path],
      );
      // A shot that was discarded since the launch has no backup.
      if (backup) await this.ports.files.writeFile(path, backup.bytes);
      this.damagedPaths.delete(path);
      this.writeTimes.set(path, this.ports.clock.getMonotonicTime());
    });
  }

  async isFileIntact(path: string, expectedSha256: string): Promise<boolean> {
    const bytes = await this.ports.files.readFile(path).catch(() => null);
    return bytes !== null && (await this.ports.crypto.computeSha256(bytes)) === expectedSha256;
  }

  /** Restores the files that are still damaged, and deletes expired backups. Never rejects. */
  async runMaintenance(): Promise<void> {
    for (const path of this.damagedPaths) await this.restoreFileIfDamaged(path).catch(ignoreError);
    await this.deleteExpiredBackups().catch(ignoreError);
  }

  /** A backup that cannot be deleted now expires again after the next launch. */
  private async deleteExpiredBackups(): Promise<void> {
    const now = this.ports.clock.getMonotonicTime();
    const paths = [...this.writeTimes]
      .filter(([, writeTime]) => now - writeTime >= BACKUP_LIFETIME_MS)
      .map(([path]) => path);
    if (paths.length === 0) return;

    for (const path of paths) this.writeTimes.delete(path);
    await this.database.runStatement(
      "DELETE FROM file_backups WHERE path IN (SELECT value FROM json_each(?))",
      [JSON.stringify(paths)],
    );
  }
}
