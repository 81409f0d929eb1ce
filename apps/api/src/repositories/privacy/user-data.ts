import { ERASED_NAME } from "@traslia/shared/domain/privacy/passenger-data";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { eq, inArray, or, sql, type SQL } from "drizzle-orm";
import { services } from "../../db/schema/services";
import type { UserRow } from "../../db/schema/users";
import type { TenantContext } from "../../db/tenant-context";
import { whereInCompany } from "../core/tenant-filter";
import { listExportTables, type ExportTable } from "./export-tables";

/** Exported whole. Other tables also describe third parties, so only the columns that identify the activity are. */
const PERSONAL_TABLES = [
  "users",
  "drivers",
  "sessions",
  "documents",
  "files",
  "absences",
  "location_pings",
  "expenses",
  "incidents",
  "handovers",
  "settlements",
  "error_logs",
];
const ACTIVITY_COLUMN_PATTERN = /^(id|entity|action|kind|state|start|at|contract_number|service_id)$|_(at|km)$/;

function buildOwnerCondition({ name, columnNames }: ExportTable, { id, driverId }: UserRow): SQL | undefined {
  if (name === "users") return sql`id = ${id}`;
  if (name === "drivers") return sql`id = ${driverId}`;
  if (name === "files")
    return sql`id in (select file_id from documents where driver_id = ${driverId}
      union all select receipt_file_id from expenses where driver_id = ${driverId}
      union all select photo_file_id from incidents where driver_id = ${driverId})`;
  return or(
    columnNames.includes("user_id") ? sql`user_id = ${id}` : undefined,
    columnNames.includes("driver_id") && driverId ? sql`driver_id = ${driverId}` : undefined,
  );
}

export async function listUserExportTables(context: TenantContext, user: UserRow): Promise<ExportTable[]> {
  return (await listExportTables(context)).flatMap((table) => {
    const condition = buildOwnerCondition(table, user);
    if (!condition) return [];
    if (PERSONAL_TABLES.includes(table.name)) return { ...table, condition };
    const columnNames = table.columnNames.filter((name) => ACTIVITY_COLUMN_PATTERN.test(name));
    return { ...table, condition, columnNames, binaryColumnNames: [] };
  });
}

export function countOpenServices(context: TenantContext, driverId: string): Promise<number> {
  return context.tx.$count(
    services,
    whereInCompany(context, services, eq(services.driverId, driverId), inArray(services.state, OPEN_STATES)),
  );
}

/** Run it after the user's and driver's rows are anonymised, because that writes the old values to the audit log. */
export async function deleteUserData({ tx, companyId }: TenantContext, { id, driverId }: UserRow): Promise<void> {
  await tx.execute(sql`
    with deleted_documents as (
      delete from documents where company_id = ${companyId} and driver_id = ${driverId} returning file_id
    ), deleted_files as (
      delete from files where company_id = ${companyId} and id in (select file_id from deleted_documents)
        and not exists (select from documents where file_id = files.id and owner_id <> ${driverId})
    ), deleted_absences as (
      delete from absences where company_id = ${companyId} and driver_id = ${driverId}
    ), deleted_pings as (
      delete from location_pings where company_id = ${companyId} and driver_id = ${driverId}
    ), deleted_error_logs as (
      delete from error_logs where company_id = ${companyId} and user_id = ${id}
    ), erased_review_reasons as (
      update audit_entries set reason = ${ERASED_NAME}
      where company_id = ${companyId} and action = 'apply_review' and (entity_id, at) in (
        select service_id, resolved_at from action_reviews where company_id = ${companyId} and driver_id = ${driverId})
    )
    update audit_entries set subject = ${ERASED_NAME}, changes = changes - '{name,email,phone}'::text[]
    where company_id = ${companyId} and entity_id in (${id}, ${driverId})`);
}
