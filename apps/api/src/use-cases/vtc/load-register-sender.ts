import { DomainError } from "@traslia/shared/domain/errors";
import type { VtcSetupFailure } from "@traslia/shared/domain/vtc/vtc-failures";
import type { VtcRequest, VtcResponse } from "@traslia/shared/domain/vtc/vtc-state";
import type { TenantContext } from "../../db/tenant-context";
import { loadCertificate } from "../certificates/load-certificate";

/** Call it with no transaction open. */
export type RegisterSender = (request: VtcRequest) => Promise<VtcResponse>;

/** Binds the gateway to the company's certificate. */
export async function loadRegisterSender(
  context: TenantContext,
): Promise<{ sendRequest: RegisterSender; setupFailure: null } | { sendRequest: null; setupFailure: VtcSetupFailure }> {
  const { companyId, dependencies } = context;
  const { vtcRegister, clock, logger } = dependencies;
  if (!vtcRegister) return { sendRequest: null, setupFailure: "not_configured" };
  try {
    const credentials = await loadCertificate(context);
    const sendRequest: RegisterSender = async (request) => {
      const response = await vtcRegister.sendRequest(request, credentials, clock.now().toISOString());
      if (response.type !== "accepted" && response.type !== "found") {
        logger.warn({ companyId, operation: request.operation, response }, "VTC register call failed");
      }
      return response;
    };
    return { sendRequest, setupFailure: null };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const setupFailure = error.code === "CERTIFICATE_EXPIRED" ? "certificate_expired" : "certificate_missing";
    return { sendRequest: null, setupFailure };
  }
}
