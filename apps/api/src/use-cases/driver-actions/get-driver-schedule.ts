import { MAX_PAGE_SIZE } from "@traslia/shared/contract/core/page";
import type { DriverSchedule } from "@traslia/shared/contract/driver-day";
import { addDays, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { getToday, type UserContext } from "../../db/tenant-context";
import { listOwnPendingReviews } from "../../repositories/action-reviews";
import { listDriverServices } from "../../repositories/driver-services";

/** The server chooses the range, so that a device with a wrong clock still receives its services. */
export async function getDriverSchedule(context: UserContext): Promise<DriverSchedule> {
  const { timeZone } = context.company;
  const yesterday = addDays(getToday(context), -1);
  const [{ items }, reviews] = await Promise.all([
    listDriverServices(context, { from: yesterday, includeOpen: true, limit: MAX_PAGE_SIZE }),
    listOwnPendingReviews(context),
  ]);
  return {
    from: getStartOfDay(yesterday, timeZone),
    services: items.filter(({ state }) => state !== "draft"),
    reviews,
  };
}
