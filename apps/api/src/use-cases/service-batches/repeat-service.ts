import type { BatchResult, RecurrenceRequest } from "@traslia/shared/contract/service-batches";
import { createValidationError } from "@traslia/shared/domain/errors";
import { copyServiceFields } from "@traslia/shared/domain/services/copy-service";
import { listOccurrenceStarts, MAX_SERIES_DAY_COUNT } from "@traslia/shared/domain/services/recurrence";
import { addDays, getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { TenantContext } from "../../db/tenant-context";
import { lockFollowingServices } from "../../repositories/service-series";
import { lockService } from "../../repositories/services";
import { applyServiceChanges } from "../services/apply-service-changes";
import { createServices } from "../services/create-services";
import { summarizeBatch } from "./change-service-batch";

/** Skips the days on which the series already has a service, so a repeat adds nothing and a later `until` extends it. */
export async function repeatService(
  context: TenantContext,
  serviceId: string,
  recurrence: RecurrenceRequest,
): Promise<BatchResult> {
  const { timeZone } = context.company;
  const service = await lockService(context, serviceId);
  const firstDate = getLocalDate(service.start, timeZone);
  if (recurrence.until <= firstDate || recurrence.until > addDays(firstDate, MAX_SERIES_DAY_COUNT)) {
    const message = `Must be 1 to ${MAX_SERIES_DAY_COUNT} days after ${firstDate}`;
    throw createValidationError({ field: "until", code: "INVALID_SERIES_END", message });
  }

  const seriesId = service.seriesId ?? service.id;
  if (!service.seriesId) await applyServiceChanges(context, [{ service, changes: { seriesId }, action: "update" }]);

  const occupiedDates = new Set(
    (await lockFollowingServices(context, service)).map(({ start }) => getLocalDate(start, timeZone)),
  );
  const starts = listOccurrenceStarts(service.start, recurrence, timeZone).filter(
    (start) => !occupiedDates.has(getLocalDate(start, timeZone)),
  );
  const { driverId, vehicleId } = service;
  const fields = {
    ...copyServiceFields(service),
    seriesId,
    ...(recurrence.keepsAssignment && { driverId, vehicleId }),
  };
  return summarizeBatch(
    await createServices(
      context,
      starts.map((start) => ({ ...fields, start })),
    ),
  );
}
