import { VTC_SETUP_FAILURES, type VtcFailure } from "@traslia/shared/domain/vtc/vtc-failures";
import { clearVtcFailure } from "@traslia/shared/domain/vtc/vtc-state";
import { getToday, type TenantContext } from "../../db/tenant-context";
import { lockServices } from "../../repositories/services";
import { listPendingVtcServiceIds } from "../../repositories/vtc-services";
import { saveVtcStates } from "./save-vtc-states";

const COMPANY_FAILURES: readonly (VtcFailure | null)[] = [...VTC_SETUP_FAILURES, "not_enrolled", "request_rejected"];

/** Reschedules the pending services after a change of the certificate or of the automatic setting. */
export async function resumeVtcCommunication(context: TenantContext): Promise<void> {
  const ids = await listPendingVtcServiceIds(context, { from: getToday(context) });
  const updates = (await lockServices(context, ids)).map((service) => {
    const state = service.vtcState!;
    return { service, state: COMPANY_FAILURES.includes(state.failure) ? clearVtcFailure(state) : state };
  });
  await saveVtcStates(context, updates);
}
