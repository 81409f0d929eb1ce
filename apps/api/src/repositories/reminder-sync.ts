import { sql, type SQL } from "drizzle-orm";
import { definePreparedQuery } from "../db/prepared-query";
import type { ReminderRow } from "../db/schema/reminders";
import type { TenantContext } from "../db/tenant-context";
import { COMPANY_PLACEHOLDER, NOW_PLACEHOLDER } from "./core/tenant-filter";
import { currentDocuments } from "./current-documents";

const { companyId } = COMPANY_PLACEHOLDER;

const expectedServiceReminders = sql`
  select users.id, services.id, 1, start - make_interval(mins => service_reminder_minutes), start
  from services
  join users using (company_id, driver_id)
  join companies on companies.id = company_id
  where company_id = ${companyId} and state in ('assigned', 'confirmed') and users.active`;

// A row exists a month before it is due, so that a device can schedule it ahead.
const expectedDocumentReminders = sql`
  with office_users as materialized (
    select id from users where company_id = ${companyId} and active and role in ('admin', 'dispatcher')
  )
  select recipients.id, current_documents.id, stage,
    (expiry - lead_days)::timestamp at time zone time_zone, expiry::timestamp at time zone time_zone
  from companies
  join ${currentDocuments} on expiry <= (${NOW_PLACEHOLDER} + interval '1 month')::date + reminder_days
  join lateral (values (1, reminder_days), (2, final_reminder_days)) as stages (stage, lead_days)
    on stage = 1 or lead_days < reminder_days
  cross join lateral (
    table office_users union all select id from users where company_id = ${companyId} and active and driver_id = owner_id
  ) as recipients
  where companies.id = ${companyId}`;

/** Resolves to the ids of the users whose reminders changed. Without `targetIds`, it covers the whole company. */
type SyncReminders = (context: TenantContext, targetIds?: readonly string[]) => Promise<string[]>;

/** One idempotent statement that makes the stored reminders of `kind` equal to `expectedRows`, writing only differences. */
function defineReminderSync(kind: ReminderRow["kind"], expectedRows: SQL): SyncReminders {
  const keyColumns = sql`user_id, target_id, stage`;
  const columns = sql`${keyColumns}, due_at, event_at`;
  // A longer lead time must not send a reminder again; a new start or expiry must.
  const keepsDelivery = sql`reminders.event_at = excluded.event_at and excluded.due_at <= ${NOW_PLACEHOLDER}`;

  const getQuery = definePreparedQuery((tx, hasTargetIds: boolean) => {
    const isInScope = hasTargetIds ? sql`target_id = any(${sql.placeholder("targetIds")}::uuid[])` : sql`true`;
    const statements = {
      expected: sql`select * from (${expectedRows}) as source (${columns}) where ${isInScope}`,
      stored: sql`select ${columns} from reminders where company_id = ${companyId} and kind = ${kind} and ${isInScope}`,
      deleted: sql`
        delete from reminders where company_id = ${companyId} and ${isInScope}
          and (${keyColumns}) in (select ${keyColumns} from stored except select ${keyColumns} from expected)
        returning user_id`,
      written: sql`
        insert into reminders (company_id, kind, is_email_pending, ${columns})
        select ${companyId}, ${kind}, ${kind === "document"}, * from (table expected except table stored) as missing
        on conflict (company_id, ${keyColumns}) do update set
          due_at = excluded.due_at, event_at = excluded.event_at, sent = reminders.sent and ${keepsDelivery},
          is_email_pending = case when ${keepsDelivery} then reminders.is_email_pending else excluded.is_email_pending end
        returning user_id`,
    };
    return tx
      .with(...Object.entries(statements).map(([name, statement]) => tx.$with(name, {}).as(statement)))
      .select({ userId: sql<string>`user_id` })
      .from(sql`(table deleted union table written) as changed`);
  });

  return async (context, targetIds) => {
    const rows = await getQuery(context.tx, targetIds !== undefined).execute({ ...context, targetIds });
    return rows.map((row) => row.userId);
  };
}

export const syncServiceReminders = defineReminderSync("service", expectedServiceReminders);
export const syncDocumentReminders = defineReminderSync("document", expectedDocumentReminders);
