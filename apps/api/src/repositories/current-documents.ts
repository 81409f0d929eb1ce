import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { documents } from "../db/schema/documents";
import { drivers } from "../db/schema/drivers";
import { vehicles } from "../db/schema/vehicles";
import { subqueryBuilder } from "../db/subquery-builder";
import { COMPANY_PLACEHOLDER, joinByReference, whereInCompany } from "./core/tenant-filter";
import { isCurrentDocument } from "./documents";

/** Subqueries instead of joins, which the generic plan of a prepared query runs as one table scan per document. */
function selectFromOwner<Value>(driverColumn: PgColumn, vehicleColumn: PgColumn): SQL<Value> {
  const ofVehicle = subqueryBuilder
    .select({ vehicleColumn })
    .from(vehicles)
    .where(joinByReference(documents, documents.vehicleId, vehicles));
  const ofDriver = subqueryBuilder
    .select({ driverColumn })
    .from(drivers)
    .where(joinByReference(documents, documents.driverId, drivers));
  return sql`coalesce(${ofVehicle}, ${ofDriver})`;
}

/** The latest document of each type of every active driver and vehicle. Takes the placeholder `companyId`. */
export const currentDocuments = subqueryBuilder
  .select({
    id: documents.id,
    type: documents.type,
    expiry: documents.expiry,
    ownerType: documents.ownerType,
    ownerId: documents.ownerId,
    ownerName: selectFromOwner<string>(drivers.name, vehicles.plate).as("owner_name"),
  })
  .from(documents)
  .where(
    whereInCompany(COMPANY_PLACEHOLDER, documents, isCurrentDocument, selectFromOwner(drivers.active, vehicles.active)),
  )
  .as("current_documents");

const { type, expiry, ownerType, ownerId, ownerName } = currentDocuments;

export const documentSummaryColumns = { type, expiry, ownerType, ownerId, ownerName };
