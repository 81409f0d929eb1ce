import type { FleetDocument } from "@traslia/shared/contract/documents";
import type { TenantContext } from "../../db/tenant-context";
import { acquireCompanyLock } from "../../repositories/core/company-lock";
import { documentRepository, listReadableDocuments, markSupersededDocuments } from "../../repositories/documents";
import { assertAttachableFile } from "../files/file-access";
import { requestReminderPass } from "../reminders/request-reminder-pass";
import { refreshRouteSheets } from "../route-sheets/refresh-route-sheets";

/** Runs `write`, then updates what follows from the documents of the written one's owner. */
async function writeDocument(context: TenantContext, write: () => Promise<FleetDocument>): Promise<{ id: string }> {
  await acquireCompanyLock(context, "documents");
  const { id, ownerType, ownerId } = await write();
  await markSupersededDocuments(context, ownerId);
  // A vehicle's route sheets show the number of its authorisation.
  if (ownerType === "vehicle") await refreshRouteSheets(context, { field: "vehicleId", id: ownerId });
  await requestReminderPass(context);
  return { id };
}

export const documentUseCases: typeof documentRepository = {
  ...documentRepository,
  list: listReadableDocuments,
  async create(context, values) {
    await assertAttachableFile(context, values.fileId, "document");
    const { id } = await writeDocument(context, () => documentRepository.create(context, values));
    return documentRepository.get(context, id);
  },
  async update(context, id, changes) {
    await assertAttachableFile(context, changes.fileId, "document");
    await writeDocument(context, () => documentRepository.update(context, id, changes));
    return documentRepository.get(context, id);
  },
  remove: (context, id) =>
    writeDocument(context, async () => {
      const document = await documentRepository.get(context, id);
      await documentRepository.remove(context, id);
      return document;
    }),
};
