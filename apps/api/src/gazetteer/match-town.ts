import type { NamedPlace } from "./build-name-index";
import { getGazetteer } from "./gazetteer";
import type { Point } from "./gazetteer-data";
import { normalizePlaceName } from "./normalize-place-name";
import { selectCandidate } from "./select-candidate";

/** The first two digits are the province's INE code; the third is 0 only in its capital. */
const POSTAL_CODE_PATTERN = /\b(0[1-9]|[1-4]\d|5[0-2])(\d)\d\d\b/;
const SEPARATOR_PATTERN = /[,;()\n]|\s[-–]\s|\b\d{5}\b/;
const DISTRICT_SUFFIX_PATTERN = / (city )?(centro|centre|center|city|ciudad|capital|costa|pueblo)$/;

function listCandidates(name: string, provinceCode: string | undefined): NamedPlace[] {
  const { placesByName } = getGazetteer();
  const places = (placesByName.get(name) ?? placesByName.get(name.replace(DISTRICT_SUFFIX_PATTERN, "")) ?? []).filter(
    ({ municipality }) => municipality.code.startsWith(provinceCode ?? ""),
  );
  return places.some((place) => place.isOfficialName) ? places.filter((place) => place.isOfficialName) : places;
}

/**
 * Matches the last part of an address that is a town's whole name, so `Calle Granada` and `Hotel Sevilla` match nothing.
 * A postal code or a trailing province selects among homonyms, and after them `near`.
 */
export function matchTown(text: string, near: Point | null): NamedPlace | null {
  const [, postalProvinceCode, postalZone = "0"] = POSTAL_CODE_PATTERN.exec(text) ?? [];
  let provinceCode = postalProvinceCode;
  let provincialCapital: NamedPlace | null = null;

  for (const name of text.split(SEPARATOR_PATTERN).map(normalizePlaceName).reverse()) {
    const namedProvinceCode = getGazetteer().provinceCodesByName.get(name);
    provinceCode ??= namedProvinceCode;
    const candidates = listCandidates(name, provinceCode);
    if (namedProvinceCode) provincialCapital ??= selectCandidate(candidates, near);
    else if (candidates.length > 0) return selectCandidate(candidates, near);
  }
  return postalZone === "0" ? provincialCapital : null;
}
