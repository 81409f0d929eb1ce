import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import type { ErrorDetails } from "@traslia/shared/domain/errors";
import { create } from "zustand";
import type { ApiErrorCode } from "../api/api-error";
import { getSessionUserId } from "../session/session-state";

export type OutboxEntry = {
  userId: string;
  /** The order of sending, which does not depend on the device's clock. */
  sequenceNumber: number;
  serviceId: string;
  action: DriverAction & { id: string };
  /** A refusal that the server did not store. The entry waits until the driver corrects or discards it. */
  rejection?: { code: ApiErrorCode; details: ErrorDetails };
};

type OutboxState = {
  /** The signed-in user's entries, in order. Each is on the device's storage before it appears here. */
  entries: OutboxEntry[];
  /** Whether the last attempt left entries that will be sent again. */
  isRetrying: boolean;
  /** The `routeSheetHash` of every sheet in the stored schedule. */
  storedSheetHashes: (string | null)[];
};

export const useOutboxStore = create<OutboxState>(() => ({ entries: [], isRetrying: false, storedSheetHashes: [] }));

/** Ignores work that finishes after `userId` has signed out. */
export function updateOutboxState(userId: string, update: (state: OutboxState) => Partial<OutboxState>): void {
  if (getSessionUserId() === userId) useOutboxStore.setState(update);
}
