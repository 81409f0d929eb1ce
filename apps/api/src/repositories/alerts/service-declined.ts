import { and, isNotNull } from "drizzle-orm";
import { services } from "../../db/schema/services";
import { isOneOf } from "../../db/tenant-table";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery, isRecentOrFuture } from "./service-alert-query";

export const serviceDeclinedAlerts = defineAlertSource(
  "service_declined",
  "services:manage",
  defineServiceAlertQuery({
    where: and(isOneOf(services.state, ["draft"]), isNotNull(services.declineReason), isRecentOrFuture),
    details: { reason: services.declineReason },
  }),
);
