import type { Municipality } from "@traslia/shared/contract/municipalities";
import { splitIntoBatches } from "@traslia/shared/domain/collections";
import { polygonContains } from "d3-polygon";
import type { MunicipalityRecord, Point, Ring } from "./gazetteer-data";

/** Null at sea and abroad. The borders are simplified, so a point within some hundred metres of one can be misplaced. */
export function findContainingMunicipality(
  records: readonly MunicipalityRecord[],
  { lat, lng }: Point,
): Municipality | null {
  const record = records.find(
    ({ bounds, flatRings }) =>
      lng >= bounds.west &&
      lng <= bounds.east &&
      lat >= bounds.south &&
      lat <= bounds.north &&
      // Even-odd rule: a point in a hole is inside two rings.
      flatRings.filter((ring) => polygonContains(splitIntoBatches(ring, 2) as Ring, [lng, lat])).length % 2 === 1,
  );
  return record?.municipality ?? null;
}
