import type { Tariff } from "@traslia/shared/contract/tariffs";
import { DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { acquireCompanyLock } from "../../repositories/core/company-lock";
import { listTariffsWithin, tariffRepository } from "../../repositories/tariffs";

const IDENTIFYING_FIELDS = ["originZoneId", "destinationZoneId", "clientId", "agencyId", "active"] as const;

async function assertUniqueTariff(context: TenantContext, tariff: Tariff): Promise<Tariff> {
  await acquireCompanyLock(context, "tariffs");
  const duplicate = (await listTariffsWithin(context, [tariff.originZoneId, tariff.destinationZoneId])).find(
    (other) => other.id !== tariff.id && IDENTIFYING_FIELDS.every((field) => other[field] === tariff[field]),
  );
  if (duplicate)
    throw new DomainError("DUPLICATE_TARIFF", `Tariff ${duplicate.id} has the same zones, clientId and agencyId`);
  return tariff;
}

export const tariffUseCases: typeof tariffRepository = {
  ...tariffRepository,
  create: async (context, values) => assertUniqueTariff(context, await tariffRepository.create(context, values)),
  update: async (context, id, changes) =>
    assertUniqueTariff(context, await tariffRepository.update(context, id, changes)),
};
