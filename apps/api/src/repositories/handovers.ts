import type { Handover } from "@traslia/shared/contract/handovers";
import { eq, getTableColumns } from "drizzle-orm";
import { insertRows } from "../db/bulk-write";
import { handovers } from "../db/schema/handovers";
import type { TenantContext } from "../db/tenant-context";
import { createRecordRepository } from "./core/record-repository";

export const handoverRepository = createRecordRepository({
  table: handovers,
  selection: getTableColumns(handovers),
  sortColumn: handovers.endedAt,
});

export function listServiceHandovers(context: TenantContext, serviceId: string): Promise<Handover[]> {
  return handoverRepository.listAll(context, eq(handovers.serviceId, serviceId));
}

export function insertHandovers({ tx }: TenantContext, rows: (typeof handovers.$inferInsert)[]): Promise<void> {
  return insertRows(tx, handovers, rows);
}
