import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";
import type { AppDependencies } from "../dependencies";
import { restoreAppState } from "../restore-app-state";
import { LOCATION_TASK_NAME, stopLocationUpdates } from "./location-updates";
import { recordFixes } from "./ping-backlog";
import { useTrackingStore } from "./tracking-store";

/** Must run in the entry module, because the system can start the task without rendering the app. */
export function defineLocationTask(dependencies: AppDependencies): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    if (error) return;
    await restoreAppState(dependencies);

    await recordFixes(
      data.locations.map(({ coords, timestamp }) => ({
        lat: coords.latitude,
        lng: coords.longitude,
        at: new Date(timestamp).toISOString(),
      })),
    );
    if (!useTrackingStore.getState().serviceId) await stopLocationUpdates();
  });
}
