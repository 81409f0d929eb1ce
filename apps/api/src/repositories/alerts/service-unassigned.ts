import { and, isNull } from "drizzle-orm";
import { services } from "../../db/schema/services";
import { isOneOf } from "../../db/tenant-table";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery, isRecentOrFuture, isSoonToStart } from "./service-alert-query";

export const serviceUnassignedAlerts = defineAlertSource(
  "service_unassigned",
  "services:manage",
  defineServiceAlertQuery({
    where: and(isOneOf(services.state, ["draft"]), isNull(services.declineReason), isRecentOrFuture, isSoonToStart),
  }),
);
