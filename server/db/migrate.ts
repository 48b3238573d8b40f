import { type Migration, Migrator } from "kysely";

import * as initial from "./migrations/001Initial";
import type { Database } from "./tables";

const MIGRATIONS: Record<string, Migration> = { "001_initial": initial };

/** Safe to run from several instances at once: Kysely holds an advisory lock while it migrates. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
