import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";
import type { AppDependencies } from "../dependencies";
import { runBackgroundTask } from "../run-background-task";
import { LOCATION_TASK_NAME, stopLocationUpdates } from "./location-updates";
import { recordFixes } from "./ping-backlog";
import { useTrackingStore } from "./tracking-store";

async function recordLocations(locations: readonly LocationObject[]): Promise<void> {
  await recordFixes(
    locations.map(({ coords, timestamp }) => ({
      lat: coords.latitude,
      lng: coords.longitude,
      at: new Date(timestamp).toISOString(),
    })),
  );
  if (!useTrackingStore.getState().serviceId) await stopLocationUpdates();
}

/** Must run in the entry module, because the system can start the task without rendering the app. */
export function defineLocationTask(dependencies: AppDependencies): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    if (!error) await runBackgroundTask(dependencies, () => recordLocations(data.locations));
  });
}
