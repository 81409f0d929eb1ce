import { indexById } from "@traslia/shared/domain/collections";
import type { TenantContext } from "../../db/tenant-context";
import { agencyRepository } from "../../repositories/customers";
import type { AppliedServiceChange } from "./service-change";

/** Copies the agency's current rate onto a service that closes, or whose agency is corrected after it closed. */
export async function copyCommissionRates(
  context: TenantContext,
  changes: readonly AppliedServiceChange[],
): Promise<void> {
  const services = changes
    .filter(
      ({ previous, next }) =>
        next.state === "closed" && (previous?.state !== "closed" || previous.agencyId !== next.agencyId),
    )
    .map(({ next }) => next);
  const agencyIds = services.map((service) => service.agencyId);
  const agenciesById = indexById(await agencyRepository.listByIds(context, agencyIds));
  for (const service of services) service.commissionRate = agenciesById.get(service.agencyId)?.commissionRate ?? null;
}
