import type { DispatchSettings } from "../../contract/company";
import { MINUTE_MS } from "../time/clock";
import type { ScheduleEntry } from "./schedule";
import { getEmptyKm, getTravelMinutes } from "./travel";

export function areInConflict(
  earlier: ScheduleEntry,
  later: ScheduleEntry,
  settings: DispatchSettings,
  emptyKm = getEmptyKm(earlier.service, later.service),
): boolean {
  if (later.startMs - earlier.startMs <= settings.conflictWindowMinutes * MINUTE_MS) return true;
  const transferMinutes = getTravelMinutes(emptyKm) + settings.turnaroundMinutes;
  return later.startMs < earlier.endMs + transferMinutes * MINUTE_MS;
}

/** The first open entry that starts within the conflict window of `entry` or leaves no time to travel between them. */
export function findConflict(
  entry: ScheduleEntry,
  otherEntries: readonly ScheduleEntry[],
  settings: DispatchSettings,
): ScheduleEntry | undefined {
  return otherEntries.find(
    (other) =>
      other.service.state !== "closed" &&
      (other.startMs <= entry.startMs ? areInConflict(other, entry, settings) : areInConflict(entry, other, settings)),
  );
}
