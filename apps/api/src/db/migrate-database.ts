import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Pool } from "pg";
import { resolvePackagePath } from "../config/package-paths";
import { getDatabase } from "./pool";

const MIGRATIONS_DIRECTORY = resolvePackagePath("src/db/migrations");
const ROUTINES_DIRECTORY = resolvePackagePath("src/db/routines");

/** Applies pending migrations, then every idempotent script in `routines/`: roles, grants, functions and triggers. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('traslia:migrations'))");
    await migrate(getDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    for (const fileName of (await readdir(ROUTINES_DIRECTORY)).sort()) {
      await client.query(await readFile(path.join(ROUTINES_DIRECTORY, fileName), "utf8"));
    }
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
