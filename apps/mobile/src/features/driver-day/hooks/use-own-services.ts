import { useQuery } from "@tanstack/react-query";
import { narrowToRole } from "@traslia/shared/contract/core/endpoint";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { useCallback } from "react";
import type { QueryState } from "@/services/api/combine-queries";
import { useApiQuery } from "@/services/api/queries";
import { buildOwnService, listOwnServices, type OwnService } from "@/services/outbox/apply-entries";
import type { LocalSchedule } from "@/services/outbox/local-schedule";
import { useOutboxStore } from "@/services/outbox/outbox-store";
import { getScheduleQueryOptions } from "@/services/outbox/schedule-query";

const ownServiceEndpoint = narrowToRole(serviceEndpoints.get, "driver");

/** The driver's open services and all from yesterday on, by start, with the outbox applied. Works offline. */
export function useOwnServices(): QueryState<OwnService[]> {
  const entries = useOutboxStore((state) => state.entries);
  // The result of `select` is structurally shared, so an unchanged service keeps its identity.
  const select = useCallback(
    (schedule: LocalSchedule) => ({ services: listOwnServices(schedule, entries), fetchedAtMs: schedule.fetchedAtMs }),
    [entries],
  );
  const { data, error, refetch } = useQuery({ ...getScheduleQueryOptions(), select });
  return { data: data?.services, error, refetch, dataUpdatedAt: data?.fetchedAtMs ?? 0 };
}

/** Fetches a service that is older than the schedule. */
export function useOwnService(id: string): QueryState<OwnService> {
  const schedule = useOwnServices();
  const entries = useOutboxStore((state) => state.entries).filter(({ serviceId }) => serviceId === id);
  const scheduledService = schedule.data?.find((service) => service.id === id);
  const isUnscheduled = schedule.data !== undefined && !scheduledService;
  const query = useApiQuery(ownServiceEndpoint, { params: { id } }, { enabled: isUnscheduled });
  return isUnscheduled
    ? { ...query, data: query.data && buildOwnService(query.data, entries) }
    : { ...schedule, data: scheduledService };
}
