import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { callApi } from "@/services/api/call-api";
import { getEntityFilter, queryClient } from "@/services/api/query-client";

/** Resolves once the list of alerts has been refetched. */
export async function dismissAlert(alertId: string): Promise<void> {
  await callApi(alertEndpoints.dismiss, { body: { alertId } });
  await queryClient.invalidateQueries(getEntityFilter(["alerts"]));
}
