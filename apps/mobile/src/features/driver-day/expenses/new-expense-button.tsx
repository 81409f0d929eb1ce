import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { ActionDialog } from "../actions/action-dialog";
import { ServiceSelect } from "../components/service-select";
import { useOwnServices } from "../hooks/use-own-services";

/** Offers the services up to today, with the last started one preselected. */
export function NewExpenseButton(): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const today = useToday();
  const [serviceId, setServiceId] = useState<string>();
  const services = (useOwnServices().data ?? []).filter(
    ({ start, startedAt }) => startedAt || getLocalDate(start, timeZone) <= today,
  );
  const defaultService = services.findLast(({ startedAt }) => startedAt) ?? services[0];
  const service = services.find(({ id }) => id === serviceId);
  if (!defaultService) return null;

  return (
    <>
      <Button
        variant="primary"
        icon="add"
        label={t("driverDay.actions.add_expense")}
        onPress={() => setServiceId(defaultService.id)}
      />
      {service && (
        <ActionDialog service={service} type="add_expense" onDismiss={() => setServiceId(undefined)}>
          <ServiceSelect services={services} value={service.id} onChange={setServiceId} />
        </ActionDialog>
      )}
    </>
  );
}
