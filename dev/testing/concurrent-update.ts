import { expect } from "vitest";
import type { LocalServer } from "../server/start-local-server";

/** Starts a request, waits until it blocks on the row `id` of `table`, then commits `assignments` to that row. */
export async function runWithConcurrentUpdate<Result>(
  { dependencies: { pool } }: LocalServer,
  { table, id, assignments }: { table: string; id: string; assignments: string },
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("begin");
    await client.query(`select from ${table} where id = $1 for update`, [id]);
    const response = sendRequest();
    const blockedQuery = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    await expect.poll(async () => (await pool.query(blockedQuery)).rowCount, { timeout: 10_000 }).toBeGreaterThan(0);
    await client.query(`update ${table} set ${assignments} where id = $1`, [id]);
    await client.query("commit");
    return await response;
  } finally {
    client.release(true);
  }
}
