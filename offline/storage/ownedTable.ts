import type { SqlDriver, SqlValue } from "@/offline/ports";

type ColumnEncoding = "scalar" | "boolean" | "json";
type SqlExecutor = Pick<SqlDriver, "runStatement" | "selectRows">;

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 200;

/** A table keyed by `(ownerUserId, id)`. Every statement that it builds is bound to one owner. */
export class OwnedTable<Row extends { id: string }> {
  private readonly columns: (keyof Row & string)[];

  constructor(
    private readonly ownerUserId: string,
    private readonly name: string,
    private readonly encodings: Record<keyof Row & string, ColumnEncoding>,
  ) {
    this.columns = Object.keys(encodings) as (keyof Row & string)[];
  }

  /** `clauses` follows the owner filter. It must be constant SQL, with values in `parameters`. */
  async selectRows(
    executor: SqlExecutor,
    clauses = "ORDER BY rowid",
    parameters: SqlValue[] = [],
  ): Promise<Row[]> {
    const records = await executor.selectRows<Record<string, SqlValue>>(
      `SELECT ${this.columns.join(", ")} FROM ${this.name} WHERE ownerUserId = ? ${clauses}`,
      [this.ownerUserId, ...parameters],
    );
    return records.map((record) => this.decodeRow(record));
  }

  /** An updated row keeps its rowid, and therefore its position in the table. */
  async upsertRows(executor: SqlExecutor, rows: readonly Row[] = []): Promise<void> {
    for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
      const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
      const placeholders = `(?${", ?".repeat(this.columns.length)})`;
      const assignments = this.columns.map((column) => `${column} = excluded.${column}`);
      await executor.runStatement(
        `INSERT INTO ${this.name} (ownerUserId, ${this.columns.join(", ")})
         VALUES ${batch.map(() => placeholders).join(", ")}
         ON CONFLICT (ownerUserId, id) DO UPDATE SET ${assignments.join(", ")}`,
        batch.flatMap((row) => [this.ownerUserId, ...this.encodeRow(row)]),
      );
    }
  }

  async deleteRows(executor: SqlExecutor, ids: readonly string[] = []): Promise<void> {
    if (ids.length === 0) return;
    await executor.runStatement(
      `DELETE FROM ${this.name} WHERE ownerUserId = ? AND id IN (SELECT value FROM json_each(?))`,
      [this.ownerUserId, JSON.stringify(ids)],
    );
  }

  private encodeRow(row: Row): SqlValue[] {
    return this.columns.map((column) => encodeValue(row[column], this.encodings[column]));
  }

  private decodeRow(record: Record<string, SqlValue>): Row {
    const row: Record<string, unknown> = {};
    for (const column of this.columns) {
      row[column] = decodeValue(record[column], this.encodings[column]);
    }
    return row as Row;
  }
}

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  if (value === null || encoding === "scalar") return value as SqlValue;
  return encoding === "json" ? JSON.stringify(value) : Number(value);
}

function decodeValue(value: SqlValue, encoding: ColumnEncoding): unknown {
  if (value === null || encoding === "scalar") return value;
  return encoding === "json" ? JSON.parse(String(value)) : value === 1;
}
