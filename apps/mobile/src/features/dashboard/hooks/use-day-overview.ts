import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ServiceOutline } from "@traslia/shared/contract/services";
import type { Fleet } from "@traslia/shared/domain/assignment/check-assignment";
import { useEffect } from "react";
import { getDayQueryOptions } from "@/features/assignment";
import { useFleet } from "@/features/fleet";
import { useCompany } from "@/features/settings";
import { combineQueries, type QueryState } from "@/services/api/combine-queries";
import { useApiList } from "@/services/api/queries";
import { queryClient } from "@/services/api/query-client";

export type DayOverview = { services: ServiceOutline[]; fleet: Fleet };

/** Also loads the company and, afterwards, the full day, so that the agenda opens at once and offline. */
export function useDayOverview(date: string): QueryState<DayOverview> {
  const query = combineQueries({
    services: useApiList(serviceEndpoints.listOutlines, { query: { from: date, to: date } }),
    fleet: useFleet(),
    company: useCompany(),
  });
  const isLoaded = query.data !== undefined;

  useEffect(() => {
    if (isLoaded) void queryClient.prefetchQuery(getDayQueryOptions(date));
  }, [isLoaded, date]);

  return query;
}
