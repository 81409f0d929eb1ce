import { DELIVERY_CHANGES } from "@traslia/shared/domain/services/driver-changes";
import { integer, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { drivers } from "./drivers";
import { services } from "./services";

/** The latest change to a service that a driver's device has not yet reported. */
export const pendingDeliveries = defineTenantTable(
  "pending_deliveries",
  {
    driverId: uuid().notNull(),
    serviceId: uuid().notNull(),
    serviceVersion: integer().notNull(),
    change: text({ enum: DELIVERY_CHANGES }).notNull(),
    knownStart: instant().notNull(),
    pendingSince: instant().notNull(),
  },
  (table, { createEnumCheck, createReference, createUniqueIndex }) => [
    createEnumCheck(table.change, DELIVERY_CHANGES),
    createReference(table.driverId, drivers).onDelete("cascade"),
    createReference(table.serviceId, services).onDelete("cascade"),
    createUniqueIndex(table.driverId, table.serviceId),
  ],
);
