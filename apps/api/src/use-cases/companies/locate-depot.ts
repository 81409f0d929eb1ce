import type { Company, DepotInput } from "@traslia/shared/contract/company";
import { createValidationError } from "@traslia/shared/domain/errors";
import type { CompanyRow } from "../../db/schema/companies";
import { findCompanyMunicipality, resolveAddress } from "../../gazetteer/resolve-address";

/** Given coordinates are kept; otherwise they come from the address. */
export function locateDepot(company: CompanyRow, { address = null, lat, lng }: DepotInput): Company["depot"] {
  if (lat !== undefined && lng !== undefined) return { address, lat, lng };
  const match = address && resolveAddress(address, findCompanyMunicipality(company));
  if (!match) {
    throw createValidationError({
      field: "depot",
      code: "UNKNOWN_ADDRESS",
      message: "Must have lat and lng, or an address that names a Spanish municipality or airport",
    });
  }
  return { address, lat: match.lat, lng: match.lng };
}
