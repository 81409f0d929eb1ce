import type { AddressSuggestion } from "@traslia/shared/contract/addresses";
import { matchesSearch } from "@traslia/shared/domain/input/normalize-text";
import type { UserContext } from "../../db/tenant-context";
import { listAirportAddresses } from "../../gazetteer/list-airport-addresses";
import { searchMunicipalities } from "../../gazetteer/search-municipalities";
import { countAddressUses, savedAddressRepository } from "../../repositories/addresses";
import { getLookupKey } from "./load-address-book";

const MAX_SUGGESTION_COUNT = 6;
const MIN_GAZETTEER_SEARCH_LENGTH = 3;

type Candidate = AddressSuggestion & { useCount: number; searchValues: (string | null)[] };

function suggestGazetteerAddresses(search: string): AddressSuggestion[] {
  if (search.length < MIN_GAZETTEER_SEARCH_LENGTH) return [];
  return [
    ...listAirportAddresses()
      .filter(({ name, address }) => matchesSearch(search, [address, name]))
      .map(({ address }) => ({ address, source: "airport" as const })),
    ...searchMunicipalities(search)
      .map(({ name, province }) => (name === province ? name : `${name}, ${province}`))
      .filter((address) => matchesSearch(search, [address]))
      .map((address) => ({ address, source: "municipality" as const })),
  ];
}

/** Saved addresses can be other customers' homes, so a partner gets none. The uses of an alias count for its address. */
export async function suggestAddresses(context: UserContext, search: string): Promise<AddressSuggestion[]> {
  const isPartner = context.actor.role === "partner";
  const candidatesByKey = new Map<string, Candidate>();
  for (const saved of isPartner ? [] : await savedAddressRepository.listAll(context)) {
    const { address, aliases, municipalityName } = saved;
    const candidate: Candidate = {
      address,
      source: "saved",
      useCount: 0,
      searchValues: [address, municipalityName, ...aliases],
    };
    for (const key of saved.lookupKeys) candidatesByKey.set(key, candidate);
  }
  for (const { address, useCount } of await countAddressUses(context, isPartner ? context.actor.agencyId : null)) {
    const key = getLookupKey(address);
    const candidate = candidatesByKey.get(key);
    if (candidate) candidate.useCount += useCount;
    else candidatesByKey.set(key, { address, source: "history", useCount, searchValues: [address] });
  }

  const knownAddresses = [...new Set(candidatesByKey.values())]
    .filter(({ searchValues }) => matchesSearch(search, searchValues))
    .sort((left, right) => right.useCount - left.useCount);
  const gazetteerAddresses = suggestGazetteerAddresses(search).filter(
    ({ address }) => !candidatesByKey.has(getLookupKey(address)),
  );
  return [...knownAddresses, ...gazetteerAddresses].slice(0, MAX_SUGGESTION_COUNT);
}
