import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import { addDays, getLocalDate, getLocalTime } from "@traslia/shared/domain/time/local-time";
import type { OwnService } from "@/services/outbox/apply-entries";
import { isOpenService } from "./service-predicates";

const OVERDUE_LIMIT_MS = 6 * HOUR_MS;

/** Tomorrow's services that start before this time belong to today's shift. */
const NIGHT_END_TIME = "06:00";

/** Includes the services of other days that are overdue, in progress or under review. */
export function listTodayServices(services: readonly OwnService[], today: string, timeZone: string): OwnService[] {
  const tomorrow = addDays(today, 1);
  return services.filter((service) => {
    const date = getLocalDate(service.start, timeZone);
    if (date === today || service.needsReview) return true;
    if (isOpenService(service) && (date < today || service.state === "started")) return true;
    return date === tomorrow && getLocalTime(service.start, timeZone) < NIGHT_END_TIME;
  });
}

/** The latest service in progress, else the next one. One that was left open long ago comes last. */
export function findCurrentService(services: readonly OwnService[], nowMs: number): OwnService | undefined {
  const openServices = services.filter(isOpenService);
  return (
    openServices.findLast(({ state }) => state === "started") ??
    openServices.find(({ start }) => nowMs - Date.parse(start) < OVERDUE_LIMIT_MS) ??
    openServices[0]
  );
}
