import { and, gt } from "drizzle-orm";
import { services } from "../../db/schema/services";
import { isOneOf } from "../../db/tenant-table";
import { NOW_PLACEHOLDER } from "../core/tenant-filter";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery, isSoonToStart } from "./service-alert-query";

export const serviceUnconfirmedAlerts = defineAlertSource(
  "service_unconfirmed",
  "services:read",
  defineServiceAlertQuery({
    where: and(isOneOf(services.state, ["assigned"]), gt(services.start, NOW_PLACEHOLDER), isSoonToStart),
  }),
);
