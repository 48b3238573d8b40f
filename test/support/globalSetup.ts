import { checkPostgres, PostgresSetupError } from "@/dev/services/postgres";

/** Stops the run with one message if PostgreSQL is unavailable, instead of failing every test. */
export async function setup() {
  try {
    await checkPostgres();
  } catch (error) {
    if (!(error instanceof PostgresSetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
