import type { SavedAddress, SavedAddressFields } from "@traslia/shared/contract/addresses";
import type { TenantContext } from "../../db/tenant-context";
import { findMunicipality, findMunicipalityAt } from "../../gazetteer/gazetteer";
import type { Point } from "../../gazetteer/gazetteer-data";
import { normalizePlaceName } from "../../gazetteer/normalize-place-name";
import { findCompanyMunicipality, resolveAddress, type ResolvedAddress } from "../../gazetteer/resolve-address";
import { listSavedAddressesByKeys } from "../../repositories/addresses";

/** Knows only the saved addresses of the texts with which it was loaded. */
export type AddressBook = {
  findSavedAddress: (text: string) => SavedAddress | undefined;
  /** A saved address or alias first, then the gazetteer. `near` defaults to the company's municipality. */
  resolveAddress: (text: string, near?: Point | null) => ResolvedAddress | null;
};

/** Ignores case, accents and punctuation. Text without Latin letters or digits is its own key. */
export function getLookupKey(text: string): string {
  return normalizePlaceName(text) || text;
}

export function resolveSavedAddress(
  { address, municipalityCode = null, lat = null, lng = null }: SavedAddressFields,
  near: Point | null,
): ResolvedAddress | null {
  const point = lat === null || lng === null ? null : { lat, lng };
  const givenMunicipality = findMunicipality(municipalityCode) ?? (point && findMunicipalityAt(point));
  const match = resolveAddress(address, givenMunicipality ?? near);
  const municipality = givenMunicipality ?? match?.municipality ?? null;
  const position = point ?? (match?.municipality === municipality ? match : municipality);
  return position && { lat: position.lat, lng: position.lng, municipality, airportCode: match?.airportCode ?? null };
}

/** Costs one query, and none if `texts` is empty. */
export async function loadAddressBook(context: TenantContext, texts: readonly string[]): Promise<AddressBook> {
  const savedAddresses = await listSavedAddressesByKeys(context, [...new Set(texts)].map(getLookupKey));
  const addressesByKey = new Map(savedAddresses.flatMap((saved) => saved.lookupKeys.map((key) => [key, saved])));
  const locationsByText = new Map<string, ResolvedAddress | null>();
  const findSavedAddress: AddressBook["findSavedAddress"] = (text) => addressesByKey.get(getLookupKey(text));

  function resolveNear(text: string, near: Point | null): ResolvedAddress | null {
    const savedAddress = findSavedAddress(text);
    return savedAddress ? resolveSavedAddress(savedAddress, near) : resolveAddress(text, near);
  }

  return {
    findSavedAddress,
    resolveAddress(text, near) {
      if (near) return resolveNear(text, near);
      if (!locationsByText.has(text))
        locationsByText.set(text, resolveNear(text, findCompanyMunicipality(context.company)));
      return locationsByText.get(text) ?? null;
    },
  };
}
