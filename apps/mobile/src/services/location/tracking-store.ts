import type { Ping } from "@traslia/shared/contract/locations";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "@/store/persist-options";
import { getSessionUserId } from "../session/session-state";

type TrackingState = {
  userId: string | null;
  /** The started service. No ping is taken without one. */
  serviceId: string | null;
  nextPingAtMs: number;
  /** Pings that the server has not acknowledged, oldest first. */
  backlog: Ping[];
};

const EMPTY_STATE: TrackingState = { userId: null, serviceId: null, nextPingAtMs: 0, backlog: [] };

/** Persisted, because the system can run the location task in a new process with no screen. */
export const useTrackingStore = create(persist(() => EMPTY_STATE, createPersistOptions("tracking")));

/** Restores the stored state, and discards it unless it belongs to the signed-in user. */
export async function restoreTrackingState(): Promise<void> {
  if (!useTrackingStore.persist.hasHydrated()) await useTrackingStore.persist.rehydrate();
  const userId = getSessionUserId() ?? null;
  if (useTrackingStore.getState().userId !== userId) useTrackingStore.setState({ ...EMPTY_STATE, userId });
}
