import { parseArgs } from "node:util";

import { readDatabaseUrl, readStorageSettings } from "@/server/config";
import { openDatabase } from "@/server/db/openDatabase";
import { openStorage } from "@/server/storage/openStorage";
import { listOrphans } from "@/server/storage/orphans";
import { verifyMedia } from "@/server/storage/verifyMedia";

import { runCommand } from "./runCommand";

runCommand(async () => {
  const { prune } = parseArgs({ options: { prune: { type: "boolean" } } }).values;
  const db = openDatabase(readDatabaseUrl(), { queryTimeoutMs: 0 });
  const storage = await openStorage(readStorageSettings());
  const counts = { intact: 0, missing: 0, corrupt: 0, orphaned: 0, pruned: 0 };

  for await (const { state, table, id, storageKey } of verifyMedia(db, storage)) {
    counts[state] += 1;
    if (state !== "intact") console.log(`${state} ${storageKey} (${table} row ${id})`);
  }

  for await (const { key, isRedundant } of listOrphans(db, storage)) {
    const outcome = prune && isRedundant ? "pruned" : "orphaned";
    if (outcome === "pruned") await storage.delete(key);
    counts[outcome] += 1;
    console.log(`${outcome} ${key}`);
  }

  await db.destroy();
  console.log(JSON.stringify(counts));
  if (counts.missing + counts.corrupt > 0) process.exitCode = 1;
});
