import { readdir, readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Pool } from "pg";
import { getDatabase } from "./pool";

const MIGRATIONS_DIRECTORY = new URL("migrations/", import.meta.url);
const ROUTINES_DIRECTORY = new URL("routines/", import.meta.url);

/** Applies pending migrations, then every idempotent script in `routines/`: roles, grants, functions and triggers. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('traslia:migrations'))");
    await migrate(getDatabase(client), { migrationsFolder: fileURLToPath(MIGRATIONS_DIRECTORY) });
    for (const fileName of (await readdir(ROUTINES_DIRECTORY)).sort()) {
      await client.query(await readFile(new URL(fileName, ROUTINES_DIRECTORY), "utf8"));
    }
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
