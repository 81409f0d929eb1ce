import { setTimeout } from "node:timers/promises";
import { JOB_BINDINGS } from "@traslia/api/jobs/index";
import type { LocalServer } from "../server/start-local-server";

const POLL_INTERVAL_MS = 15;

const SCHEDULE_NAMES = JOB_BINDINGS.filter(({ cron }) => cron).map(({ name }) => name);

/** Applies to every instance on the database, until another one starts. */
export async function stopSchedules({ dependencies: { jobQueue } }: LocalServer): Promise<void> {
  for (const name of SCHEDULE_NAMES) await jobQueue.unschedule(name);
}

/**
 * Runs every job that is due by the injected clock, and one more attempt of every job that awaits a retry.
 * Resolves when those jobs, and the immediate jobs that they enqueue, have completed or failed.
 */
export async function runDueJobs({ dependencies: { pool, jobQueue }, clock }: LocalServer): Promise<void> {
  await pool.query(
    `update pgboss.job set start_after = now()
     where state = 'retry' or (state = 'created' and (data ->> 'runAt')::timestamptz <= $1)`,
    [clock.now()],
  );
  for (let isFirstPoll = true; ; isFirstPoll = false) {
    const { rows } = await pool.query<{ name: string; isActive: boolean }>(
      `select name, bool_or(state = 'active') as "isActive" from pgboss.job
       where state <= 'active' and start_after <= now() group by name`,
    );
    if (rows.length === 0) return;
    // An active worker fetches its queue's next job without a notification.
    const queueNames = rows.filter(({ isActive }) => isFirstPoll || !isActive).map(({ name }) => name);
    for (const { id, name } of jobQueue.getWipData()) if (queueNames.includes(name)) jobQueue.notifyWorker(id);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Runs one tick of the schedules in `names`, then `runDueJobs`. A test server ticks only through this function. */
export async function runScheduledJobs(server: LocalServer, names = SCHEDULE_NAMES): Promise<void> {
  for (const name of names) await server.dependencies.jobQueue.send(name, {});
  await runDueJobs(server);
}
