import type { PartialVtcData } from "../../contract/vtc-data";

/** The register's times have no offset. This zone applies to every company, including those in the Canary Islands. */
export const VTC_TIME_ZONE = "Europe/Madrid";

type FarthestPoint = Pick<PartialVtcData, "farthestAddress" | "farthestMunicipalityCode">;

/** `4821KLM` as the register takes it: `4821-KLM`. */
export function hyphenatePlate(plate: string): string {
  return plate.match(/\d+|\D+/g)?.join("-") ?? plate;
}

/** The register demands one whenever a trip ends in the municipality in which it starts. */
export function needsFarthestPoint(data: PartialVtcData): boolean {
  return data.pickupMunicipalityCode !== null && data.pickupMunicipalityCode === data.dropoffMunicipalityCode;
}

/** The farthest point of a one-way trip is its drop-off. */
export function getFarthestPoint(data: PartialVtcData): FarthestPoint {
  return {
    farthestAddress: data.farthestAddress ?? data.dropoff,
    farthestMunicipalityCode: data.farthestMunicipalityCode ?? data.dropoffMunicipalityCode,
  };
}
