import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { parseInput } from "@traslia/shared/contract/core/field-errors";
import { driverActionSchema } from "@traslia/shared/contract/driver-actions";
import { resolveDriverAction } from "@traslia/shared/domain/services/driver-action";
import { randomUUID } from "expo-crypto";
import { reportStorageFailure, throwStorageFailure } from "../offline/storage-failure";
import { getSessionUserId } from "../session/session-state";
import { buildOwnService } from "./apply-entries";
import { deletePhoto, setPhotoId, storePhoto } from "./outbox-photos";
import { deleteEntries, getNextSequenceNumber, runWithEntryLock, writeEntry } from "./outbox-storage";
import { useOutboxStore, type OutboxEntry } from "./outbox-store";
import { getCachedSchedule, storeSchedule, updateCachedService } from "./schedule-cache";
import { sendOutbox } from "./send-outbox";

type Action = OutboxEntry["action"];

/** The photo is stored first, so that no stored entry refers to a missing one. */
async function writeEntryWithPhoto(entry: OutboxEntry, photo: LocalFile | null | undefined): Promise<void> {
  const photoId = randomUUID();
  const action = setPhotoId(entry.action, photo ? photoId : null);
  try {
    if (photo) await storePhoto(photoId, photo);
    await writeEntry({ ...entry, action });
  } catch (error) {
    await deletePhoto(action).catch(reportStorageFailure);
    throwStorageFailure(error);
  }
}

/** Refuses at once what the server would refuse, such as the second of two quick presses. */
function assertActionFits(serviceId: string, action: Action): void {
  const service = getCachedSchedule()?.services.find(({ id }) => id === serviceId);
  const entries = useOutboxStore.getState().entries.filter((entry) => entry.serviceId === serviceId);
  if (service) resolveDriverAction(buildOwnService(service, entries), action);
}

/** Resolves once `action` and `photo` are on the device's storage, or throws `STORAGE_FAILED`. Sending follows. */
export async function enqueueAction(serviceId: string, input: Action, photo?: LocalFile | null): Promise<void> {
  const userId = getSessionUserId()!;
  // Parsing drops the fields that this type of action does not carry.
  const action = { ...parseInput(driverActionSchema, input), id: input.id };
  await runWithEntryLock(async () => {
    assertActionFits(serviceId, action);
    const sequenceNumber = await getNextSequenceNumber(userId).catch(throwStorageFailure);
    await writeEntryWithPhoto({ userId, sequenceNumber, serviceId, action }, photo);
  });
  if (action.type === "confirm") {
    updateCachedService(serviceId, (service) => ({ ...service, confirmedSheet: service.routeSheet }));
    void storeSchedule(userId);
  }
  void sendOutbox();
}

/** Replaces a rejected entry's action and photo. The entry keeps its position. */
export async function correctEntry(entry: OutboxEntry, action: Action, photo?: LocalFile | null): Promise<void> {
  await runWithEntryLock(() => writeEntryWithPhoto({ ...entry, action, rejection: undefined }, photo));
  await deletePhoto(entry.action).catch(reportStorageFailure);
  void sendOutbox();
}

export async function discardEntry(entry: OutboxEntry): Promise<void> {
  await deleteEntries(entry.userId, [entry]).catch(throwStorageFailure);
  void sendOutbox();
}
