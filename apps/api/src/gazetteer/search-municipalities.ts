import type { Municipality } from "@traslia/shared/contract/municipalities";
import { findMunicipality, getGazetteer } from "./gazetteer";
import { normalizePlaceName } from "./normalize-place-name";
import { resolveAddress } from "./resolve-address";

const MAX_RESULT_COUNT = 20;

/** By INE code, address, or the name of a municipality or of one of its towns: exact matches first, then by population. */
export function searchMunicipalities(search: string): Municipality[] {
  const { placesByName } = getGazetteer();
  const prefix = normalizePlaceName(search);
  const wordPrefix = ` ${prefix}`;
  const names = [...placesByName.keys()].filter((name) => name.startsWith(prefix) || name.includes(wordPrefix));
  const matches = [
    findMunicipality(search),
    resolveAddress(search)?.municipality,
    ...[prefix, ...names].flatMap((name) => placesByName.get(name) ?? []).map((place) => place.municipality),
  ];
  return [...new Set(matches)].filter((municipality) => !!municipality).slice(0, MAX_RESULT_COUNT);
}
