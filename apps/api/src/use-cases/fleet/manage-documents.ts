import { documentRepository, whereReadableDocument } from "../../repositories/documents";
import { assertAttachableFile } from "../files/file-access";
import { requestReminderPass } from "../reminders/request-reminder-pass";

export const documentUseCases: typeof documentRepository = {
  ...documentRepository,
  list: (context, query) => documentRepository.list(context, query, whereReadableDocument(context)),
  async create(context, values) {
    await assertAttachableFile(context, values.fileId, "document");
    await requestReminderPass(context);
    return documentRepository.create(context, values);
  },
  async update(context, id, changes) {
    await assertAttachableFile(context, changes.fileId, "document");
    await requestReminderPass(context);
    return documentRepository.update(context, id, changes);
  },
  async remove(context, id) {
    await requestReminderPass(context);
    return documentRepository.remove(context, id);
  },
};
