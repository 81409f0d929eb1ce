import { buildServiceSearchText } from "@traslia/shared/domain/services/search-text";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { saveServices } from "../../repositories/services";
import { recordHandovers } from "../handovers/record-handovers";
import { deriveInvoicingState, updateServiceInvoices } from "../invoices/service-invoice-steps";
import { moveServiceReminders } from "../reminders/move-service-reminders";
import { trackPendingDeliveries } from "../reminders/track-deliveries";
import { deriveRouteSheets } from "../route-sheets/derive-route-sheets";
import { syncTransferRequests } from "../transfer-requests/sync-transfer-requests";
import { deriveVtcColumns, scheduleVtcCalls } from "../vtc/service-vtc-steps";
import { publishServiceChanges } from "./publish-service-changes";
import { copyCommissionRates } from "./copy-commission-rates";
import { deriveFormerAssignments } from "./derive-former-assignments";
import { recordServiceHistory } from "./record-service-history";
import type { AppliedServiceChange, ServiceChange, ServiceChangeStep } from "./service-change";

/** Steps that derive columns by assigning to `next`, before it is written. */
const DERIVATION_STEPS: readonly ServiceChangeStep[] = [
  deriveFormerAssignments,
  deriveRouteSheets,
  deriveVtcColumns,
  copyCommissionRates,
  deriveInvoicingState,
  deriveSearchText,
];

/** Steps that follow from the written rows, in the same transaction. */
const EFFECT_STEPS: readonly ServiceChangeStep[] = [
  recordServiceHistory,
  moveServiceReminders,
  trackPendingDeliveries,
  recordHandovers,
  scheduleVtcCalls,
  updateServiceInvoices,
  syncTransferRequests,
  publishServiceChanges,
];

function deriveSearchText(_context: TenantContext, changes: readonly AppliedServiceChange[]): void {
  for (const { next } of changes) next.searchText = buildServiceSearchText(next, next.routeSheetParties?.plate);
}

/** The one path by which services are written. Every step handles the whole batch in a fixed number of queries. */
export async function applyServiceChanges(
  context: TenantContext,
  serviceChanges: readonly ServiceChange[],
): Promise<ServiceRow[]> {
  if (serviceChanges.length === 0) return [];

  const appliedChanges = serviceChanges.map(({ service, changes, action, reason = null, ...details }) => ({
    ...details,
    previous: action === "create" ? null : service,
    next: { ...service, ...changes, version: service.version + 1 },
    action,
    reason,
  }));
  const rows = appliedChanges.map(({ next }) => next);

  for (const deriveColumns of DERIVATION_STEPS) await deriveColumns(context, appliedChanges);
  await saveServices(context, rows);
  for (const runEffect of EFFECT_STEPS) await runEffect(context, appliedChanges);
  return rows;
}
