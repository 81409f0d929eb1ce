import type { VtcRequest, VtcResponse } from "@traslia/shared/domain/vtc/vtc-state";
import type { CertificateCredentials } from "../../security/pkcs12";

export type VtcRegisterGateway = {
  /** Sends `request` at most once, and never rejects. */
  sendRequest: (request: VtcRequest, credentials: CertificateCredentials, now: string) => Promise<VtcResponse>;
};
