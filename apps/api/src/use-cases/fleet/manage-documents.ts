import type { TenantContext } from "../../db/tenant-context";
import { documentRepository, whereReadableDocument } from "../../repositories/documents";
import { assertAttachableFile } from "../files/file-access";
import { requestReminderPass } from "../reminders/request-reminder-pass";
import { refreshRouteSheets } from "../route-sheets/refresh-route-sheets";

/** A vehicle's route sheets show the number of its authorisation. Returns `document`. */
async function refreshOwnerSheets<Item extends { ownerType: string; ownerId: string }>(
  context: TenantContext,
  document: Item,
): Promise<Item> {
  if (document.ownerType === "vehicle") await refreshRouteSheets(context, { field: "vehicleId", id: document.ownerId });
  return document;
}

export const documentUseCases: typeof documentRepository = {
  ...documentRepository,
  list: (context, query) => documentRepository.list(context, query, whereReadableDocument(context)),
  async create(context, values) {
    await assertAttachableFile(context, values.fileId, "document");
    await requestReminderPass(context);
    return refreshOwnerSheets(context, await documentRepository.create(context, values));
  },
  async update(context, id, changes) {
    await assertAttachableFile(context, changes.fileId, "document");
    await requestReminderPass(context);
    return refreshOwnerSheets(context, await documentRepository.update(context, id, changes));
  },
  async remove(context, id) {
    await requestReminderPass(context);
    const document = await documentRepository.get(context, id);
    await documentRepository.remove(context, id);
    return refreshOwnerSheets(context, document);
  },
};
