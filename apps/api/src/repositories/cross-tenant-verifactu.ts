import type { Pool } from "pg";
import { getDatabase } from "../db/pool";
import { verifactuRecords } from "../db/schema/verifactu";
import { isPendingRecord } from "./verifactu";

export async function listCompanyIdsWithPendingRecords(pool: Pool): Promise<string[]> {
  const rows = await getDatabase(pool)
    .selectDistinct({ id: verifactuRecords.companyId })
    .from(verifactuRecords)
    .where(isPendingRecord);
  return rows.map(({ id }) => id);
}
