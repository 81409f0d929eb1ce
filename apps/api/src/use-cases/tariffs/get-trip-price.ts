import type { PricedTrip, TariffPrice } from "@traslia/shared/contract/tariffs";
import type { UserContext } from "../../db/tenant-context";
import { loadTripPricer } from "./load-trip-pricer";

/** A partner's trip is priced for their own agency, whichever customer the request names. */
export async function getTripPrice(
  context: UserContext,
  trip: PricedTrip,
): Promise<{ tariffPrice: TariffPrice | null; vatRate: number }> {
  const { role, agencyId } = context.actor;
  const priceTrip = await loadTripPricer(context, [trip]);
  return {
    tariffPrice: priceTrip(role === "partner" ? { ...trip, agencyId, clientId: null } : trip),
    vatRate: context.company.defaultVat,
  };
}
