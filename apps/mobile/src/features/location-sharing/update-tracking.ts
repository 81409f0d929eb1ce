import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { create } from "zustand";
import { startLocationUpdates, stopLocationUpdates } from "@/services/location/location-updates";
import { restoreTrackingState, useTrackingStore } from "@/services/location/tracking-store";
import { runExclusively } from "@/services/run-exclusively";

type StartedService = { id: string; startedAt: string };

/** `unavailable` means that a service is started, but the permission is missing or the device's location is off. */
type SharingStatus = "idle" | "active" | "unavailable";

export const useSharingStore = create<{ status: SharingStatus }>(() => ({ status: "idle" }));

let startedService: StartedService | null = null;

async function applyTracking(service: StartedService | null, isJustGranted: boolean): Promise<SharingStatus> {
  await restoreTrackingState();
  if (!service) {
    useTrackingStore.setState({ serviceId: null });
    await stopLocationUpdates();
    return "idle";
  }
  if (!isJustGranted && !(await getForegroundPermissionsAsync()).granted) return "unavailable";
  if (useTrackingStore.getState().serviceId !== service.id) {
    useTrackingStore.setState({ serviceId: service.id, nextPingAtMs: Date.parse(service.startedAt) });
  }
  await startLocationUpdates();
  return "active";
}

function updateTracking(isJustGranted = false): Promise<SharingStatus> {
  return runExclusively("location-tracking", async () => {
    const service = startedService;
    const status = await applyTracking(service, isJustGranted).catch((): SharingStatus =>
      service ? "unavailable" : "idle",
    );
    useSharingStore.setState({ status });
    return status;
  });
}

/** Starts or stops location updates to match `service`. Never opens the system's permission prompt. */
export function setStartedService(service: StartedService | null): void {
  startedService = service;
  void updateTracking();
}

/** Opens the system's permission prompt. Resolves to whether sharing is possible afterwards. */
export async function requestSharing(): Promise<boolean> {
  const { granted } = await requestForegroundPermissionsAsync();
  return (await updateTracking(granted)) !== "unavailable";
}
