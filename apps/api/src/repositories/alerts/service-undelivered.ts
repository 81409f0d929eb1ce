import { and, gte, lte, sql } from "drizzle-orm";
import { pendingDeliveries } from "../../db/schema/pending-deliveries";
import { services } from "../../db/schema/services";
import { NOW_PLACEHOLDER } from "../core/tenant-filter";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery } from "./service-alert-query";

/** A device that is online reports a change well within this time. */
export const DELIVERY_GRACE_MINUTES = 2;

const { serviceId, driverId, serviceVersion, change, knownStart, pendingSince } = pendingDeliveries;

// A confirmation proves that an assignment arrived; a decline or a close makes any change irrelevant.
const isStillRelevant = sql`case ${change}
  when 'assignment' then ${services.state} = 'assigned' and ${services.driverId} = ${driverId}
  when 'update' then ${services.state} not in ('draft', 'closed') and ${services.driverId} = ${driverId}
  else true end`;

export const serviceUndeliveredAlerts = defineAlertSource(
  "service_undelivered",
  "services:manage",
  defineServiceAlertQuery({
    source: pendingDeliveries,
    serviceId,
    driverId,
    variant: sql`${driverId} || ':' || ${serviceVersion}`,
    details: { change },
    where: and(
      isStillRelevant,
      lte(pendingSince, sql`${NOW_PLACEHOLDER} - make_interval(mins => ${DELIVERY_GRACE_MINUTES})`),
      gte(sql`greatest(${knownStart}, ${services.start})`, sql`${NOW_PLACEHOLDER} - interval '1 hour'`),
      lte(
        sql`least(${knownStart}, ${services.start})`,
        sql`${NOW_PLACEHOLDER} + make_interval(hours => ${sql.placeholder("deliveryAlertHours")})`,
      ),
    ),
  }),
);
