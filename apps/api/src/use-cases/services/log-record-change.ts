import type { AuditEntry } from "@traslia/shared/contract/audit-entries";
import type { ServiceHistoryAction } from "@traslia/shared/domain/services/history-actions";
import type { TenantContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import { insertAuditEntries } from "../../repositories/audit-entries";

/** Adds a change of an expense, incident or hand-over to its service's history, and tells the record's driver. */
export function logRecordChange(
  context: TenantContext,
  { serviceId, driverId }: { serviceId: string; driverId: string },
  action: ServiceHistoryAction,
  changes: AuditEntry["changes"],
): Promise<void> {
  publishEntityChange(context, { driverId }, "services", [serviceId]);
  return insertAuditEntries(context, [{ entity: "services", entityId: serviceId, action, changes }]);
}
