import { ignoreError, Mutex } from "@/offline/async";
import type { SqlDriver, SqlValue } from "@/offline/ports";

import { MIGRATIONS } from "./migrations";

const CONNECTION_SETTINGS_SQL = `
  PRAGMA busy_timeout = 5000;
  -- The teacher waits for the backup of each photo, which large pages make several times faster.
  PRAGMA page_size = 65536;
  -- In KiB. The default would hold only 31 pages, too few for the clean-up's join.
  PRAGMA cache_size = -16000;
  PRAGMA journal_mode = WAL;
  -- In pages. Keeps the log near 4 MiB.
  PRAGMA wal_autocheckpoint = 64;
  -- With NORMAL, a power loss could roll back a shot that was shown as saved.
  PRAGMA synchronous = FULL;
  -- On iOS, a plain fsync does not reach the flash storage.
  PRAGMA fullfsync = ON;`;

/** One connection behind a queue, so that no statement joins another caller's transaction. */
export class Database {
  private readonly mutex = new Mutex();

  constructor(private readonly driver: SqlDriver) {}

  /** Configures the connection and applies each missing migration in its own transaction. */
  async migrateSchema(migrations = MIGRATIONS): Promise<void> {
    await this.mutex.runExclusive(() => this.driver.executeScript(CONNECTION_SETTINGS_SQL));
    const [{ user_version: version }] = await this.selectRows<{ user_version: number }>(
      "PRAGMA user_version",
    );
    if (version > migrations.length) {
      throw new Error(`Database version ${version} is newer than version ${migrations.length}`);
    }
    for (let index = version; index < migrations.length; index++) {
      await this.runTransaction((transaction) =>
        transaction.executeScript(`${migrations[index]}; PRAGMA user_version = ${index + 1};`),
      );
    }
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.driver.selectRows<Row>(sql, parameters));
  }

  runStatement(sql: string, parameters: SqlValue[] = []): Promise<{ changedRowCount: number }> {
    return this.mutex.runExclusive(() => this.driver.runStatement(sql, parameters));
  }

  runTransaction<Result>(task: (transaction: SqlDriver) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.driver.executeScript("BEGIN IMMEDIATE");
        const result = await task(this.driver);
        await this.driver.executeScript("COMMIT");
        return result;
      } catch (error) {
        // After some errors, such as SQLITE_FULL, SQLite has already rolled back.
        await this.driver.executeScript("ROLLBACK").catch(ignoreError);
        throw error;
      }
    });
  }
}
