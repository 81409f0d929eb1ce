import type { PricedTrip, TariffPrice } from "@traslia/shared/contract/tariffs";
import type { Zone } from "@traslia/shared/contract/zones";
import { groupBy } from "@traslia/shared/domain/collections";
import { priceTrip } from "@traslia/shared/domain/tariffs/price-trip";
import type { TenantContext } from "../../db/tenant-context";
import { listTariffsWithin, zoneRepository } from "../../repositories/tariffs";
import { loadAddressBook, type AddressBook } from "../addresses/load-address-book";

export type TripPricer = (trip: PricedTrip) => TariffPrice | null;

function countZoneMembers(zone: Zone): number {
  return zone.municipalityCodes.length + zone.airportCodes.length;
}

/** The saved address's zone, then the smallest zones first. An airport with a zone is not part of its municipality's. */
function listZoneIds(zones: readonly Zone[], addressBook: AddressBook, text: string): string[] {
  const { airportCode, municipality } = addressBook.resolveAddress(text) ?? {};
  const airportZones = zones.filter((zone) => airportCode && zone.airportCodes.includes(airportCode));
  const townZones = zones.filter((zone) => municipality && zone.municipalityCodes.includes(municipality.code));
  const containingZones = (airportZones.length > 0 ? airportZones : townZones).sort(
    (left, right) => countZoneMembers(left) - countZoneMembers(right),
  );
  return [addressBook.findSavedAddress(text)?.zoneId ?? [], ...containingZones.map(({ id }) => id)].flat();
}

function getPairKey(...zoneIds: string[]): string {
  return zoneIds.sort().join();
}

/** Loads, in at most three queries, what prices any trip between the addresses of `routes`. */
export async function loadTripPricer(
  context: TenantContext,
  routes: readonly Pick<PricedTrip, "pickup" | "dropoff">[],
): Promise<TripPricer> {
  const zones = routes.length > 0 ? await zoneRepository.listAll(context) : [];
  if (zones.length === 0) return () => null;

  const texts = [...new Set(routes.flatMap(({ pickup, dropoff }) => [pickup, dropoff]))];
  const addressBook = await loadAddressBook(context, texts);
  const zoneIdsByText = new Map(texts.map((text) => [text, listZoneIds(zones, addressBook, text)]));
  const tariffsByPair = groupBy(
    await listTariffsWithin(context, [...new Set([...zoneIdsByText.values()].flat())]),
    (tariff) => getPairKey(tariff.originZoneId, tariff.destinationZoneId),
  );

  return (trip) => {
    const pickupZoneIds = zoneIdsByText.get(trip.pickup) ?? [];
    const dropoffZoneIds = zoneIdsByText.get(trip.dropoff) ?? [];
    const tariffs = pickupZoneIds.flatMap((pickupZoneId) =>
      dropoffZoneIds.flatMap((dropoffZoneId) => tariffsByPair.get(getPairKey(pickupZoneId, dropoffZoneId)) ?? []),
    );
    return priceTrip(tariffs, { ...trip, pickupZoneIds, dropoffZoneIds }, context.company.timeZone);
  };
}
