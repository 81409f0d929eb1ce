import type { TenantContext } from "@traslia/api/db/tenant-context";
import { runReminderPass } from "@traslia/api/use-cases/reminders/run-reminder-pass";
import { sql } from "drizzle-orm";

const OFFLINE_DRIVER_NAME = "Elena Prieto";

/** Marks every driver's phone but one as up to date, and creates the reminders. */
export async function loadDemoDeliveries(context: TenantContext): Promise<void> {
  await context.tx.execute(
    sql`delete from pending_deliveries where driver_id in (select id from drivers where name <> ${OFFLINE_DRIVER_NAME})`,
  );
  await runReminderPass(context);
}
