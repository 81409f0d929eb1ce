import type { LocalFile } from "@traslia/shared/contract/core/binary";
import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import type { FilePurpose } from "@traslia/shared/contract/files";
import { copyToDurableFile, deleteDurableFile, findDurableFileUri } from "../files/durable-files";

/** The id under which an action's photo is stored, on the device and then on the server. */
export function getPhotoReference(action: DriverAction): { id: string; purpose: FilePurpose } | undefined {
  if (action.type === "add_expense" && action.receiptFileId) return { id: action.receiptFileId, purpose: "receipt" };
  if (action.type === "add_incident" && action.photoFileId) return { id: action.photoFileId, purpose: "incident" };
  return undefined;
}

export function setPhotoId<Action extends DriverAction>(action: Action, fileId: string | null): Action {
  if (action.type === "add_expense") return { ...action, receiptFileId: fileId };
  return action.type === "add_incident" ? { ...action, photoFileId: fileId } : action;
}

function getFileName(fileId: string): string {
  return `outbox-${fileId}.jpeg`;
}

export function storePhoto(fileId: string, photo: LocalFile): Promise<void> {
  return copyToDurableFile(photo.uri, getFileName(fileId));
}

export async function findPhoto(action: DriverAction): Promise<LocalFile | null> {
  const reference = getPhotoReference(action);
  const uri = reference && (await findDurableFileUri(getFileName(reference.id)));
  return uri ? { uri, name: `${reference.purpose}.jpeg`, type: "image/jpeg" } : null;
}

export async function deletePhoto(action: DriverAction): Promise<void> {
  const reference = getPhotoReference(action);
  if (reference) await deleteDurableFile(getFileName(reference.id));
}
