import { serviceSchema } from "@traslia/shared/contract/services";
import { describeChanges } from "@traslia/shared/domain/changed-fields";
import type { TenantContext } from "../../db/tenant-context";
import { insertAuditEntries } from "../../repositories/audit-entries";
import type { AppliedServiceChange } from "./service-change";

const RECORDED_FIELDS = serviceSchema.omit({ id: true, companyId: true, version: true }).keyof().options;

export function recordServiceHistory(context: TenantContext, changes: readonly AppliedServiceChange[]): Promise<void> {
  return insertAuditEntries(
    context,
    changes.map(({ previous, next, action, reason, occurredAt }) => ({
      entity: "services",
      entityId: next.id,
      action,
      reason,
      occurredAt,
      changes: describeChanges(previous, next, RECORDED_FIELDS),
    })),
  );
}
