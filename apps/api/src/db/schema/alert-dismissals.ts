import { text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";

export const alertDismissals = defineTenantTable(
  "alert_dismissals",
  {
    /** The company's id for the office; otherwise the user's. */
    audienceId: uuid().notNull(),
    alertId: text().notNull(),
    dismissedAt: instant().notNull(),
  },
  (table, { createUniqueIndex }) => [createUniqueIndex(table.audienceId, table.alertId)],
);
