import { getResourceStatus } from "@traslia/shared/domain/fleet/availability";
import { and, desc, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { handovers } from "../db/schema/handovers";
import { services } from "../db/schema/services";
import { vehicles } from "../db/schema/vehicles";
import { subqueryBuilder } from "../db/subquery-builder";
import { isOneOf } from "../db/tenant-table";
import { createRecordRepository } from "./core/record-repository";
import { joinByReference } from "./core/tenant-filter";
import { selectDocumentExpiries, vehicleAuthorization } from "./documents";
import { selectHasStartedService } from "./resource-status";
import { vehicleMaintenanceWindows } from "./unavailability";

const closedServices = alias(services, "closed_services");

const lastClosedKm = subqueryBuilder
  .select({ endKm: closedServices.endKm })
  .from(closedServices)
  .where(
    and(joinByReference(closedServices, closedServices.vehicleId, vehicles), isOneOf(closedServices.state, ["closed"])),
  )
  .orderBy(desc(closedServices.start))
  .limit(1);

const lastHandoverKm = subqueryBuilder
  .select({ endKm: handovers.endKm })
  .from(handovers)
  .where(joinByReference(handovers, handovers.vehicleId, vehicles))
  .orderBy(desc(handovers.endedAt))
  .limit(1);

/** The reading at the latest close or hand-over of the `vehicles` row in the enclosing query. */
export const vehicleOdometerKm = sql<number | null>`greatest(${lastClosedKm}, ${lastHandoverKm})`.inlineParams();

export const vehicleRepository = createRecordRepository({
  table: vehicles,
  selection: {
    ...getTableColumns(vehicles),
    hasStartedService: selectHasStartedService(vehicles, services.vehicleId),
    odometerKm: vehicleOdometerKm,
    documentExpiries: selectDocumentExpiries(vehicles),
    authorization: vehicleAuthorization,
    maintenanceWindows: vehicleMaintenanceWindows,
  },
  sortColumn: vehicles.plate,
  deriveFields: (vehicle, { now, company }) => ({ status: getResourceStatus(vehicle, now, company.timeZone) }),
});
