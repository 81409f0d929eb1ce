import { sql } from "drizzle-orm";
import { customType, integer, numeric } from "drizzle-orm/pg-core";

export const CURRENT_COMPANY_ID = sql`nullif(current_setting('app.company_id', true), '')::uuid`;

/** `timestamptz`, read and written as an ISO 8601 string in UTC, as the contract carries it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const binary = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const amount = () => numeric({ precision: 14, scale: 2, mode: "number" });

export const netPrice = () => numeric({ precision: 14, scale: 4, mode: "number" });

export const percentage = () => numeric({ precision: 5, scale: 2, mode: "number" });

export const recordVersion = () => integer().notNull().default(1);
