import type { ServiceFields } from "@traslia/shared/contract/services";
import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { moveOccurrenceStart } from "@traslia/shared/domain/services/recurrence";
import { isPlannedState } from "@traslia/shared/domain/services/service-states";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { lockFollowingServices } from "../../repositories/service-series";
import { editServices } from "./edit-services";

/** Repeats an edit of `editedService` on the later services of its series that have not started. Their other fields stay. */
export async function editFollowingServices(
  context: TenantContext,
  editedService: ServiceRow,
  requestedChanges: Partial<ServiceFields>,
): Promise<void> {
  const { start: to, ...changes } = pickChangedFields<ServiceFields>(editedService, requestedChanges);
  const services = (await lockFollowingServices(context, editedService)).filter(({ state }) => isPlannedState(state));
  await editServices(
    context,
    services.map((service) => {
      const start =
        to && moveOccurrenceStart(service.start, { from: editedService.start, to }, context.company.timeZone);
      return { service, changes: { ...changes, start }, action: "update" };
    }),
  );
}
