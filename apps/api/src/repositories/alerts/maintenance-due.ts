import { DUE_SOON_KM } from "@traslia/shared/domain/fleet/maintenance";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { and, eq, isNotNull, lte, not, or, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/prepared-query";
import { maintenanceEntries } from "../../db/schema/maintenance";
import { vehicles } from "../../db/schema/vehicles";
import { getToday } from "../../db/tenant-context";
import { COMPANY_PLACEHOLDER, joinByReference, whereInCompany } from "../core/tenant-filter";
import { isEntrySuperseded } from "../maintenance-entries";
import { vehicleOdometerKm } from "../vehicles";
import { defineAlertSource, MAX_ALERT_COUNT } from "./alert-source";

const { id, vehicleId, kind, nextDueDate, nextDueKm } = maintenanceEntries;

const isDueSoon = or(
  lte(nextDueDate, sql.placeholder("lastDate")),
  and(isNotNull(nextDueKm), lte(nextDueKm, sql`${vehicleOdometerKm} + ${DUE_SOON_KM}`)),
);

const getQuery = definePreparedQuery((tx) =>
  tx
    .select({ targetId: id, details: { vehicleId, kind, nextDueDate, nextDueKm, plate: vehicles.plate } })
    .from(maintenanceEntries)
    .innerJoin(vehicles, joinByReference(maintenanceEntries, vehicleId, vehicles))
    .where(
      whereInCompany(
        COMPANY_PLACEHOLDER,
        maintenanceEntries,
        eq(vehicles.active, true),
        not(isEntrySuperseded),
        isDueSoon,
      ),
    )
    .orderBy(nextDueDate, id)
    .limit(MAX_ALERT_COUNT),
);

export const maintenanceDueAlerts = defineAlertSource("maintenance_due", "fleet:manage", (context) => {
  const { tx, companyId, company } = context;
  return getQuery(tx).execute({ companyId, lastDate: addDays(getToday(context), company.reminderDays) });
});
