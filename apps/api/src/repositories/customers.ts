import { getTableColumns } from "drizzle-orm";
import { agencies, clients } from "../db/schema/customers";
import { createRecordRepository } from "./core/record-repository";

export const agencyRepository = createRecordRepository({
  table: agencies,
  selection: getTableColumns(agencies),
  sortColumn: agencies.name,
});

export const clientRepository = createRecordRepository({
  table: clients,
  selection: getTableColumns(clients),
  sortColumn: clients.name,
});
