import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDriver, SqlValue } from "@/offline/ports";

export async function openDatabase(databaseName = "sheaf.db"): Promise<SqlDriver> {
  const database = await openDatabaseAsync(databaseName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      const { changes } = await database.runAsync(sql, parameters);
      return { changedRowCount: changes };
    },
    selectRows: <Row>(sql: string, parameters: SqlValue[]) =>
      database.getAllAsync<Row>(sql, parameters),
  };
}
