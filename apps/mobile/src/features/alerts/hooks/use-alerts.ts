import type { UseQueryResult } from "@tanstack/react-query";
import { alertEndpoints, type Alert } from "@traslia/shared/contract/alerts";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { useApiList } from "@/services/api/queries";

/** Polls, because alerts also arise from the passage of time, which no write announces. */
export function useAlerts(): UseQueryResult<Alert[]> {
  return useApiList(alertEndpoints.list, {}, { refetchInterval: MINUTE_MS });
}

export function useAlertCount(): number {
  return useAlerts().data?.length ?? 0;
}
