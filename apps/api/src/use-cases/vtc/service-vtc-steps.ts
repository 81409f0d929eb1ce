import { applyVtcEdit, deriveVtcFields } from "@traslia/shared/domain/vtc/derive-vtc-fields";
import { isVtcRequired } from "@traslia/shared/domain/vtc/vtc-data";
import { INITIAL_VTC_STATE } from "@traslia/shared/domain/vtc/vtc-state";
import type { TenantContext } from "../../db/tenant-context";
import type { AppliedServiceChange } from "../services/service-change";
import { requestVtcSync } from "./request-vtc-sync";

/** Reads the parties that `deriveRouteSheets` has set, and costs no query. */
export function deriveVtcColumns(context: TenantContext, changes: readonly AppliedServiceChange[]): void {
  for (const { previous, next } of changes) {
    if (!next.vtcState && !isVtcRequired(next)) continue;
    const state = applyVtcEdit(previous, next, next.vtcState ?? INITIAL_VTC_STATE, context.now);
    Object.assign(next, deriveVtcFields(next, state, context));
  }
}

export function scheduleVtcCalls(context: TenantContext, changes: readonly AppliedServiceChange[]): Promise<void> {
  const services = changes.filter(({ previous, next }) => previous?.vtcDueAt !== next.vtcDueAt).map(({ next }) => next);
  return requestVtcSync(context, services);
}
