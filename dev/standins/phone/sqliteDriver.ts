import Sqlite from "better-sqlite3";

import type { SqlDriver, SqlValue } from "@/offline/ports";

/** The app's SQL on better-sqlite3. Closing the connection rolls back an open transaction. */
export function openSqliteDriver(filePath: string): { driver: SqlDriver; close(): void } {
  const connection = new Sqlite(filePath);
  return {
    driver: {
      executeScript: async (sql) => void connection.exec(sql),
      runStatement: async (sql, parameters) => ({
        changedRowCount: connection.prepare(sql).run(parameters).changes,
      }),
      selectRows: async <Row>(sql: string, parameters: SqlValue[]) =>
        connection.prepare(sql).all(parameters) as Row[],
    },
    close: () => void connection.close(),
  };
}
