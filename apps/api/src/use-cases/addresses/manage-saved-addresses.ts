import type { SavedAddress, SavedAddressFields } from "@traslia/shared/contract/addresses";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { assertKnownMunicipality } from "../../gazetteer/assert-known-municipality";
import { findCompanyMunicipality } from "../../gazetteer/resolve-address";
import { listSavedAddressesByKeys, savedAddressRepository } from "../../repositories/addresses";
import { acquireCompanyLock } from "../../repositories/core/company-lock";
import { getLookupKey, resolveSavedAddress } from "./load-address-book";
import { locatePlannedServices } from "./locate-planned-services";

type DerivedColumns = { lookupKeys: string[]; municipalityCode: string | null };

function deriveColumns({ company }: TenantContext, fields: SavedAddressFields): DerivedColumns {
  const { address, aliases = [], lat = null, lng = null } = fields;
  assertKnownMunicipality("municipalityCode", fields.municipalityCode);
  if ((lat === null) !== (lng === null))
    throw createValidationError({
      field: lat === null ? "lat" : "lng",
      code: "REQUIRED",
      message: "lat and lng must be set together",
    });
  return {
    lookupKeys: [address, ...aliases].map(getLookupKey),
    municipalityCode: resolveSavedAddress(fields, findCompanyMunicipality(company))?.municipality?.code ?? null,
  };
}

async function assertUniqueKeys(context: TenantContext, saved: SavedAddress & DerivedColumns): Promise<void> {
  await acquireCompanyLock(context, "saved-addresses");
  const other = (await listSavedAddressesByKeys(context, saved.lookupKeys)).find(({ id }) => id !== saved.id);
  if (!other) return;
  const field = other.lookupKeys.includes(getLookupKey(saved.address)) ? "address" : "aliases";
  const message = `Saved address ${other.id} has the same address or alias`;
  throw new DomainError("DUPLICATE_VALUE", message, { fields: [{ field, code: "DUPLICATE", message }] });
}

async function applySavedAddress<Saved extends SavedAddress & DerivedColumns>(
  context: TenantContext,
  saved: Saved,
): Promise<Saved> {
  await assertUniqueKeys(context, saved);
  await locatePlannedServices(context, saved);
  return saved;
}

export const savedAddressUseCases: typeof savedAddressRepository = {
  ...savedAddressRepository,
  async create(context, values) {
    return applySavedAddress(
      context,
      await savedAddressRepository.create(context, { ...values, ...deriveColumns(context, values) }),
    );
  },
  async update(context, id, changes) {
    const columns = deriveColumns(context, { ...(await savedAddressRepository.lock(context, id)), ...changes });
    return applySavedAddress(context, await savedAddressRepository.update(context, id, { ...changes, ...columns }));
  },
};
