/** Kinds of server data. A write to one invalidates every cached query that reads it. */
export const ENTITY_NAMES = [
  "company",
  "users",
  "drivers",
  "vehicles",
  "documents",
  "absences",
  "maintenanceEntries",
  "maintenanceWindows",
  "alerts",
  "reminders",
  "agencies",
  "clients",
  "services",
  "plans",
  "expenses",
  "zones",
  "savedAddresses",
  "tariffs",
  "quotes",
  "transferRequests",
  "settlements",
  "invoices",
  "certificate",
  "errorLogs",
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];
