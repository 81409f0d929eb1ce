import { deriveVtcFields } from "@traslia/shared/domain/vtc/derive-vtc-fields";
import type { VtcState } from "@traslia/shared/domain/vtc/vtc-state";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import { saveServices } from "../../repositories/services";
import { requestVtcSync } from "./request-vtc-sync";

/**
 * Stores the state of locked services. It changes neither `version` nor `routeSheetHash`, so the register's answer
 * makes no open editor, undo, confirmation or start stale.
 */
export async function saveVtcStates(
  context: TenantContext,
  updates: readonly { service: ServiceRow; state: VtcState }[],
): Promise<ServiceRow[]> {
  const services = updates.map(({ service, state }) => ({ ...service, ...deriveVtcFields(service, state, context) }));
  await saveServices(context, services);
  await requestVtcSync(context, services);
  for (const { id, driverId } of services.filter(({ vtcState }) => !vtcState.call)) {
    publishEntityChange(context, "office", "services", [id]);
    publishEntityChange(context, { driverId }, "services", [id]);
  }
  return services;
}
