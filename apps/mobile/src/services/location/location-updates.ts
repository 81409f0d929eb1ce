import { PING_INTERVAL_MS } from "@traslia/shared/domain/locations/pings";
import * as Location from "expo-location";
import { t } from "i18next";
import { colors } from "@/theme/tokens";

export const LOCATION_TASK_NAME = "traslia-location";
export const CONTINUES_IN_BACKGROUND: boolean = true;

/** A fraction of the ping interval, so that one early or missing fix does not cost a whole ping. */
const FIX_INTERVAL_MS = PING_INTERVAL_MS / 4;

/** Updates that begin in the foreground continue in the background with the "while in use" permission alone. */
export async function startLocationUpdates(): Promise<void> {
  // With the device's location off, Android registers the task without an error and never delivers a fix.
  if (!(await Location.hasServicesEnabledAsync())) throw new Error("Location services are disabled");
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    timeInterval: FIX_INTERVAL_MS,
    deferredUpdatesInterval: FIX_INTERVAL_MS,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t("live.sharing.notificationTitle"),
      notificationBody: t("live.sharing.active"),
      notificationColor: colors.primary,
    },
  });
}

export async function stopLocationUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}
