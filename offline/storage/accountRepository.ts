import type { RemoteSession } from "@/contract/sessions";
import type { SqlDriver } from "@/offline/ports";
import type { AccountSettings } from "@/offline/views";

import type { Database } from "./database";
import type { DownloadRow, JobRow, RowChanges } from "./rows";
import { bindTables } from "./tables";

export interface StoredAccount {
  settings: Partial<AccountSettings>;
  /** The assigned sessions in display order. Null before the first sync. */
  sessionIds: string[] | null;
  lastSyncedAt: number | null;
  sessions: RemoteSession[];
  rows: RowChanges;
}

/** All SQL of one account. It cannot read or write a row of another owner. */
export class AccountRepository {
  private readonly tables: ReturnType<typeof bindTables>;

  constructor(
    private readonly database: Database,
    private readonly ownerUserId: string,
  ) {
    this.tables = bindTables(ownerUserId);
  }

  async loadAccount(): Promise<StoredAccount> {
    const { database, tables } = this;
    const [account] = await database.selectRows<{
      settings: string;
      sessionIds: string | null;
      lastSyncedAt: number | null;
    }>("SELECT settings, sessionIds, lastSyncedAt FROM accounts WHERE ownerUserId = ?", [
      this.ownerUserId,
    ]);
    return {
      settings: JSON.parse(account.settings),
      sessionIds: account.sessionIds === null ? null : JSON.parse(account.sessionIds),
      lastSyncedAt: account.lastSyncedAt,
      sessions: (await tables.sessions.selectRows(database)).map((session) => session.body),
      rows: {
        shots: await tables.shots.selectRows(database),
        captures: await tables.captures.selectRows(database),
        jobs: await tables.jobs.selectRows(database),
      },
    };
  }

  saveChanges(changes: RowChanges): Promise<void> {
    const { shots, captures, jobs } = this.tables;
    return this.database.runTransaction(async (transaction) => {
      const supersededIds = await this.listSupersededIds(transaction, changes);
      await shots.deleteRows(transaction, changes.deletedShotIds);
      await captures.deleteRows(transaction, changes.deletedCaptureIds);
      await jobs.deleteRows(transaction, changes.deletedJobIds);
      await shots.upsertRows(transaction, changes.shots);
      await captures.upsertRows(transaction, changes.captures);
      await jobs.upsertRows(transaction, changes.jobs);
      await this.updateSupersededColumn(transaction, supersededIds);
    });
  }

  /** Claims the oldest waiting job. Marks go before pages: they are small, and colleagues wait. */
  async claimNextJob(): Promise<JobRow | null> {
    const [job] = await this.tables.jobs.selectRows(
      this.database,
      "AND state = 'waiting' ORDER BY kind = 'page', rowid LIMIT 1",
    );
    if (!job) return null;
    const { changedRowCount } = await this.database.runStatement(
      `UPDATE jobs SET state = 'uploading', hasStarted = 1
       WHERE ownerUserId = ? AND id = ? AND state = 'waiting'`,
      [this.ownerUserId, job.id],
    );
    return changedRowCount === 1 ? { ...job, state: "uploading", hasStarted: true } : null;
  }

  /** Stores `changedSessions`, and deletes the rosters of sessions that are not in `sessionIds`. */
  saveSessions(
    changedSessions: RemoteSession[],
    sessionIds: string[],
    syncedAt: number,
  ): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const rows = changedSessions.map((body) => ({ id: body.id, body }));
      await this.tables.sessions.upsertRows(transaction, rows);
      await transaction.runStatement(
        "DELETE FROM sessions WHERE ownerUserId = ? AND id NOT IN (SELECT value FROM json_each(?))",
        [this.ownerUserId, JSON.stringify(sessionIds)],
      );
      await transaction.runStatement(
        "UPDATE accounts SET sessionIds = ?, lastSyncedAt = ? WHERE ownerUserId = ?",
        [JSON.stringify(sessionIds), syncedAt, this.ownerUserId],
      );
    });
  }

  async saveSettings(settings: AccountSettings): Promise<void> {
    await this.database.runStatement("UPDATE accounts SET settings = ? WHERE ownerUserId = ?", [
      JSON.stringify(settings),
      this.ownerUserId,
    ]);
  }

  async hasDownload(path: string): Promise<boolean> {
    const rows = await this.tables.downloads.selectRows(this.database, "AND id = ?", [path]);
    return rows.length > 0;
  }

  saveDownload(download: DownloadRow): Promise<void> {
    return this.tables.downloads.upsertRows(this.database, [download]);
  }

  deleteDownload(path: string): Promise<void> {
    return this.tables.downloads.deleteRows(this.database, [path]);
  }

  async measureUsedBytes(): Promise<number> {
    // UNION counts a photo once, however many captures share it.
    const [{ usedBytes }] = await this.database.selectRows<{ usedBytes: number }>(
      `SELECT total(byteCount) AS usedBytes FROM (
         SELECT ownerUserId, localUri, byteCount FROM captures WHERE localUri IS NOT NULL
         UNION SELECT ownerUserId, photo ->> 'path', photo ->> 'byteCount' FROM captures
         UNION SELECT ownerUserId, photo ->> 'path', photo ->> 'byteCount' FROM shots
         UNION SELECT ownerUserId, id, byteCount FROM downloads
       ) WHERE ownerUserId = ?`,
      [this.ownerUserId],
    );
    return usedBytes;
  }

  /** Lists what the captures that `changes` adds or deletes supersede. */
  private async listSupersededIds(transaction: SqlDriver, changes: RowChanges): Promise<string[]> {
    const deletedCaptures = changes.deletedCaptureIds?.length
      ? await this.tables.captures.selectRows(
          transaction,
          "AND id IN (SELECT value FROM json_each(?))",
          [JSON.stringify(changes.deletedCaptureIds)],
        )
      : [];
    return [...(changes.captures ?? []), ...deletedCaptures].flatMap((row) => row.supersedes);
  }

  private async updateSupersededColumn(transaction: SqlDriver, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await transaction.runStatement(
      `UPDATE captures SET superseded = id IN (
         SELECT value FROM captures AS successor, json_each(successor.supersedes)
         WHERE successor.ownerUserId = ? AND successor.supersedes <> '[]'
       )
       WHERE ownerUserId = ? AND id IN (SELECT value FROM json_each(?))`,
      [this.ownerUserId, this.ownerUserId, JSON.stringify(ids)],
    );
  }
}
