import { ignoreError, Mutex } from "@/offline/async";
import type { SqlDriver, SqlValue } from "@/offline/ports";

import { MIGRATIONS } from "./migrations";

/** One connection behind a queue, so that no statement joins another caller's transaction. */
export class Database {
  private readonly mutex = new Mutex();

  constructor(private readonly driver: SqlDriver) {}

  /** Configures the connection and applies each missing migration in its own transaction. */
  async migrateSchema(migrations = MIGRATIONS): Promise<void> {
    // With `synchronous = NORMAL`, a power loss could roll back a shot that was shown as saved.
    // On iOS, only `fullfsync` makes a commit reach the flash storage.
    await this.mutex.runExclusive(() =>
      this.driver.executeScript(
        `PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;
         PRAGMA synchronous = FULL; PRAGMA fullfsync = ON;`,
      ),
    );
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
