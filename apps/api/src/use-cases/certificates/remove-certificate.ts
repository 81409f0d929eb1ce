import { DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { deleteCertificate } from "../../repositories/certificates";

export async function removeCertificate(context: TenantContext): Promise<null> {
  if (context.company.invoicingRegime === "verifactu") {
    throw new DomainError("CERTIFICATE_IN_USE", "invoicingRegime verifactu needs a certificate; replace it instead");
  }
  await deleteCertificate(context);
  return null;
}
