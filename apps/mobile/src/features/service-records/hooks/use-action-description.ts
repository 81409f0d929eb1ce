import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import { useTranslation } from "react-i18next";
import { joinParts } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";

/** Returns a function that names a driver's action with its values: `Finalizado · 84.278 km · Cobrado 95,00 €`. */
export function useActionDescription(): (action: DriverAction) => string {
  const { t } = useTranslation();
  const { formatAmount, formatKm } = useFormatter();

  function describeValues(action: DriverAction): string | null {
    switch (action.type) {
      case "decline":
        return action.reason;
      case "start":
        return formatKm(action.startKm);
      case "close":
        return joinParts(
          formatKm(action.endKm),
          action.outcome === "no_show" && t("services.outcomes.no_show"),
          action.collectedAmount
            ? t("serviceRecords.collected", { amount: formatAmount(action.collectedAmount) })
            : null,
        );
      case "add_expense":
        return joinParts(t(`services.expenseCategories.${action.category}`), formatAmount(action.amount));
      case "add_incident":
        return action.text;
      default:
        return null;
    }
  }
  return (action) => joinParts(t(`services.historyActions.${action.type}`), describeValues(action));
}
