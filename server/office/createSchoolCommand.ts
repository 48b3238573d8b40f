import { parseArgs } from "node:util";

import { runCommand } from "@/server/commands/runCommand";
import { readDatabaseUrl } from "@/server/config";
import { migrateDatabase } from "@/server/db/migrate";
import { openDatabase } from "@/server/db/openDatabase";

import { HOME_PATH } from "./paths";
import { createSchool, newSchoolSchema } from "./school/schoolStore";

const USAGE =
  "Usage: npm run create-school -- --name NAME --admin-name NAME --admin-email ADDRESS [--time-zone ZONE]";

function parseOptions() {
  const { values } = parseArgs({
    options: {
      name: { type: "string" },
      "admin-name": { type: "string" },
      "admin-email": { type: "string" },
      "time-zone": { type: "string", default: "UTC" },
    },
  });
  const result = newSchoolSchema.safeParse({
    name: values.name,
    adminName: values["admin-name"],
    adminEmail: values["admin-email"],
    timeZone: values["time-zone"],
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const option = String(path[0]).replace(/[A-Z]/g, "-$&").toLowerCase();
    return `--${option}: ${message}`;
  });
  throw new Error([...problems, USAGE].join("\n"));
}

runCommand(async () => {
  const options = parseOptions();
  const db = openDatabase(readDatabaseUrl(), { queryTimeoutMs: 0 });
  try {
    await migrateDatabase(db);
    await createSchool(db, options);
  } finally {
    await db.destroy();
  }
  console.log(`Created ${options.name} (time zone ${options.timeZone}).`);
  console.log(`${options.adminEmail} can now sign in at ${HOME_PATH} with an e-mailed code.`);
});
