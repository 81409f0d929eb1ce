import { and, lte } from "drizzle-orm";
import { services } from "../../db/schema/services";
import { isOneOf } from "../../db/tenant-table";
import { NOW_PLACEHOLDER } from "../core/tenant-filter";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery, isRecentOrFuture } from "./service-alert-query";

export const serviceLateAlerts = defineAlertSource(
  "service_late",
  "services:read",
  defineServiceAlertQuery({
    where: and(
      isOneOf(services.state, ["assigned", "confirmed"]),
      lte(services.start, NOW_PLACEHOLDER),
      isRecentOrFuture,
    ),
  }),
);
