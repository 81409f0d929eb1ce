import type { RecordAction } from "@traslia/shared/domain/services/driver-action";
import type { Assignment } from "@traslia/shared/domain/services/former-assignments";
import type { UserContext } from "../../db/tenant-context";
import { insertIncident } from "../../repositories/incidents";
import { addExpense } from "../expenses/add-expense";
import { assertAttachableFile } from "../files/file-access";
import { logRecordChange } from "../services/log-record-change";

/** `id` is the action's id, and the assignment is the one under which the driver acted. */
export type ActionOrigin = Assignment & { id: string; serviceId: string };

export async function addDriverRecord(context: UserContext, origin: ActionOrigin, action: RecordAction): Promise<void> {
  const record = { ...origin, at: action.occurredAt };
  if (action.type === "add_expense") {
    await assertAttachableFile(context, action.receiptFileId, "receipt");
    return addExpense(context, { ...action, ...record });
  }
  await assertAttachableFile(context, action.photoFileId, "incident");
  await insertIncident(context, { ...action, ...record });
  await logRecordChange(context, origin, action.type, {});
}
