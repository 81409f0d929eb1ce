import { randomUUID } from "node:crypto";
import type { NewService } from "@traslia/shared/contract/services";
import { toZonedDateTime } from "@traslia/shared/domain/time/local-time";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { allocateNumbers } from "../../repositories/counters";
import { SERVICE_DEFAULTS } from "../../repositories/services";
import { applyTariffs } from "../tariffs/apply-tariffs";
import { editServices, type CheckedService } from "./edit-services";

/** Each input may also set columns that the editor does not offer, such as the link to its origin. */
export async function createServices(
  context: TenantContext,
  inputs: readonly (NewService & Partial<ServiceRow>)[],
): Promise<CheckedService[]> {
  const { company, companyId, now } = context;
  const { year } = toZonedDateTime(now, company.timeZone);
  const pricedInputs = await applyTariffs(context, inputs);
  const firstNumber = await allocateNumbers(context, `contract:${year}`, inputs.length);

  return editServices(
    context,
    pricedInputs.map(({ driverId, vehicleId, ...input }, index) => {
      const service: ServiceRow = {
        ...SERVICE_DEFAULTS,
        id: randomUUID(),
        vatRate: company.defaultVat,
        // A service that is entered after the fact was contracted no later than its start.
        contractedAt: input.start < now ? input.start : now,
        ...Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined)),
        companyId,
        version: 0,
        state: "draft",
        contractNumber: `${year}-${String(firstNumber + index).padStart(6, "0")}`,
      };
      return { service, changes: { driverId, vehicleId }, action: "create" };
    }),
  );
}
