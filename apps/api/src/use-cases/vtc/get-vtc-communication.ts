import type { VtcCommunication } from "@traslia/shared/contract/vtc";
import { buildPartialVtcData } from "@traslia/shared/domain/vtc/vtc-data";
import { INITIAL_VTC_STATE } from "@traslia/shared/domain/vtc/vtc-state";
import type { TenantContext } from "../../db/tenant-context";
import { getService } from "../../repositories/services";
import { listVtcAttempts } from "../../repositories/vtc-attempts";
import { loadRegisterSender } from "./load-register-sender";

export async function getVtcCommunication(context: TenantContext, serviceId: string): Promise<VtcCommunication> {
  const service = await getService(context, serviceId);
  const { registration, mayHaveDuplicate, call } = service.vtcState ?? INITIAL_VTC_STATE;
  return {
    data: buildPartialVtcData(service),
    registration: registration && { ...registration, data: { ...registration.data, ...registration.delay } },
    setupFailure: (await loadRegisterSender(context)).setupFailure,
    mayHaveDuplicate,
    nextAttemptAt: call ? null : service.vtcDueAt,
    attempts: await listVtcAttempts(context, serviceId),
  };
}
