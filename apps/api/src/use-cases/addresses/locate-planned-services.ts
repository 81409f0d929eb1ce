import { isPlannedState } from "@traslia/shared/domain/services/service-states";
import type { TenantContext } from "../../db/tenant-context";
import { listUnlocatedServices } from "../../repositories/addresses";
import { lockServices } from "../../repositories/services";
import { editServices } from "../services/edit-services";
import { ADDRESS_FIELDS } from "../services/locate-addresses";
import { getLookupKey } from "./load-address-book";

/** Gives a saved address's location to the services yet to start that name it and have no municipality for it. */
export async function locatePlannedServices(
  context: TenantContext,
  { lookupKeys, municipalityCode }: { lookupKeys: string[]; municipalityCode: string | null },
): Promise<void> {
  if (!municipalityCode) return;
  const isMatch = (text: string): boolean => lookupKeys.includes(getLookupKey(text));
  const serviceIds = (await listUnlocatedServices(context))
    .filter(({ pickup, dropoff }) => isMatch(pickup) || isMatch(dropoff))
    .map(({ id }) => id);
  if (serviceIds.length === 0) return;

  const services = (await lockServices(context, serviceIds)).filter(({ state }) => isPlannedState(state));
  await editServices(
    context,
    services.map((service) => {
      const fields = ADDRESS_FIELDS.filter((field) => !service[`${field}MunicipalityCode`] && isMatch(service[field]));
      const changes = Object.fromEntries(fields.map((field) => [`${field}MunicipalityCode`, municipalityCode]));
      return { service, changes, action: "update" };
    }),
  );
}
