import { insertRows } from "../db/bulk-write";
import { clients } from "../db/schema/customers";
import { documents } from "../db/schema/documents";
import { drivers } from "../db/schema/drivers";
import { vehicles } from "../db/schema/vehicles";
import type { TenantContext } from "../db/tenant-context";
import type { TenantTable } from "../db/tenant-table";

const TABLES = { drivers, vehicles, clients, documents };

/** Inserts any number of validated records in one statement. */
export function insertImportedRecords(
  { tx, companyId }: TenantContext,
  entity: keyof typeof TABLES,
  records: readonly object[],
): Promise<void> {
  return insertRows<TenantTable>(
    tx,
    TABLES[entity],
    records.map((record) => ({ ...record, companyId })),
  );
}
