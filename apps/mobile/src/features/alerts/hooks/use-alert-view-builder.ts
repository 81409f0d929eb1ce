import type { Alert } from "@traslia/shared/contract/alerts";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/use-now";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useSessionUser } from "@/store/session-store";
import { buildAlertView, type AlertView, type AlertViewContext } from "../alert-views";

export function useAlertViewBuilder(): (alert: Alert) => AlertView {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { describeTrip } = useServiceLabels();
  const context: AlertViewContext = {
    formatter,
    today,
    isDriver: useSessionUser().role === "driver",
    openScreen: useOpenScreen(),
    describeService(service) {
      const date = getLocalDate(Date.parse(service.start), formatter.timeZone);
      return `${date === today ? t("common.today") : capitalizeText(formatter.formatDate(date, "short"))} ${describeTrip(service)}`;
    },
  };
  return (alert) => buildAlertView(alert, context);
}
