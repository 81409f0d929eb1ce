import { fileEndpoints } from "@traslia/shared/contract/files";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { ApiError, hasErrorCode } from "../api/api-error";
import { callApi } from "../api/call-api";
import { deferLiveUpdates } from "../realtime/live-invalidation";
import { assertSessionUser } from "../session/access-token";
import type { Delivery } from "./apply-deliveries";
import { findPhoto, getPhotoReference } from "./outbox-photos";
import type { OutboxEntry } from "./outbox-store";

/** Photos of which an upload has begun since the app started. */
const attemptedPhotoIds = new Set<string>();

/** Saves a second upload after a lost response. The server deletes a file that stays unattached for a day. */
async function isPhotoUploaded(id: string): Promise<boolean> {
  if (!attemptedPhotoIds.has(id)) return false;
  try {
    await callApi(fileEndpoints.getMetadata, { params: { id } });
    return true;
  } catch (error) {
    if (hasErrorCode(error, "NOT_FOUND")) return false;
    throw error;
  }
}

async function uploadPhoto({ userId, action }: OutboxEntry): Promise<void> {
  const reference = getPhotoReference(action);
  if (!reference || (await isPhotoUploaded(reference.id))) return;
  const file = await findPhoto(action);
  if (!file) throw new ApiError("PHOTO_MISSING", `Photo ${reference.id} is not on the device`);
  assertSessionUser(userId);
  attemptedPhotoIds.add(reference.id);
  await callApi(fileEndpoints.upload, { body: { ...reference, file } });
}

/** Resolves once the server has applied the action or stored it for review. */
export async function sendEntry(entry: OutboxEntry): Promise<Delivery> {
  const { userId, serviceId, action } = entry;
  await uploadPhoto(entry);
  assertSessionUser(userId);
  try {
    const request = callApi(serviceEndpoints.performAction, { params: { id: serviceId }, body: action });
    // Each action causes a hub event. One refetch after the last action is enough.
    return { entry, response: await deferLiveUpdates(request) };
  } catch (error) {
    const reviewState = error instanceof ApiError && error.details.params?.reviewState;
    if (!reviewState) throw error;
    return { entry, needsReview: reviewState === "pending" };
  }
}
