import type { Company, DepotInput } from "@traslia/shared/contract/company";
import { createValidationError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { loadAddressBook } from "../addresses/load-address-book";

/** Given coordinates are kept; otherwise they come from the address. */
export async function locateDepot(
  context: TenantContext,
  { address = null, lat, lng }: DepotInput,
): Promise<Company["depot"]> {
  if (lat !== undefined && lng !== undefined) return { address, lat, lng };
  const match = address && (await loadAddressBook(context, [address])).resolveAddress(address);
  if (!match) {
    throw createValidationError({
      field: "depot",
      code: "UNKNOWN_ADDRESS",
      message: "Must have lat and lng, or an address that is saved or names a Spanish municipality or airport",
    });
  }
  return { address, lat: match.lat, lng: match.lng };
}
