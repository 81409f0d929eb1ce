import { PING_INTERVAL_MS } from "@traslia/shared/domain/locations/pings";
import { Accuracy, getCurrentPositionAsync } from "expo-location";
import { getDependencies } from "../dependencies";
import { recordFixes } from "./ping-backlog";

export const CONTINUES_IN_BACKGROUND: boolean = false;

/** Without `maximumAge`, expo-location accepts a cached position of any age. */
const POSITION_OPTIONS = { accuracy: Accuracy.High, maximumAge: 0, timeout: PING_INTERVAL_MS };

let currentPoll: { timer?: ReturnType<typeof setTimeout> } | undefined;

async function pollPosition(poll: NonNullable<typeof currentPoll>): Promise<void> {
  const position = await getCurrentPositionAsync(POSITION_OPTIONS).catch(() => null);
  if (poll !== currentPoll) return;
  poll.timer = setTimeout(() => pollPosition(poll), PING_INTERVAL_MS);
  if (!position) return;
  const { latitude: lat, longitude: lng } = position.coords;
  await recordFixes([{ lat, lng, at: getDependencies().clock.now().toISOString() }]);
}

export async function startLocationUpdates(): Promise<void> {
  if (!currentPoll) void pollPosition((currentPoll = {}));
}

export async function stopLocationUpdates(): Promise<void> {
  clearTimeout(currentPoll?.timer);
  currentPoll = undefined;
}
