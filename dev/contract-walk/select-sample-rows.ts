import { dumpCompany } from "../testing/dump-company";
import type { RowsByTable } from "../testing/id-probes";
import type { TestCompany, TestUser } from "../testing/test-company";

/** One row per table. Where it matters, that with the most dependent rows among those that every role may read. */
export function selectSampleRows({
  server,
  id,
  driver,
  partner,
}: TestCompany & Record<"driver" | "partner", TestUser>): Promise<RowsByTable> {
  const [driverId, agencyId] = [`'${driver.user.driverId}'`, `'${partner.user.agencyId}'`];
  const clauseByTable: Record<string, string> = {
    agencies: `and id = ${agencyId}`,
    clients: `and id = (select billing_client_id from agencies where id = ${agencyId})`,
    drivers: `and id = ${driverId}`,
    invoices: `order by agency_id is not distinct from ${agencyId} desc, total desc`,
    quotes: "and state = 'draft'",
    services: `and driver_id = ${driverId} and state = 'closed' order by start desc`,
    settlements: "order by party_type = 'driver' desc, \"to\" - \"from\" desc, subtotals -> 'pay' desc",
    transfer_requests: `and agency_id = ${agencyId} and state = 'accepted'`,
    users: "and role = 'dispatcher'",
    vehicles: `and id = (select default_vehicle_id from drivers where id = ${driverId})`,
  };
  return dumpCompany(server, id, (tableName) => `${clauseByTable[tableName] ?? ""} limit 1`);
}
