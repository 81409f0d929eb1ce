import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { useEffect } from "react";
import { useAlerts } from "@/features/alerts";
import { callApi } from "@/services/api/call-api";
import { invalidateEntities } from "@/services/api/query-client";

/** An answer counts as seen while its request is open. After a failure the alert stays listed. */
export function useDismissAnswerAlert(requestId: string): void {
  const alertId = useAlerts().data?.find(
    ({ kind, targetId }) => kind === "request_answered" && targetId === requestId,
  )?.id;
  useEffect(() => {
    if (!alertId) return;
    callApi(alertEndpoints.dismiss, { body: { alertId } }).then(
      () => invalidateEntities(["alerts"]),
      () => undefined,
    );
  }, [alertId]);
}
