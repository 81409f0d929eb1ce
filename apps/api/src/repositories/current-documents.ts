import { not, sql } from "drizzle-orm";
import { documents } from "../db/schema/documents";
import { drivers } from "../db/schema/drivers";
import { vehicles } from "../db/schema/vehicles";
import { subqueryBuilder } from "../db/subquery-builder";
import { COMPANY_PLACEHOLDER, joinByReference, whereInCompany } from "./core/tenant-filter";
import { isDocumentSuperseded } from "./documents";

/** The latest document of each type of every active driver and vehicle. Takes the placeholder `companyId`. */
export const currentDocuments = subqueryBuilder
  .select({
    id: documents.id,
    type: documents.type,
    expiry: documents.expiry,
    ownerType: documents.ownerType,
    ownerId: documents.ownerId,
    ownerName: sql<string>`coalesce(${drivers.name}, ${vehicles.plate})`.as("owner_name"),
  })
  .from(documents)
  .leftJoin(drivers, joinByReference(documents, documents.driverId, drivers))
  .leftJoin(vehicles, joinByReference(documents, documents.vehicleId, vehicles))
  .where(
    whereInCompany(
      COMPANY_PLACEHOLDER,
      documents,
      not(isDocumentSuperseded),
      sql`coalesce(${drivers.active}, ${vehicles.active})`,
    ),
  )
  .as("current_documents");

const { type, expiry, ownerType, ownerId, ownerName } = currentDocuments;

export const documentSummaryColumns = { type, expiry, ownerType, ownerId, ownerName };
