import type { UseQueryResult } from "@tanstack/react-query";
import { narrowToRole } from "@traslia/shared/contract/core/endpoint";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { DriverService } from "@traslia/shared/contract/services";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { useToday } from "@/hooks/use-now";
import { useApiList } from "@/services/api/queries";

const ownServicesEndpoint = narrowToRole(serviceEndpoints.list, "driver");

/** The driver's services of today and tomorrow, and those still open from earlier days. */
export function useOwnServices(): UseQueryResult<DriverService[]> {
  const today = useToday();
  return useApiList(ownServicesEndpoint, { query: { from: today, to: addDays(today, 1), includeOpen: true } });
}
