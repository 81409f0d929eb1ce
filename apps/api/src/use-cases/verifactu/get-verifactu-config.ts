import { DomainError } from "@traslia/shared/domain/errors";
import type { VerifactuConfig } from "../../config/verifactu-environment";
import type { TenantContext } from "../../db/tenant-context";

export function getVerifactuConfig({ dependencies }: TenantContext): VerifactuConfig {
  const { verifactu } = dependencies.config;
  if (!verifactu) throw new DomainError("AEAT_NOT_CONFIGURED", "AEAT_URL or a VERIFACTU_* variable is not set");
  return verifactu;
}
