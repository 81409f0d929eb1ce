import type { Alert } from "@traslia/shared/contract/alerts";
import { useDateLabel } from "@/hooks/use-date-label";
import { useToday } from "@/hooks/use-now";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useSessionUser } from "@/store/session-store";
import { buildAlertView, type AlertView, type AlertViewContext } from "../alert-views";

export function useAlertViewBuilder(): (alert: Alert) => AlertView {
  const getDateLabel = useDateLabel();
  const formatter = useFormatter();
  const today = useToday();
  const { describeTrip } = useServiceLabels();
  const context: AlertViewContext = {
    formatter,
    today,
    isDriver: useSessionUser().role === "driver",
    openScreen: useOpenScreen(),
    describeService: (service) => `${getDateLabel(service.start)} ${describeTrip(service)}`,
  };
  return (alert) => buildAlertView(alert, context);
}
