import { documentEndpoints, type FleetDocument } from "@traslia/shared/contract/documents";
import { DOCUMENT_TYPES_BY_OWNER_TYPE, type DocumentType } from "@traslia/shared/domain/fleet/documents";
import type { TestCompany } from "./test-company";

/** `type` decides whether `ownerId` is a driver or a vehicle. */
export function addTestDocument(
  { admin }: TestCompany,
  ownerId: string,
  type: DocumentType,
  expiry: string,
  fields: Partial<Pick<FleetDocument, "number" | "authorizationKind" | "fileId">> = {},
): Promise<FleetDocument> {
  const ownerType = DOCUMENT_TYPES_BY_OWNER_TYPE.driver.some((driverType) => driverType === type)
    ? "driver"
    : "vehicle";
  return admin.call(documentEndpoints.create, { body: { ownerType, ownerId, type, expiry, ...fields } });
}
