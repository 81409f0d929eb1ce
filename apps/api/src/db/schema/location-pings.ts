import { doublePrecision, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { drivers } from "./drivers";

export const locationPings = defineTenantTable(
  "location_pings",
  {
    driverId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    at: instant().notNull(),
  },
  (table, { createReference, createUniqueIndex }) => [
    createReference(table.driverId, drivers).onDelete("cascade"),
    createUniqueIndex(table.driverId, table.at),
  ],
);
