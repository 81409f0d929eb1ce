import { PARTY_TYPES } from "@traslia/shared/contract/settlements";
import { text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";

/**
 * The services that a party's next settlement must examine. `routines/unsettled-services.sql` appends a row for each
 * change. Rows are not unique, so that deleting the visible ones cannot hide a change that is still uncommitted.
 */
export const unsettledServices = defineTenantTable(
  "unsettled_services",
  {
    serviceId: uuid().notNull(),
    partyType: text({ enum: PARTY_TYPES }).notNull(),
    partyId: uuid().notNull(),
    /** Null if the row applies to every period, because its service may still move. */
    start: instant(),
  },
  (table, { createIndex }) => [createIndex(table.partyType, table.start)],
);
