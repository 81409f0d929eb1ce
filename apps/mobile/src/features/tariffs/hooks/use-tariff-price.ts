import { tariffEndpoints, type PricedTrip, type TariffPrice } from "@traslia/shared/contract/tariffs";
import { keepPreviousData } from "@tanstack/react-query";
import { InvalidInput } from "@traslia/shared/domain/input/parse-result";
import { useApiQuery } from "@/services/api/queries";

/** A form's current values, which may be incomplete or unreadable. */
export type TripDraft = Partial<Record<keyof PricedTrip, unknown>>;

/** Undefined without a route, and until the first response. Later it keeps the previous response while it loads. */
export function useTariffPrice(draft: TripDraft): { tariffPrice: TariffPrice | null; vatRate: number } | undefined {
  const readableValues = Object.entries(draft).filter(([, value]) => value && !(value instanceof InvalidInput));
  const trip = tariffEndpoints.getPrice.query.safeParse(Object.fromEntries(readableValues)).data;
  const { data } = useApiQuery(
    tariffEndpoints.getPrice,
    { query: trip! },
    { enabled: Boolean(trip), placeholderData: keepPreviousData },
  );
  return trip && data;
}
