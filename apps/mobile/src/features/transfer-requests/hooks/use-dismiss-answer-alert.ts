import { useEffect } from "react";
import { dismissAlert, useAlerts } from "@/features/alerts";

/** An answer counts as seen while its request is open. After a failure the alert stays listed. */
export function useDismissAnswerAlert(requestId: string): void {
  const alertId = useAlerts().data?.find(
    ({ kind, targetId }) => kind === "request_answered" && targetId === requestId,
  )?.id;
  useEffect(() => {
    if (alertId) dismissAlert(alertId).catch(() => undefined);
  }, [alertId]);
}
