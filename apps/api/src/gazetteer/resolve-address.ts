import type { Municipality } from "@traslia/shared/contract/municipalities";
import type { CompanyRow } from "../db/schema/companies";
import { findMunicipality } from "./gazetteer";
import type { Point } from "./load-municipalities";
import { matchAirport } from "./match-airport";
import { matchTown } from "./match-town";

/** `lat` and `lng` are those of the airport or the town's centre. `municipality` is null only for Gibraltar airport. */
export type ResolvedAddress = Point & { municipality: Municipality | null; airportCode: string | null };

/** Resolves free text offline. Null if it names no known place, or homonyms among which `near` does not decide. */
export function resolveAddress(text: string, near: Point | null = null): ResolvedAddress | null {
  const airport = matchAirport(text, near);
  const match = airport ?? matchTown(text, near);
  return (
    match && { lat: match.lat, lng: match.lng, municipality: match.municipality, airportCode: airport?.code ?? null }
  );
}

/** The municipality in the company's settings, else that of its address. */
export function findCompanyMunicipality({
  municipalityCode,
  address,
}: Pick<CompanyRow, "municipalityCode" | "address">): Municipality | null {
  return findMunicipality(municipalityCode) ?? resolveAddress(address ?? "")?.municipality ?? null;
}
