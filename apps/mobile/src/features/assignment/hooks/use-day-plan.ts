import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { buildSchedule } from "@traslia/shared/domain/assignment/schedule";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { useMemo } from "react";
import { useFleet } from "@/features/fleet";
import { useCompany } from "@/features/settings";
import { useToday } from "@/hooks/use-now";
import { combineQueries, type QueryState } from "@/services/api/combine-queries";
import { getListQueryOptions } from "@/services/api/queries";

export type DayPlan = { date: string; services: Service[]; context: AssignmentContext };

export function getDayQueryOptions(date: string): UseQueryOptions<Service[]> {
  return getListQueryOptions(serviceEndpoints.list, { query: { from: date, to: date } });
}

/** A day's services with what the assignment checks read. The adjacent days join the checks once they have loaded. */
export function useDayPlan(date: string): QueryState<DayPlan> {
  const today = useToday();
  const query = combineQueries({
    services: useQuery(getDayQueryOptions(date)),
    fleet: useFleet(),
    company: useCompany(),
  });
  const { services, fleet, company } = query.data ?? {};
  const enabled = services !== undefined;
  const { data: previousServices } = useQuery({ ...getDayQueryOptions(addDays(date, -1)), enabled });
  const { data: nextServices } = useQuery({ ...getDayQueryOptions(addDays(date, 1)), enabled });

  const data = useMemo(() => {
    if (!services || !fleet || !company) return undefined;
    const context: AssignmentContext = {
      ...fleet,
      schedule: buildSchedule([...(previousServices ?? []), ...services, ...(nextServices ?? [])]),
      settings: company,
      timeZone: company.timeZone,
      today,
    };
    return { date, services, context };
  }, [date, services, previousServices, nextServices, fleet, company, today]);

  return { ...query, data };
}
