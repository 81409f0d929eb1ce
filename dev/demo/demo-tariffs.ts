import type { TenantContext } from "@traslia/api/db/tenant-context";
import { agencyRepository } from "@traslia/api/repositories/customers";
import { tariffRepository, zoneRepository } from "@traslia/api/repositories/tariffs";
import { findMunicipalityAt } from "@traslia/api/gazetteer/gazetteer";
import { savedAddressUseCases } from "@traslia/api/use-cases/addresses/manage-saved-addresses";
import { DEFAULT_VAT_RATE, getNetPrice } from "@traslia/shared/domain/money/vat";
import { DESTINATIONS } from "./generate-bookings";

const VAN_FARE_FACTOR = 1.3;
const AGENCY_FARE_FACTOR = 0.9;
const AGENCY_TARIFF_COUNT = 3;

/** One zone, saved address and tariff from the airport per destination, and lower fares for one agency. */
export async function loadDemoTariffs(context: TenantContext): Promise<void> {
  const airportZone = await zoneRepository.create(context, { name: "Aeropuerto de Málaga", airportCodes: ["AGP"] });
  const agency = (await agencyRepository.listAll(context)).at(-1)!;

  for (const [index, { address, lat, lng, minutes, fare }] of DESTINATIONS.entries()) {
    const [alias, town] = address.split(", ") as [string, string];
    const municipality = findMunicipalityAt({ lat, lng });
    const isMunicipality = municipality?.name === town;
    const zone = await zoneRepository.create(context, {
      name: town,
      municipalityCodes: isMunicipality ? [municipality.code] : [],
    });
    await savedAddressUseCases.create(context, {
      address,
      aliases: [alias],
      lat,
      lng,
      zoneId: isMunicipality ? null : zone.id,
    });

    for (const agencyId of index < AGENCY_TARIFF_COUNT ? [null, agency.id] : [null]) {
      const getPrice = (factor: number): number =>
        getNetPrice(Math.round(fare * factor * (agencyId ? AGENCY_FARE_FACTOR : 1)), DEFAULT_VAT_RATE);
      await tariffRepository.create(context, {
        originZoneId: airportZone.id,
        destinationZoneId: zone.id,
        agencyId,
        priceBands: [
          { maxPassengerCount: 4, price: getPrice(1) },
          { maxPassengerCount: 8, price: getPrice(VAN_FARE_FACTOR) },
        ],
        durationMinutes: minutes,
        nightSurchargeRate: 15,
        childSeatPrice: getNetPrice(5, DEFAULT_VAT_RATE),
      });
    }
  }
}
