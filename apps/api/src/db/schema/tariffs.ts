import type { Tariff } from "@traslia/shared/contract/tariffs";
import { DEFAULT_NIGHT_PERIOD } from "@traslia/shared/domain/tariffs/price-trip";
import { boolean, doublePrecision, integer, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { netPrice, percentage, recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { agencies, clients } from "./customers";

export const zones = defineTenantTable(
  "zones",
  {
    version: recordVersion(),
    name: text().notNull(),
    municipalityCodes: text().array().notNull().default([]),
    airportCodes: text().array().notNull().default([]),
  },
  (table, { createUniqueIndex }) => [createUniqueIndex(table.name)],
);

export const savedAddresses = defineTenantTable(
  "saved_addresses",
  {
    version: recordVersion(),
    address: text().notNull(),
    aliases: text().array().notNull().default([]),
    /** The address and its aliases, normalised. */
    lookupKeys: text().array().notNull().default([]),
    municipalityCode: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    zoneId: uuid(),
  },
  (table, { createReference }) => [createReference(table.zoneId, zones)],
);

export const tariffs = defineTenantTable(
  "tariffs",
  {
    version: recordVersion(),
    originZoneId: uuid().notNull(),
    destinationZoneId: uuid().notNull(),
    isBidirectional: boolean().notNull().default(true),
    clientId: uuid(),
    agencyId: uuid(),
    priceBands: jsonb().$type<Tariff["priceBands"]>().notNull(),
    durationMinutes: integer(),
    nightSurchargeRate: percentage().notNull().default(0),
    nightStartTime: text().notNull().default(DEFAULT_NIGHT_PERIOD.nightStartTime),
    nightEndTime: text().notNull().default(DEFAULT_NIGHT_PERIOD.nightEndTime),
    childSeatPrice: netPrice(),
    extraLuggagePrice: netPrice(),
    active: boolean().notNull().default(true),
  },
  (table, { createIndex, createReference }) => [
    createReference(table.originZoneId, zones),
    createReference(table.destinationZoneId, zones),
    createReference(table.clientId, clients),
    createReference(table.agencyId, agencies),
    createIndex(table.originZoneId, table.destinationZoneId),
  ],
);
