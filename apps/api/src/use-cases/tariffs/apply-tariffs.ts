import type { NewService } from "@traslia/shared/contract/services";
import { countPassengers } from "@traslia/shared/domain/services/passengers";
import type { TenantContext } from "../../db/tenant-context";
import { loadTripPricer } from "./load-trip-pricer";

/** Fills each omitted `price` and `durationMinutes` from the tariffs. A given value, null included, is kept. */
export async function applyTariffs<Input extends NewService>(
  context: TenantContext,
  inputs: readonly Input[],
): Promise<Input[]> {
  const priceTrip = await loadTripPricer(
    context,
    inputs.filter(({ price, durationMinutes }) => price === undefined || durationMinutes === undefined),
  );
  return inputs.map((input) => {
    const tariffPrice = priceTrip({ ...input, passengerCount: countPassengers(input.passengers) });
    const { price = tariffPrice?.price, durationMinutes = tariffPrice?.durationMinutes } = input;
    return { ...input, price, durationMinutes };
  });
}
