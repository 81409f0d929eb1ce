import { fileEndpoints } from "@traslia/shared/contract/files";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { ApiError } from "../api/api-error";
import { callApi } from "../api/call-api";
import { queryClient } from "../api/query-client";
import { assertSessionUser } from "../session/access-token";
import { addRecords, applyEntry } from "./apply-entries";
import { findPhoto, getPhotoReference } from "./outbox-photos";
import type { OutboxEntry } from "./outbox-store";
import { SCHEDULE_QUERY_KEY, updateCachedSchedule, updateCachedService } from "./schedule-cache";

/** Saves a second upload when only the action has to be sent again. */
const uploadedPhotoIds = new Set<string>();

async function uploadPhoto({ userId, action }: OutboxEntry): Promise<void> {
  const reference = getPhotoReference(action);
  if (!reference || uploadedPhotoIds.has(reference.id)) return;
  const file = await findPhoto(action);
  if (!file) throw new ApiError("PHOTO_MISSING", `Photo ${reference.id} is not on the device`);
  assertSessionUser(userId);
  await callApi(fileEndpoints.upload, { body: { ...reference, file } });
  uploadedPhotoIds.add(reference.id);
}

/** A response that is already on its way may predate the action. */
function cancelScheduleFetch(): void {
  void queryClient.cancelQueries({ queryKey: SCHEDULE_QUERY_KEY });
}

function addPendingReview(serviceId: string): void {
  updateCachedSchedule(({ services, reviews }) => {
    const contractNumber = services.find(({ id }) => id === serviceId)?.contractNumber ?? "";
    return { reviews: [...reviews.filter((review) => review.serviceId !== serviceId), { serviceId, contractNumber }] };
  });
}

/** Resolves once the server has applied the action or stored it for review, and the cached schedule reflects that. */
export async function sendEntry(entry: OutboxEntry): Promise<void> {
  const { userId, serviceId, action } = entry;
  await uploadPhoto(entry);
  assertSessionUser(userId);
  try {
    const response = await callApi(serviceEndpoints.performAction, { params: { id: serviceId }, body: action });
    assertSessionUser(userId);
    cancelScheduleFetch();
    updateCachedService(serviceId, (service) =>
      "state" in response
        ? response
        : { ...applyEntry(service, entry), ...addRecords(service, [entry], false), isWithdrawn: true },
    );
  } catch (error) {
    const reviewState = error instanceof ApiError && error.details.params?.reviewState;
    if (!reviewState) throw error;
    assertSessionUser(userId);
    cancelScheduleFetch();
    if (reviewState === "pending") addPendingReview(serviceId);
  }
}
