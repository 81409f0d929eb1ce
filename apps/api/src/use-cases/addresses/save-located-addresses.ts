import type { ServiceFields } from "@traslia/shared/contract/services";
import type { TenantContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import { ADDRESS_FIELDS } from "../services/locate-addresses";
import { loadAddressBook } from "./load-address-book";
import { savedAddressUseCases } from "./manage-saved-addresses";

/** Saves each address that has a municipality in `service` and had none in `previousService`. */
export async function saveLocatedAddresses(
  context: TenantContext,
  previousService: ServiceFields,
  service: ServiceFields,
): Promise<void> {
  for (const field of ADDRESS_FIELDS) {
    const address = service[field];
    const municipalityCode = service[`${field}MunicipalityCode`];
    if (!municipalityCode || previousService[`${field}MunicipalityCode`]) continue;

    const savedAddress = (await loadAddressBook(context, [address])).findSavedAddress(address);
    if (!savedAddress) await savedAddressUseCases.create(context, { address, municipalityCode });
    else if (!savedAddress.municipalityCode)
      await savedAddressUseCases.update(context, savedAddress.id, { municipalityCode });
  }
  publishEntityChange(context, "office", "savedAddresses");
}
