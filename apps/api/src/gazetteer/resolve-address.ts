import type { Municipality } from "@traslia/shared/contract/municipalities";
import type { CompanyRow } from "../db/schema/companies";
import { findMunicipality } from "./gazetteer";
import type { Point } from "./gazetteer-data";
import { matchAirport } from "./match-airport";
import { matchTown } from "./match-town";

/** `lat` and `lng` are those of the airport or the town's centre. `municipality` is null only for Gibraltar airport. */
export type ResolvedAddress = Point & { municipality: Municipality | null; airportCode: string | null };

/** Resolves free text offline. Null if it names no known place, or homonyms among which `near` does not decide. */
export function resolveAddress(text: string, near: Point | null = null): ResolvedAddress | null {
  const airport = matchAirport(text, near);
  if (airport) {
    const { lat, lng, code, municipalityCode } = airport;
    return { lat, lng, municipality: findMunicipality(municipalityCode), airportCode: code };
  }
  const town = matchTown(text, near);
  return town && { lat: town.lat, lng: town.lng, municipality: town.municipality, airportCode: null };
}

/** The municipality in the company's settings, else that of its address. */
export function findCompanyMunicipality({
  municipalityCode,
  address,
}: Pick<CompanyRow, "municipalityCode" | "address">): Municipality | null {
  return findMunicipality(municipalityCode) ?? resolveAddress(address ?? "")?.municipality ?? null;
}
