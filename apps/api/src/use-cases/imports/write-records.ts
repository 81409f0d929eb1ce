import { resolveTaxIdentity } from "@traslia/shared/domain/customers/tax-identity";
import type { RecordImportKind } from "@traslia/shared/domain/imports/import-fields";
import type { RecordFields } from "@traslia/shared/domain/imports/read-records";
import type { TenantContext } from "../../db/tenant-context";
import { clientRepository } from "../../repositories/customers";
import { driverRepository } from "../../repositories/drivers";
import { insertImportedRecords } from "../../repositories/imported-records";
import { vehicleRepository } from "../../repositories/vehicles";
import { documentUseCases } from "../fleet/manage-documents";
import { requestReminderPass } from "../reminders/request-reminder-pass";
import { refreshRouteSheets } from "../route-sheets/refresh-route-sheets";
import type { RecordWrite } from "./plan-records";

/** A list has no column for the type of a tax id, so a new id or country determines it again. */
async function updateListedClient(context: TenantContext, id: string, fields: RecordFields): Promise<void> {
  const { taxId, countryCode } = await clientRepository.lock(context, id);
  const hasNewIdentity = "taxId" in fields || "countryCode" in fields;
  await clientRepository.update(context, id, {
    ...fields,
    ...(hasNewIdentity && resolveTaxIdentity({ taxId, countryCode, ...fields })),
  });
}

const RECORD_UPDATERS = {
  drivers: driverRepository.update,
  vehicles: vehicleRepository.update,
  clients: updateListedClient,
};

export async function writeRecords(
  context: TenantContext,
  kind: RecordImportKind,
  writes: readonly RecordWrite[],
): Promise<void> {
  const ownerType = kind === "drivers" ? "driver" : "vehicle";
  const creations = writes.filter(({ isNew }) => isNew);
  const newDocuments = creations.flatMap(({ id, documents }) =>
    documents.map((document) => ({ ...document, ownerType, ownerId: id })),
  );
  await insertImportedRecords(
    context,
    kind,
    creations.map(({ id, fields }) => ({ ...fields, id, ...(kind === "clients" && resolveTaxIdentity(fields)) })),
  );
  await insertImportedRecords(context, "documents", newDocuments);
  if (newDocuments.length > 0) await requestReminderPass(context);

  const updates = writes.filter(({ isNew }) => !isNew);
  for (const { id, fields, documents } of updates) {
    await RECORD_UPDATERS[kind](context, id, fields);
    for (const document of documents) await documentUseCases.create(context, { ...document, ownerType, ownerId: id });
  }
  if (updates.length > 0) await refreshRouteSheets(context);
}
