import { gte, sql } from "drizzle-orm";
import { incidents } from "../../db/schema/incidents";
import { NOW_PLACEHOLDER } from "../core/tenant-filter";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery } from "./service-alert-query";

export const incidentReportedAlerts = defineAlertSource(
  "incident_reported",
  "services:manage",
  defineServiceAlertQuery({
    source: incidents,
    serviceId: incidents.serviceId,
    targetId: incidents.id,
    driverId: incidents.driverId,
    details: { text: incidents.text },
    where: gte(incidents.receivedAt, sql`${NOW_PLACEHOLDER} - interval '7 days'`),
  }),
);
