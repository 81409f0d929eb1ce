import { getEndOfDay } from "@traslia/shared/domain/time/local-time";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";
import { needsConfirmation } from "../service-predicates";
import { useOwnServices } from "./use-own-services";

/** The driver's services from tomorrow on. */
export function useUpcomingServices(): OwnService[] {
  const endOfToday = getEndOfDay(useToday(), useFormatter().timeZone);
  return (useOwnServices().data ?? []).filter(({ start }) => start >= endOfToday);
}

export function useUnconfirmedUpcomingCount(): number {
  return useUpcomingServices().filter(needsConfirmation).length;
}
